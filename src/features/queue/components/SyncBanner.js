import { useRoute } from "@react-navigation/native";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import OfflineBanner from "@/components/OfflineBanner";
import useIsOnline from "@/hooks/useIsOnline";
import useIsProlonged from "@/hooks/useIsProlonged";
import useMe from "@/hooks/useMe";
import { selectFailedCount, selectWaitingCount } from "@/redux/queueSlice";

/** Says that the phone is offline or has unsent items, and opens the list of those items. */
export default function SyncBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasProfile = Boolean(useMe()?.role);
  const isQueueScreen = useRoute().name === "queue";
  const failedCount = useSelector(selectFailedCount);
  const waitingCount = useSelector(selectWaitingCount);
  const isDelayed = useIsProlonged(waitingCount > 0);
  const openQueue = () => router.navigate("/queue");

  if (!isQueueScreen && failedCount > 0 && isOnline) {
    const message = t("offline.failedBanner", { total: failedCount });
    return <OfflineBanner icon="alert-circle" message={message} onPress={openQueue} />;
  }
  if (!isQueueScreen && waitingCount > 0 && !isOnline) {
    const message = t("offline.offlineWaiting", { total: waitingCount });
    return <OfflineBanner message={message} onPress={openQueue} />;
  }
  if (!isQueueScreen && isDelayed) {
    const message = t("offline.waitingBanner", { total: waitingCount });
    return <OfflineBanner icon="cloud-upload" message={message} onPress={openQueue} />;
  }
  if (isOnline) return null;
  return <OfflineBanner message={hasProfile ? undefined : t("common.offline.title")} />;
}
