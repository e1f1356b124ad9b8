import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Chip from "@/components/Chip";
import ListRow from "@/components/ListRow";
import Row from "@/components/Row";

import { CREDITS } from "../lib/credits";

export default function CreditList() {
  const { t } = useTranslation();

  return CREDITS.map(({ subject, icon, tone, attribution, links }) => (
    <Card key={subject} gap="sm">
      <ListRow icon={icon} tone={tone} title={t(`settings.credit.${subject}`)} />
      <AppText>{attribution}</AppText>
      <Row wrap>
        {links.map(({ label, url }) => (
          <Chip
            key={url}
            role="link"
            label={label}
            trailingIcon="open-outline"
            onPress={() => openURL(url)}
          />
        ))}
      </Row>
    </Card>
  ));
}
