import { Screen } from "../../components/Screen";

export function ExploreScreen() {
  return <Screen title="Explore" />;
}
