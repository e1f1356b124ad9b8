import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Card from "@/components/Card";
import Screen from "@/components/Screen";
import SegmentedControl from "@/components/SegmentedControl";
import { ApplicationList } from "@/features/applications";
import { BookingList } from "@/features/bookings";
import { AvailabilitySwitch } from "@/features/directory";
import { PaymentConfirmationPrompt } from "@/features/payments";
import { RatingPrompt } from "@/features/ratings";

const TABS = ["current", "applications", "past"];

export default function MyWorkRoute() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams();
  const tab = TABS.includes(parameters.tab) ? parameters.tab : TABS[0];
  const currentHeader = (
    <>
      <PaymentConfirmationPrompt />
      <Card>
        <AvailabilitySwitch />
      </Card>
    </>
  );

  return (
    <Screen
      title={t("profile.tabs.myWork")}
      right={
        <Button
          variant="tonal"
          size="small"
          icon="wallet"
          label={t("bookings.earnings")}
          onPress={() => router.push("/earnings")}
        />
      }
      toolbar={
        <SegmentedControl
          aria-label={t("profile.tabs.myWork")}
          options={TABS.map((value) => ({ value, label: t(`bookings.tab.${value}`) }))}
          value={tab}
          onChange={(nextTab) => router.setParams({ tab: nextTab })}
        />
      }
      scroll={false}
    >
      {tab === "current" ? <BookingList period="current" header={currentHeader} /> : null}
      {tab === "applications" ? <ApplicationList /> : null}
      {tab === "past" ? <BookingList period="past" header={<RatingPrompt />} /> : null}
    </Screen>
  );
}
