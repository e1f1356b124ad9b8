import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Screen from "@/components/Screen";
import SegmentedControl from "@/components/SegmentedControl";
import { AnswerList, TicketList } from "@/features/support";

export default function SupportScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [tab, setTab] = useState(params.tab === "tickets" ? "tickets" : "answers");
  const tabs = [
    { value: "answers", label: t("support.answers") },
    { value: "tickets", label: t("support.tickets") },
  ];

  return (
    <Screen
      title={t("support.title")}
      back
      scroll={tab === "answers"}
      toolbar={<SegmentedControl options={tabs} value={tab} onChange={setTab} />}
      footer={
        <Button
          label={t("support.write")}
          icon="create"
          onPress={() => router.push("/support/new")}
        />
      }
    >
      {tab === "answers" ? <AnswerList /> : <TicketList />}
    </Screen>
  );
}
