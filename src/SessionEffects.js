import { useChatEvents } from "@/features/chat";
import { useIncomingAlerts, usePushRegistration } from "@/features/notifications";
import { useLiveUpdates } from "@/features/realtime";

/** Mounted once while a worker or a seeker is signed in; remounted for each user. */
export default function SessionEffects() {
  useLiveUpdates();
  useChatEvents();
  useIncomingAlerts();
  usePushRegistration();
  return null;
}
