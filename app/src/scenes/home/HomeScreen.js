import { Screen } from "../../components/Screen";
import { CoverNotice } from "./CoverNotice";
import { JourneyStep } from "./JourneyStep";
import { LatestScores } from "./LatestScores";
import { Recommended } from "./Recommended";
import { TodaysGoals } from "./TodaysGoals";

export function HomeScreen() {
  return (
    <Screen title="Home">
      <CoverNotice />
      <Recommended />
      <JourneyStep />
      <TodaysGoals />
      <LatestScores />
    </Screen>
  );
}
