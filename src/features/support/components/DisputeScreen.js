import { useTranslation } from "react-i18next";

import QueryView from "@/components/QueryView";
import SkeletonList from "@/components/SkeletonList";

import useDisputedRecord from "../hooks/useDisputedRecord";
import DisputedRecordCard from "./DisputedRecordCard";
import TicketFormScreen from "./TicketFormScreen";

function getProblems({ date, paymentId }) {
  if (paymentId) return { notReceived: "close-circle", wrongAmount: "calculator" };
  if (date) return { worked: "checkmark-circle", notWorked: "close-circle" };
  return { unpaid: "cash", wrongAmount: "calculator" };
}

export default function DisputeScreen({ bookingId, date, paymentId }) {
  const { t } = useTranslation();
  const recordQuery = useDisputedRecord(bookingId, paymentId);
  const topics = Object.entries(getProblems({ date, paymentId })).map(([problem, icon]) => ({
    label: t(`support.problem.${problem}`),
    icon,
  }));

  // The chosen problem is the message, so that a user who cannot write needs only to tap.
  function buildRequest({ topic, body }) {
    return { bookingId, date, paymentId, body: [topic, body].filter(Boolean).join("\n") };
  }

  return (
    <TicketFormScreen
      title={t("support.disputeTitle")}
      topics={topics}
      bodyLabel={t("support.noteLabel")}
      buildRequest={buildRequest}
    >
      <QueryView query={recordQuery} skeleton={<SkeletonList count={1} />} compact>
        {(record) => <DisputedRecordCard record={record} date={date} />}
      </QueryView>
    </TicketFormScreen>
  );
}
