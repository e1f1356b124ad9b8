import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import Column from "@/components/Column";
import EmptyState from "@/components/EmptyState";
import QueryView from "@/components/QueryView";
import SkeletonList from "@/components/SkeletonList";

import useSeekerJobs from "../hooks/useSeekerJobs";
import JobCard from "./JobCard";
import LoadMoreButton from "./LoadMoreButton";

/** A seeker's open jobs, as a section of a scrolling screen. */
export default function SeekerJobList({ seekerId }) {
  const { t } = useTranslation();
  const query = useSeekerJobs(seekerId);

  return (
    <QueryView query={query} skeleton={<SkeletonList count={1} />} compact>
      {() =>
        query.items.length === 0 ? (
          <Card>
            <EmptyState compact icon="briefcase" title={t("jobs.own.emptyTitle.open")} />
          </Card>
        ) : (
          <Column gap="md">
            {query.items.map((job) => (
              <JobCard key={job.id} job={job} />
            ))}
            <LoadMoreButton query={query} />
          </Column>
        )
      }
    </QueryView>
  );
}
