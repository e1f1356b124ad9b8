import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { invalidateTopics } from "@/api/queryClient";
import EmptyState from "@/components/EmptyState";
import PagedList from "@/components/PagedList";
import SkeletonList from "@/components/SkeletonList";
import useMe from "@/hooks/useMe";

import { usePayments } from "../hooks/usePayments";
import { useDueWages } from "../hooks/useWages";
import BalanceCard from "./BalanceCard";
import ConfirmationCard from "./ConfirmationCard";
import PaymentCard from "./PaymentCard";

const SKELETON = <SkeletonList variant="row" />;

function refreshPayments() {
  return invalidateTopics(["payments"]);
}

function DueList({ siteId, header, onPressBalance }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const isWorker = role === "worker";

  return (
    <PagedList
      query={useDueWages(siteId)}
      keyExtractor={(balance) => balance.bookingId}
      renderItem={({ item }) => <BalanceCard balance={item} onPress={() => onPressBalance(item)} />}
      header={header}
      skeleton={SKELETON}
      onRefresh={refreshPayments}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title={t("payments.empty.due")}
          message={t("payments.empty.dueMessage")}
          actionLabel={isWorker ? t("payments.empty.seeWork") : t("payments.empty.markAttendance")}
          onAction={() => router.navigate(isWorker ? "/worker/my-work" : "/seeker/attendance")}
        />
      }
    />
  );
}

function renderPayment({ item }) {
  const CardComponent = item.actions.includes("confirm") ? ConfirmationCard : PaymentCard;
  return <CardComponent payment={item} />;
}

function PaymentList({ group, siteId, header }) {
  const { t } = useTranslation();
  const emptyProps =
    group === "pending"
      ? {
          icon: "hourglass",
          title: t("payments.empty.pending"),
          message: t("payments.empty.pendingMessage"),
        }
      : {
          icon: "receipt",
          title: t("payments.empty.settled"),
          message: t("payments.empty.settledMessage"),
        };

  return (
    <PagedList
      query={usePayments(group, siteId)}
      renderItem={renderPayment}
      header={header}
      skeleton={SKELETON}
      onRefresh={refreshPayments}
      empty={<EmptyState {...emptyProps} />}
    />
  );
}

/** The list of one of the `WageTabs`, for either role. */
export default function WageList({ tab, ...listProps }) {
  return tab === "due" ? (
    <DueList {...listProps} />
  ) : (
    <PaymentList key={tab} group={tab} {...listProps} />
  );
}
