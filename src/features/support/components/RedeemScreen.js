import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import ListRow from "@/components/ListRow";
import Notice from "@/components/Notice";
import useMe from "@/hooks/useMe";

import TicketFormScreen from "./TicketFormScreen";
import { useWallet } from "@/features/rewards";
import { formatMoney } from "@/utils/money";
import DetailRow from "@/components/DetailRow";

export default function RedeemScreen() {
  const { t } = useTranslation();
  const upiId = useMe().workerProfile?.upiId;
  const { data: wallet } = useWallet();

  return (
    <TicketFormScreen
      title={t("support.redeemTitle")}
      bodyLabel={t("support.noteLabel")}
      buildRequest={({ body }) => ({ kind: "redeem", body })}
    >
      {wallet ? (
        <Card>
          <DetailRow
            total
            label={t("rewards.wallet.balance")}
            value={formatMoney(wallet.balance)}
          />
        </Card>
      ) : null}
      <Notice tone="green" icon="gift" message={t("support.redeemMessage")} />
      <Card onPress={() => router.push("/profile")}>
        <ListRow
          icon="qr-code"
          tone="violet"
          title={t("support.payoutAccount")}
          subtitle={upiId ?? t("support.addUpiId")}
          chevron
        />
      </Card>
    </TicketFormScreen>
  );
}
