import { useQuery } from "@tanstack/react-query";

import useSession from "@/hooks/useSession";
import { useServices } from "@/services/ServicesContext";

import storeApi from "../api/storeApi";

/** The server's store, plus the app store's `price`, which is null while boosts are not on sale. */
export default function useStore() {
  const { billing } = useServices();
  const { userId } = useSession();

  async function fetchStore() {
    const store = await storeApi.getStore();
    const products = billing && store.isOnSale ? await billing.getProducts() : [];
    const price = products.find(({ product }) => product === store.product)?.price ?? null;
    return { ...store, price };
  }

  const query = useQuery({ queryKey: ["purchases", "store"], queryFn: fetchStore });
  const unfinishedQuery = useQuery({
    queryKey: ["purchases", "unfinishedCount"],
    queryFn: async () => (await billing.getUnfinishedPurchases(userId)).length,
    enabled: Boolean(billing),
    networkMode: "always",
    staleTime: 0,
  });

  return { query, hasUnfinishedPurchase: unfinishedQuery.data > 0 };
}
