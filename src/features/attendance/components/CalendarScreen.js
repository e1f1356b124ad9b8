import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Column from "@/components/Column";
import IconButton from "@/components/IconButton";
import Notice from "@/components/Notice";
import QueryView from "@/components/QueryView";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import Skeleton from "@/components/Skeleton";
import SkeletonGroup from "@/components/SkeletonGroup";
import useMe from "@/hooks/useMe";
import { addDays, formatDatePattern, formatLongDate } from "@/utils/dates";

import useCalendar from "../hooks/useCalendar";
import useToday from "../hooks/useToday";
import { addMonths, clampDate, getMonth, parseDateParameter } from "../lib/dates";
import DayDetails from "./DayDetails";
import MarkCounts from "./MarkCounts";
import MonthGrid from "./MonthGrid";

function MonthSwitch({ month, booking, onSelectDate }) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t("attendance.previousMonth")}
        disabled={month <= getMonth(booking.startDate)}
        onPress={() => onSelectDate(addDays(`${month}-01`, -1))}
      />
      <Column fill>
        <AppText variant="heading" align="center">
          {formatDatePattern(`${month}-01`, "MMMM YYYY")}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={t("attendance.nextMonth")}
        disabled={month >= getMonth(booking.endDate)}
        onPress={() => onSelectDate(`${addMonths(month, 1)}-01`)}
      />
    </Row>
  );
}

/** The month calendar of `booking`, the same for both sides. It opens on `initialDate` or today. */
export default function CalendarScreen({ booking, initialDate }) {
  const { t } = useTranslation();
  const isSeeker = useMe().role === "seeker";
  const today = useToday();
  const [requestedDate, setRequestedDate] = useState(parseDateParameter(initialDate) ?? today);
  const selectedDate = clampDate(requestedDate, booking.startDate, booking.endDate);
  const month = getMonth(selectedDate);
  const { query, days } = useCalendar(booking.id, month);
  const selectedDay = days.find(({ date }) => date === selectedDate);
  // A seeker changes the day directly for as long as that is allowed.
  const needsDispute = selectedDay && (!isSeeker || selectedDay.lockedMarks.length > 0);

  const disputeButton = (
    <Button
      variant="dangerOutline"
      icon="flag"
      label={t("attendance.dispute")}
      onPress={() => router.push(`/support/new?bookingId=${booking.id}&date=${selectedDate}`)}
    />
  );
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={280} />
    </SkeletonGroup>
  );

  return (
    <Screen
      back
      title={t("attendance.title")}
      subtitle={isSeeker ? booking.workerName : booking.siteName}
      footer={needsDispute ? disputeButton : null}
      onRefresh={query.refetch}
    >
      <Card style={styles.calendar}>
        <MonthSwitch month={month} booking={booking} onSelectDate={setRequestedDate} />
        <QueryView query={query} skeleton={skeleton} compact>
          {() => (
            <>
              <MonthGrid
                month={month}
                booking={booking}
                days={days}
                selectedDate={selectedDate}
                onSelect={setRequestedDate}
              />
              <MarkCounts records={days} />
            </>
          )}
        </QueryView>
      </Card>
      {selectedDay ? <DayDetails booking={booking} day={selectedDay} canMark={isSeeker} /> : null}
      {today < booking.startDate ? (
        <Notice message={t("attendance.startsOn", { date: formatLongDate(booking.startDate) })} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Spans the screen, which gives each day the widest possible touch target.
  calendar: {
    marginHorizontal: -spacing.gutter,
    marginTop: -spacing.gutter,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
