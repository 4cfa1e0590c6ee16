import { Screen } from "../../components/Screen";
import { HelpfulTools } from "./HelpfulTools";
import { Patterns } from "./Patterns";
import { ScoreHistory } from "./ScoreHistory";

export function ProgressScreen() {
  return (
    <Screen title="Progress">
      <Patterns />
      <HelpfulTools />
      <ScoreHistory />
    </Screen>
  );
}
