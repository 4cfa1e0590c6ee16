import { Screen } from "../../components/Screen";

export function CommunityScreen() {
  return <Screen title="Community" />;
}
