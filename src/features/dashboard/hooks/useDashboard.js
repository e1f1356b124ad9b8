import { useQuery } from "@tanstack/react-query";

import dashboardApi from "../api/dashboardApi";

export default function useDashboard() {
  return useQuery({ queryKey: ["dashboard"], queryFn: dashboardApi.getDashboard });
}
