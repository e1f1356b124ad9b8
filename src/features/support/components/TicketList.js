import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import ListRow from "@/components/ListRow";
import PagedList from "@/components/PagedList";
import Row from "@/components/Row";
import { formatTimestamp } from "@/utils/dates";

import useTickets from "../hooks/useTickets";
import { KIND_STYLES } from "../lib/ticketStyles";
import TicketStatusBadge from "./TicketStatusBadge";

function TicketCard({ ticket }) {
  return (
    <Card onPress={() => router.push(`/support/${ticket.id}`)}>
      <ListRow {...KIND_STYLES[ticket.kind]} title={ticket.subject} chevron>
        <AppText variant="meta" numberOfLines={2}>
          {ticket.record?.siteName ?? ticket.body}
        </AppText>
      </ListRow>
      <Row justify="space-between" wrap>
        <TicketStatusBadge status={ticket.status} />
        <AppText variant="meta">{formatTimestamp(ticket.updatedAt)}</AppText>
      </Row>
    </Card>
  );
}

export default function TicketList() {
  const { t } = useTranslation();
  const query = useTickets();

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <TicketCard ticket={item} />}
      empty={
        <EmptyState
          icon="headset"
          title={t("support.emptyTitle")}
          message={t("support.emptyMessage")}
        />
      }
    />
  );
}
