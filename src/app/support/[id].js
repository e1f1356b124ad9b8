import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import Composer from "@/components/Composer";
import QueryView from "@/components/QueryView";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import {
  TicketConversation,
  TicketStatusBadge,
  useTicket,
  useTicketReply,
} from "@/features/support";
import { MessagesSkeleton } from "@/features/chat";

export default function TicketScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useTicket(id);
  const composerProps = useTicketReply(id);
  const ticket = query.data;

  return (
    <Screen
      title={ticket?.subject ?? t("support.title")}
      subtitle={
        ticket && (
          <Row>
            <TicketStatusBadge status={ticket.status} />
          </Row>
        )
      }
      back
      scroll={!ticket}
      footer={ticket && <Composer {...composerProps} />}
    >
      <QueryView query={query} skeleton={<MessagesSkeleton />}>
        {() => <TicketConversation ticket={ticket} />}
      </QueryView>
    </Screen>
  );
}
