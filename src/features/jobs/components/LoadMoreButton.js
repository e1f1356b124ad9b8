import { useTranslation } from "react-i18next";

import Button from "@/components/Button";

/** Pages a `query` whose items are not in a PagedList. */
export default function LoadMoreButton({ query, style }) {
  const { t } = useTranslation();
  return query.hasNextPage ? (
    <Button
      label={t("jobs.showMore")}
      variant="secondary"
      size="small"
      loading={query.isFetchingNextPage}
      onPress={query.loadMore}
      style={style}
    />
  ) : null;
}
