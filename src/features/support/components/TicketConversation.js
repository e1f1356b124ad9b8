import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";
import Button from "@/components/Button";
import Column from "@/components/Column";
import DateSeparator from "@/components/DateSeparator";
import ListenButton from "@/components/ListenButton";
import MessageBubble from "@/components/MessageBubble";
import Notice from "@/components/Notice";
import QueryView from "@/components/QueryView";
import SkeletonList from "@/components/SkeletonList";
import { toIsoDate } from "@/utils/dates";

import useCloseTicket from "../hooks/useCloseTicket";
import useTicketMessages from "../hooks/useTicketMessages";
import DisputedRecordCard from "./DisputedRecordCard";

function Message({ message, previousTime }) {
  const { t } = useTranslation();
  const date = toIsoDate(message.createdAt);

  return (
    <Column gap="sm">
      {date === toIsoDate(previousTime) ? null : <DateSeparator date={date} />}
      <MessageBubble
        isOwn={!message.isFromAgent}
        author={message.isFromAgent ? t("support.agent") : undefined}
        text={message.body}
        time={message.createdAt}
      />
      {message.isFromAgent ? <ListenButton text={message.body} style={styles.listen} /> : null}
    </Column>
  );
}

function TicketOpening({ ticket }) {
  return (
    <Column gap="sm">
      {ticket.record ? (
        <DisputedRecordCard
          record={ticket.record}
          date={ticket.date}
          onPress={() => router.push(`/bookings/${ticket.bookingId}/ledger`)}
        />
      ) : null}
      <DateSeparator date={toIsoDate(ticket.createdAt)} />
      {ticket.body ? <MessageBubble isOwn text={ticket.body} time={ticket.createdAt} /> : null}
    </Column>
  );
}

function NextStep({ ticket }) {
  const { t } = useTranslation();
  const closing = useCloseTicket(ticket.id);

  if (ticket.status === "open") return <Notice icon="time" message={t("support.waiting")} />;
  if (ticket.status === "closed") return <Notice tone="green" message={t("support.closed")} />;
  return (
    <Button
      label={t("support.markSolved")}
      icon="checkmark-circle"
      variant="secondary"
      loading={closing.isPending}
      onPress={() => closing.mutate()}
    />
  );
}

export default function TicketConversation({ ticket }) {
  const query = useTicketMessages(ticket.id);
  const messages = query.items;

  // The list is inverted to open at the newest message, so its header is drawn at the bottom.
  return (
    <FlatList
      inverted
      data={messages}
      renderItem={({ item, index }) => (
        <Message message={item} previousTime={(messages[index + 1] ?? ticket).createdAt} />
      )}
      ListHeaderComponent={
        <QueryView query={query} skeleton={<SkeletonList count={1} variant="row" />} compact>
          {() => <NextStep ticket={ticket} />}
        </QueryView>
      }
      ListFooterComponent={query.hasNextPage ? null : <TicketOpening ticket={ticket} />}
      onEndReached={query.loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "flex-end", gap: spacing.md, padding: spacing.gutter },
  listen: { alignSelf: "flex-start" },
});
