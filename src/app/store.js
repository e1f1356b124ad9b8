import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";

import { useOwnJobs } from "@/features/jobs";
import { WalletCard, useWallet } from "@/features/rewards";
import { JobPicker, StoreScreen } from "@/features/store";
import useMe from "@/hooks/useMe";

function WorkerStore() {
  const { data: wallet } = useWallet();
  return <StoreScreen>{wallet ? <WalletCard wallet={wallet} /> : null}</StoreScreen>;
}

function SeekerStore() {
  const { jobId: linkedJobId } = useLocalSearchParams();
  const [chosenJobId, setChosenJobId] = useState(linkedJobId);
  const jobsQuery = useOwnJobs("open");
  const { items: jobs, hasNextPage, isFetching, isError, fetchNextPage } = jobsQuery;
  const job = chosenJobId ? jobs.find(({ id }) => id === chosenJobId) : jobs[0];
  const shouldLoadMore = !job && hasNextPage && !isFetching && !isError;

  // The linked job may be on a later page.
  useEffect(() => {
    if (shouldLoadMore) fetchNextPage();
  }, [shouldLoadMore, fetchNextPage]);

  return (
    <StoreScreen needsTarget targetId={job?.id}>
      <JobPicker jobsQuery={jobsQuery} value={job?.id} onChange={setChosenJobId} />
    </StoreScreen>
  );
}

export default function StoreRoute() {
  return useMe().role === "worker" ? <WorkerStore /> : <SeekerStore />;
}
