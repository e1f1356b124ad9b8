import Screen from "@/components/Screen";
import useMe from "@/hooks/useMe";

export default function WorkerHomeScreen() {
  return <Screen title={useMe().name} />;
}
