import usePagedQuery from "@/hooks/usePagedQuery";

import storeApi from "../api/storeApi";

export default function usePurchases() {
  return usePagedQuery({ queryKey: ["purchases", "list"], fetchPage: storeApi.listPurchases });
}
