import PagedList from "@/components/PagedList";

import useJobFeed from "../hooks/useJobFeed";
import FeedEmptyState from "./FeedEmptyState";
import JobCard from "./JobCard";

export default function JobFeedList({ filters, onFiltersChange, header, onRefresh }) {
  const query = useJobFeed(filters);
  return (
    <PagedList
      query={query}
      header={header}
      onRefresh={onRefresh}
      renderItem={({ item }) => <JobCard job={item} pinCode={filters.pinCode} />}
      empty={
        <FeedEmptyState
          filters={filters}
          onChange={onFiltersChange}
          size={header ? "compact" : "full"}
        />
      }
    />
  );
}
