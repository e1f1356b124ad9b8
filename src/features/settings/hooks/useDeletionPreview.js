import { useQuery } from "@tanstack/react-query";

import accountApi from "../api/accountApi";

export default function useDeletionPreview() {
  return useQuery({
    queryKey: ["payments", "deletionPreview"],
    queryFn: accountApi.getDeletionPreview,
    staleTime: 0,
  });
}
