import { useTranslation } from "react-i18next";

import Button from "@/components/Button";

import { useSeeker } from "../hooks/directoryQueries";
import useFollow from "../hooks/useFollow";

/** Renders nothing for a viewer who cannot follow this seeker. */
export default function FollowButton({ seekerId, size = "small" }) {
  const { t } = useTranslation();
  const { data: seeker } = useSeeker(seekerId);
  const mutation = useFollow(seekerId);

  if (!seeker?.canFollow) return null;
  const followVariant = size === "small" ? "tonal" : "primary";
  return (
    <Button
      size={size}
      variant={seeker.isFollowing ? "secondary" : followVariant}
      icon={seeker.isFollowing ? "checkmark" : "notifications"}
      label={seeker.isFollowing ? t("directory.following") : t("directory.follow")}
      loading={mutation.isPending}
      onPress={() => mutation.mutate(!seeker.isFollowing)}
    />
  );
}
