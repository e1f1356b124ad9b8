import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Column from "@/components/Column";
import Divider from "@/components/Divider";
import ListRow from "@/components/ListRow";

export default function JobAboutCard({ job }) {
  const { t } = useTranslation();
  const { address, locality, pinCode } = job.site;
  return (
    <Card>
      {job.description ? (
        <>
          <Column gap="xs">
            <AppText variant="cardTitle" role="heading" aria-level={2}>
              {t("jobs.form.description")}
            </AppText>
            <AppText color="body" selectable>
              {job.description}
            </AppText>
          </Column>
          <Divider />
        </>
      ) : null}
      <ListRow
        icon="location"
        title={t("jobs.detail.address")}
        subtitle={[address, `${locality} ${pinCode}`].filter(Boolean).join(", ")}
      />
    </Card>
  );
}
