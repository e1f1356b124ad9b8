import { useTranslation } from "react-i18next";

import Notice from "@/components/Notice";

import { getIdStatus, ID_STATUS_STYLES } from "../lib/idStatus";

/** The state of a worker's ID check, with the agent's reason after a rejection. */
export default function IdStatusNotice({ workerProfile, ...noticeProps }) {
  const { t } = useTranslation();
  const status = getIdStatus(workerProfile);
  const reason = status === "rejected" ? workerProfile.rejectionReason : null;

  return (
    <Notice
      {...ID_STATUS_STYLES[status]}
      title={t(`profile.idStatusTitle.${status}`)}
      message={
        reason ? t(`profile.rejectionReason.${reason}`) : t(`profile.idStatusMessage.${status}`)
      }
      {...noticeProps}
    />
  );
}
