import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";
import Avatar from "@/components/Avatar";
import Button from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import Card from "@/components/Card";
import DetailRow from "@/components/DetailRow";
import Divider from "@/components/Divider";
import Notice from "@/components/Notice";
import QueryView from "@/components/QueryView";
import Row from "@/components/Row";
import Sheet from "@/components/Sheet";
import SkeletonList from "@/components/SkeletonList";
import TextLink from "@/components/TextLink";
import useIsOnline from "@/hooks/useIsOnline";
import { formatMoney } from "@/utils/money";

import usePayForm from "../hooks/usePayForm";
import { useBookingWages } from "../hooks/useWages";
import { describeWork } from "../lib/descriptions";
import { openLedger } from "../lib/navigation";
import PayOptions from "./PayOptions";
import UpiDetails from "./UpiDetails";
import WageArithmetic from "./WageArithmetic";

function BalanceSummary({ balance, onChangeAmount }) {
  const { t } = useTranslation();

  return (
    <Card variant="inset" gap="xs">
      <WageArithmetic balance={balance} deductsPending />
      <Divider />
      <DetailRow
        total
        label={t("payments.sheet.dueNow")}
        value={formatMoney(balance.payableAmount)}
      />
      <Row wrap justify="space-between" style={styles.links}>
        <TextLink
          label={t("payments.ledger.title")}
          icon="list"
          onPress={() => openLedger(balance.bookingId)}
        />
        {onChangeAmount ? (
          <TextLink
            label={t("payments.sheet.changeAmount")}
            icon="create"
            onPress={onChangeAmount}
          />
        ) : null}
      </Row>
    </Card>
  );
}

function getSubmitLabel({ method, amount }, t) {
  if (!amount || method === "upi") return t("common.continue");
  const details = { amount: formatMoney(amount) };
  return method === "app"
    ? t("payments.sheet.pay", details)
    : t("payments.sheet.recordCash", details);
}

/** Mount it to open it. `workerName` titles the sheet while the booking's figures load. */
export default function PaySheet({ bookingId, workerName, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useBookingWages(bookingId);
  const wages = query.data;
  const form = usePayForm(wages, onClose);
  // Fixed when the UPI details open, since the seeker then sends this amount from another app.
  const [upiAmount, setUpiAmount] = useState(null);

  const submitForm = form.handleSubmit(() =>
    form.method === "upi" ? setUpiAmount(form.amount) : form.submitPayment(),
  );
  const submitProps = { loading: form.isPending, disabled: !isOnline };
  const buttons = upiAmount ? (
    <ButtonRow>
      <Button
        label={t("common.back")}
        variant="secondary"
        flex={1}
        onPress={() => setUpiAmount(null)}
      />
      <Button
        label={t("payments.upi.sent")}
        flex={2}
        onPress={() => form.submitPayment(upiAmount)}
        {...submitProps}
      />
    </ButtonRow>
  ) : (
    <Button label={getSubmitLabel(form, t)} onPress={submitForm} {...submitProps} />
  );

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t("payments.sheet.title", { name: workerName })}
      subtitle={wages && describeWork(wages, t)}
      left={<Avatar name={workerName} />}
      footer={
        form.method ? (
          <>
            {isOnline ? null : (
              <Notice icon="cloud-offline" message={t("common.offline.blocked")} />
            )}
            {buttons}
          </>
        ) : null
      }
    >
      <QueryView query={query} compact skeleton={<SkeletonList variant="row" count={4} />}>
        {() =>
          upiAmount ? (
            <UpiDetails wages={wages} amount={upiAmount} />
          ) : (
            <>
              <BalanceSummary
                balance={wages}
                onChangeAmount={
                  form.method && !form.isCustomAmount ? form.enableCustomAmount : undefined
                }
              />
              <PayOptions wages={wages} form={form} />
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0, marginTop: -spacing.sm, marginBottom: -spacing.md },
});
