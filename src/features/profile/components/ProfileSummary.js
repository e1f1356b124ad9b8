import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import PersonRow from "@/components/PersonRow";
import { formatPhone } from "@/utils/phone";

import { getIdStatus, ID_STATUS_STYLES } from "../lib/idStatus";

/** What the profile form cannot edit: the phone number and, for a worker, the ID check. */
export default function ProfileSummary({ user }) {
  const { t } = useTranslation();
  const status = user.workerProfile && getIdStatus(user.workerProfile);

  return (
    <ListGroup>
      <PersonRow
        name={user.name}
        verified={status === "verified"}
        subtitle={formatPhone(user.phone)}
      />
      {status ? (
        <ListRow
          {...ID_STATUS_STYLES[status]}
          title={t("profile.idPhoto.title")}
          subtitle={t(`profile.idStatusTitle.${status}`)}
          onPress={() => router.push("/profile/id-photo")}
        />
      ) : null}
    </ListGroup>
  );
}
