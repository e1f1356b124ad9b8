export { default as CandidateRow } from "./components/CandidateRow";
export { default as EditTeamButton } from "./components/EditTeamButton";
export { default as MemberRow } from "./components/MemberRow";
export { default as MemberSheet } from "./components/MemberSheet";
export { default as NewTeamSheet } from "./components/NewTeamSheet";
export { default as SiteTeams } from "./components/SiteTeams";
export { default as TeamRow } from "./components/TeamRow";
export { useAddMembers } from "./hooks/teamMutations";
export { useCandidates, useTeam, useTeams } from "./hooks/teamQueries";
