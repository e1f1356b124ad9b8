import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";
import Avatar from "@/components/Avatar";
import callPhone from "@/components/callPhone";
import IconButton from "@/components/IconButton";
import ListRow from "@/components/ListRow";
import Sheet from "@/components/Sheet";

import describeWork from "../lib/describeWork";
import ReportSheet from "./ReportSheet";

/** The header's call button and menu. */
export default function ThreadActions({ thread, blocking }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const { peer, bookingId } = thread;
  const closeSheet = () => setOpenSheet(null);
  const profileRoute = peer.id === thread.workerId ? `/workers/${peer.id}` : `/seekers/${peer.id}`;

  function confirmBlock() {
    closeSheet();
    blocking.blockPeer();
  }

  return (
    <>
      {peer.phone ? (
        <IconButton
          icon="call-outline"
          label={t("common.call")}
          onPress={() => callPhone(peer.phone)}
        />
      ) : null}
      <IconButton
        icon="ellipsis-vertical"
        label={t("chat.menu.title")}
        variant="plain"
        onPress={() => setOpenSheet("menu")}
        style={styles.menuButton}
      />
      <Sheet
        visible={openSheet === "menu"}
        onClose={closeSheet}
        title={peer.name}
        subtitle={describeWork(thread, t)}
        left={<Avatar name={peer.name} />}
      >
        <ListRow
          skill={thread.role}
          title={bookingId ? t("chat.menu.booking") : t("chat.menu.job")}
          onPress={() =>
            router.push(bookingId ? `/bookings/${bookingId}` : `/jobs/${thread.jobId}`)
          }
        />
        {peer.isDeleted ? null : (
          <ListRow
            icon="person"
            tone="blue"
            title={t("chat.menu.profile")}
            onPress={() => router.push(profileRoute)}
          />
        )}
        <ListRow
          icon="flag"
          tone="amber"
          title={t("chat.report.action")}
          onPress={() => setOpenSheet("report")}
        />
        {thread.blockedBy === "me" || peer.isDeleted ? null : (
          <ListRow icon="ban" destructive title={t("chat.block.action")} onPress={confirmBlock} />
        )}
      </Sheet>
      <ReportSheet visible={openSheet === "report"} thread={thread} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
