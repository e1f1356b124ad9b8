import * as Linking from "expo-linking";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/IconButton";
import { showToast } from "@/components/toast";
import { useServices } from "@/services/ServicesContext";

import { getShareText } from "../lib/jobText";

export default function ShareJobButton({ job }) {
  const { t } = useTranslation();
  const { files } = useServices();

  async function shareJob() {
    try {
      await files.shareText(getShareText(t, job, Linking.createURL(`jobs/${job.id}`)));
    } catch {
      showToast(t("common.error.message"), { type: "error" });
    }
  }

  return <IconButton icon="share-social-outline" label={t("common.share")} onPress={shareJob} />;
}
