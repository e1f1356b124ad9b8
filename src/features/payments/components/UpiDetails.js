import { useTranslation } from "react-i18next";
import QRCode from "react-native-qrcode-svg";

import { spacing } from "@/assets/theme";
import Amount from "@/components/Amount";
import Card from "@/components/Card";
import Column from "@/components/Column";
import IconButton from "@/components/IconButton";
import ListRow from "@/components/ListRow";
import Notice from "@/components/Notice";
import { showToast } from "@/components/toast";
import { useServices } from "@/services/ServicesContext";

import { buildUpiUri } from "../lib/upi";

const QR_CODE_SIZE = 168;

/** Shows where to send `amount`. There is no pay link: banks often decline those to personal IDs. */
export default function UpiDetails({ wages: { upiId, workerName }, amount }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  async function copyUpiId() {
    await clipboard.copyText(upiId);
    showToast(t("payments.upi.copied"));
  }

  return (
    <>
      <Amount paise={amount} variant="moneyHero" align="center" />
      {upiId ? (
        <>
          <Column align="center" accessible role="img" aria-label={t("payments.upi.qrCode")}>
            <QRCode
              value={buildUpiUri(upiId, workerName, amount)}
              size={QR_CODE_SIZE}
              quietZone={spacing.sm}
            />
          </Column>
          <Card variant="inset">
            <ListRow
              title={upiId}
              right={
                <IconButton
                  label={t("payments.upi.copy")}
                  icon="copy"
                  variant="raised"
                  color="primaryText"
                  onPress={copyUpiId}
                />
              }
            />
          </Card>
        </>
      ) : (
        <Notice tone="amber" message={t("payments.upi.missing", { name: workerName })} />
      )}
      <Notice message={t("payments.upi.instructions")} />
    </>
  );
}
