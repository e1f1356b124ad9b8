import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useOwnJobs } from "@/features/jobs";
import { WalletCard, useWallet } from "@/features/rewards";
import { JobPicker, StoreScreen } from "@/features/store";
import useAutoLoadMore from "@/hooks/useAutoLoadMore";
import useMe from "@/hooks/useMe";

function WorkerStore() {
  const { data: wallet } = useWallet();
  return <StoreScreen>{wallet ? <WalletCard wallet={wallet} /> : null}</StoreScreen>;
}

function SeekerStore() {
  const { jobId: linkedJobId } = useLocalSearchParams();
  const [chosenJobId, setChosenJobId] = useState(linkedJobId);
  const jobsQuery = useOwnJobs("open");
  const jobs = jobsQuery.items;
  const job = chosenJobId ? jobs.find(({ id }) => id === chosenJobId) : jobs[0];
  // The linked job may be on a later page.
  useAutoLoadMore(jobsQuery, !job);

  return (
    <StoreScreen needsTarget targetId={job?.id}>
      <JobPicker jobsQuery={jobsQuery} value={job?.id} onChange={setChosenJobId} />
    </StoreScreen>
  );
}

export default function StoreRoute() {
  return useMe().role === "worker" ? <WorkerStore /> : <SeekerStore />;
}
