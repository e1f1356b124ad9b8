import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Card from "@/components/Card";
import DetailRow from "@/components/DetailRow";
import Divider from "@/components/Divider";
import ListRow from "@/components/ListRow";
import Notice from "@/components/Notice";
import { PaySheet } from "@/features/payments";
import { formatMoney } from "@/utils/money";

/** The days worked and the amount due, each leading to its details. */
export default function WagesCard({ booking, isSeeker }) {
  const { t } = useTranslation();
  const [isPaySheetOpen, setIsPaySheetOpen] = useState(false);
  const { id, presentDays, halfDays, unmarkedDays, advanceAmount, pendingAmount } = booking;

  return (
    <Card>
      <ListRow
        icon="calendar"
        tone="green"
        title={t("attendance.title")}
        subtitle={t("bookings.daysWorked", { full: presentDays, half: halfDays })}
        onPress={() => router.push(`/bookings/${id}/attendance`)}
      />
      {unmarkedDays > 0 ? (
        <Notice
          tone="amber"
          title={t("bookings.unmarkedDays", { count: unmarkedDays })}
          message={t("attendance.unmarkedHint")}
        />
      ) : null}
      <Divider />
      <ListRow
        icon="wallet"
        tone="amber"
        title={t("bookings.wages")}
        subtitle={t("bookings.wagesHint")}
        onPress={() => router.push(`/bookings/${id}/ledger`)}
      />
      <Card variant="inset" gap="xs">
        <DetailRow label={t("bookings.earned")} value={formatMoney(booking.earnedAmount)} />
        <DetailRow label={t("bookings.paid")} value={formatMoney(booking.paidAmount)} />
        {pendingAmount > 0 ? (
          <DetailRow label={t("payments.status.unconfirmed")} value={formatMoney(pendingAmount)} />
        ) : null}
        <Divider />
        {advanceAmount > 0 ? (
          <DetailRow total label={t("bookings.advance")} value={formatMoney(advanceAmount)} />
        ) : (
          <DetailRow total label={t("bookings.due")} value={formatMoney(booking.amountDue)} />
        )}
      </Card>
      {isSeeker && booking.amountDue > pendingAmount ? (
        <Button
          variant="tonal"
          icon="wallet"
          label={t("bookings.pay")}
          onPress={() => setIsPaySheetOpen(true)}
        />
      ) : null}
      {isPaySheetOpen ? (
        <PaySheet
          bookingId={id}
          workerName={booking.workerName}
          onClose={() => setIsPaySheetOpen(false)}
        />
      ) : null}
    </Card>
  );
}
