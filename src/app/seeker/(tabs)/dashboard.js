import Screen from "@/components/Screen";
import useMe from "@/hooks/useMe";

export default function DashboardScreen() {
  return <Screen title={useMe().name} />;
}
