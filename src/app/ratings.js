import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import ListRow from "@/components/ListRow";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import { CrewRatingCard, StarPicker, useCrewRatings, usePendingRatings } from "@/features/ratings";

export default function PendingRatingsScreen() {
  const { t } = useTranslation();
  const query = usePendingRatings();
  const crew = useCrewRatings(query.items);
  const subjectCount = query.items.length;

  const header = (
    <>
      <Card gap="xs">
        <ListRow
          icon="people"
          tone="amber"
          title={t("ratings.everyone")}
          subtitle={t("ratings.everyoneHint")}
        />
        <StarPicker
          label={t("ratings.everyone")}
          value={crew.commonStars}
          onChange={crew.setAllStars}
        />
      </Card>
      <AppText variant="cardTitle" role="heading" aria-level={2}>
        {t("ratings.waiting", { count: subjectCount })}
      </AppText>
    </>
  );
  const footer = (
    <Button
      label={crew.readyCount ? t("ratings.send", { count: crew.readyCount }) : t("ratings.tapStar")}
      disabled={crew.readyCount === 0}
      loading={crew.isSubmitting}
      onPress={crew.submit}
    />
  );

  return (
    <Screen title={t("ratings.title")} back scroll={false} footer={subjectCount ? footer : null}>
      <PagedList
        query={query}
        keyExtractor={(subject) => subject.bookingId}
        header={subjectCount > 1 ? header : null}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title={t("ratings.allDone.title")}
            message={t("ratings.allDone.message")}
          />
        }
        renderItem={({ item }) => (
          <CrewRatingCard
            subject={item}
            draft={crew.drafts[item.bookingId]}
            onChange={crew.updateDraft}
          />
        )}
      />
    </Screen>
  );
}
