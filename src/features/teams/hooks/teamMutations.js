import { useTranslation } from "react-i18next";

import useApiMutation from "@/hooks/useApiMutation";
import useClientId from "@/hooks/useClientId";

import teamsApi from "../api/teamsApi";

const TOPICS = ["teams", "sites", "dashboard", "attendance", "bookings"];

function useTeamMutation(mutationFn, options) {
  return useApiMutation({ mutationFn, topics: TOPICS, ...options });
}

export function useCreateTeam(form) {
  const [id, renewId] = useClientId();
  return useTeamMutation((values) => teamsApi.createTeam({ id, ...values }), {
    form,
    onSuccess: renewId,
  });
}

export function useUpdateTeam(teamId, form) {
  const { t } = useTranslation();
  return useTeamMutation((changes) => teamsApi.updateTeam(teamId, changes), {
    form,
    successMessage: t("common.saved"),
  });
}

export function useDeleteTeam(teamId) {
  return useTeamMutation(() => teamsApi.deleteTeam(teamId));
}

export function useAddMembers() {
  const { t } = useTranslation();
  return useTeamMutation(({ teamId, bookingIds }) => teamsApi.addMembers(teamId, bookingIds), {
    successMessage: t("common.saved"),
  });
}

export function useRemoveMember(teamId) {
  return useTeamMutation((bookingId) => teamsApi.removeMember(teamId, bookingId));
}
