import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/toast";
import useApiMutation from "@/hooks/useApiMutation";

import directoryApi from "../api/directoryApi";

/** `mutate(isFollowing)` follows or unfollows the seeker. */
export default function useFollow(seekerId) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useApiMutation({
    mutationFn: (isFollowing) =>
      isFollowing ? directoryApi.followSeeker(seekerId) : directoryApi.unfollowSeeker(seekerId),
    onSuccess(_, isFollowing) {
      queryClient.setQueryData(["seekers", seekerId], (seeker) => ({ ...seeker, isFollowing }));
      if (isFollowing) showToast(t("directory.followed"));
    },
  });
}
