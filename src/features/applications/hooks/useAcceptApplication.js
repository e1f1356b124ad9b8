import applicationsApi from "../api/applicationsApi";
import useApplicationMutation from "./useApplicationMutation";

export default function useAcceptApplication(id, onSuccess) {
  return useApplicationMutation({
    mutationFn: () => applicationsApi.acceptApplication(id),
    topics: ["bookings", "attendance", "teams", "sites"],
    onSuccess,
  });
}
