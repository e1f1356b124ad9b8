import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import uuid from "react-native-uuid";

import useDiscardGuard from "@/components/form/useDiscardGuard";
import { showToast } from "@/components/toast";
import useApiMutation from "@/hooks/useApiMutation";

import ratingsApi from "../api/ratingsApi";
import { MAX_CREW_SIZE, RATING_TOPICS } from "../lib/constants";

/** A draft keeps its `id`, so that sending it again after a timeout stores no second rating. */
function mergeDraft(draft, bookingId, changes) {
  return { ...(draft ?? { id: uuid.v4(), bookingId }), ...changes };
}

/** Holds a draft `{ stars, comment }` for each of `subjects`, and sends those with stars at once. */
export default function useCrewRatings(subjects) {
  const { t } = useTranslation();
  const [drafts, setDrafts] = useState({});
  const visibleDrafts = subjects.map(({ bookingId }) => drafts[bookingId]).filter(Boolean);
  const readyDrafts = visibleDrafts.filter((draft) => draft.stars).slice(0, MAX_CREW_SIZE);
  const firstStars = readyDrafts[0]?.stars;
  const isUniform = subjects.every(({ bookingId }) => drafts[bookingId]?.stars === firstStars);
  useDiscardGuard(visibleDrafts.length > 0);

  const updateDraft = useCallback((bookingId, changes) => {
    setDrafts((current) => ({
      ...current,
      [bookingId]: mergeDraft(current[bookingId], bookingId, changes),
    }));
  }, []);

  function setAllStars(stars) {
    const entries = subjects.map(({ bookingId }) => [
      bookingId,
      mergeDraft(drafts[bookingId], bookingId, { stars }),
    ]);
    setDrafts(Object.fromEntries(entries));
  }

  function reportResults({ results }) {
    const errors = results.map((result) => result.error).filter(Boolean);
    if (errors.length > 0) {
      const message = t("ratings.notSaved", { count: errors.length, reason: errors[0].message });
      showToast(message, { type: "error" });
    } else {
      showToast(t("ratings.sent", { count: results.length }));
    }
    const answeredIds = new Set(results.map((result) => result.bookingId));
    setDrafts((current) =>
      Object.fromEntries(Object.entries(current).filter(([id]) => !answeredIds.has(id))),
    );
  }

  const mutation = useApiMutation({
    mutationFn: ratingsApi.rateBookings,
    topics: RATING_TOPICS,
    onSuccess: reportResults,
  });

  return {
    drafts,
    commonStars: isUniform ? firstStars : null,
    readyCount: readyDrafts.length,
    updateDraft,
    setAllStars,
    submit: () => mutation.mutate(readyDrafts),
    isSubmitting: mutation.isPending,
  };
}
