import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import ListenButton from "@/components/ListenButton";
import ListRow from "@/components/ListRow";

const SECTIONS = [
  { section: "stored", icon: "folder", tone: "orange" },
  { section: "visible", icon: "eye", tone: "blue" },
  { section: "idPhoto", icon: "id-card", tone: "violet" },
  { section: "location", icon: "location", tone: "red" },
  { section: "shared", icon: "share-social", tone: "amber" },
  { section: "control", icon: "hand-left", tone: "green" },
];

export default function PrivacyNotice() {
  const { t } = useTranslation();

  return SECTIONS.map(({ section, icon, tone }) => {
    const text = t(`settings.privacyText.${section}`);
    return (
      <Card key={section} gap="sm">
        <ListRow
          icon={icon}
          tone={tone}
          title={t(`settings.privacyTitle.${section}`)}
          right={<ListenButton text={text} compact />}
        />
        <AppText>{text}</AppText>
      </Card>
    );
  });
}
