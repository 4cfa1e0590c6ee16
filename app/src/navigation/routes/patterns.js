import { PatternScreen } from "../../scenes/progress/patterns/PatternScreen";
import { TagTableScreen } from "../../scenes/progress/patterns/TagTableScreen";
import { SuggestedScreen } from "../../scenes/suggested/SuggestedScreen";

export const patternsRoutes = [
  { name: "Suggested", component: SuggestedScreen, options: { presentation: "transparentModal", animation: "none" } },
  { name: "Pattern", component: PatternScreen },
  { name: "TagTable", component: TagTableScreen },
];
