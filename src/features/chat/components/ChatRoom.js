import { useRef } from "react";
import { useTranslation } from "react-i18next";

import OfflineBanner from "@/components/OfflineBanner";
import Screen from "@/components/Screen";

import useBlockPeer from "../hooks/useBlockPeer";
import useIsReconnecting from "../hooks/useIsReconnecting";
import useMarkRead from "../hooks/useMarkRead";
import useMessages from "../hooks/useMessages";
import useSendMessage from "../hooks/useSendMessage";
import describeWork from "../lib/describeWork";
import ChatComposer from "./ChatComposer";
import ClosedThreadNotice from "./ClosedThreadNotice";
import MessageList from "./MessageList";
import QuickReplies from "./QuickReplies";
import ThreadActions from "./ThreadActions";

export default function ChatRoom({ thread }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const isReconnecting = useIsReconnecting();
  const { query, rows } = useMessages(thread.id, { shouldPoll: isReconnecting });
  const sendMessage = useSendMessage(thread);
  const blocking = useBlockPeer(thread);
  useMarkRead(thread.id, query.items);

  function sendAndScroll(message) {
    listRef.current?.scrollToOffset({ offset: 0 });
    return sendMessage(message);
  }

  return (
    <Screen
      title={thread.peer.name}
      subtitle={describeWork(thread, t)}
      back
      scroll={false}
      right={<ThreadActions thread={thread} blocking={blocking} />}
      footer={
        thread.canSend ? (
          <ChatComposer threadId={thread.id} onSend={sendAndScroll} />
        ) : (
          <ClosedThreadNotice thread={thread} blocking={blocking} />
        )
      }
    >
      {isReconnecting ? <OfflineBanner icon="sync" message={t("chat.reconnecting")} /> : null}
      <MessageList listRef={listRef} query={query} rows={rows} />
      {thread.canSend ? (
        <QuickReplies
          isBooked={Boolean(thread.bookingId)}
          onSelect={(body) => sendAndScroll({ body })}
        />
      ) : null}
    </Screen>
  );
}
