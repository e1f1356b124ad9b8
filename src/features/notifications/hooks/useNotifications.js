import { useTranslation } from "react-i18next";

import usePagedQuery from "@/hooks/usePagedQuery";

import notificationsApi from "../api/notificationsApi";

export default function useNotifications() {
  const { i18n } = useTranslation();
  return usePagedQuery({
    // The server renders the text in the request's language.
    queryKey: ["notifications", "list", i18n.language],
    fetchPage: notificationsApi.listNotifications,
  });
}
