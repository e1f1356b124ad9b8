import ErrorState from "./ErrorState";
import SkeletonList from "./SkeletonList";

/** Renders `children(data)` once `query` has data, cached or fresh; until then its loading, offline or error state. */
export default function QueryView({
  query,
  skeleton = <SkeletonList count={3} />,
  compact,
  children,
}) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.fetchStatus === "paused") {
    return <ErrorState offline compact={compact} />;
  }
  if (query.isError) {
    return (
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        retrying={query.isFetching}
        compact={compact}
      />
    );
  }
  return skeleton;
}
