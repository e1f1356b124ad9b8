import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import Card from "@/components/Card";
import LevelBadge from "@/components/LevelBadge";
import PersonRow from "@/components/PersonRow";
import RatingLabel from "@/components/RatingLabel";
import Row from "@/components/Row";
import useMe from "@/hooks/useMe";
import { formatPhone } from "@/utils/phone";

export default function AccountCard() {
  const { t } = useTranslation();
  const { displayName, phone, locality, workerProfile, seekerProfile } = useMe();

  return (
    <Card aria-label={t("profile.title")} onPress={() => router.push("/profile")}>
      <PersonRow
        name={displayName}
        verified={workerProfile?.verification === "verified"}
        subtitle={formatPhone(phone)}
        avatarSize={60}
        chevron
      />
      <Row wrap>
        {workerProfile ? <LevelBadge level={workerProfile.level} /> : null}
        <Badge icon="location" tone="grey" label={locality} />
        <RatingLabel
          rating={workerProfile?.mRating ?? seekerProfile.seekerRating}
          count={(workerProfile ?? seekerProfile).ratingCount}
        />
      </Row>
    </Card>
  );
}
