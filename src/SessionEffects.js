import { useChatEvents } from "@/features/chat";
import { useIncomingAlerts, usePushRegistration } from "@/features/notifications";
import { useLiveUpdates } from "@/features/realtime";
import { usePurchaseRecovery } from "@/features/store";

/** Mounted once while a worker or a seeker is signed in; remounted for each user. */
export default function SessionEffects() {
  useLiveUpdates();
  useChatEvents();
  useIncomingAlerts();
  usePushRegistration();
  usePurchaseRecovery();
  return null;
}
