import { JourneyScreen } from "../../scenes/journey/JourneyScreen";
import { ToolScreen } from "../../scenes/tool/ToolScreen";

export const contentRoutes = [
  { name: "Tool", component: ToolScreen },
  { name: "Journey", component: JourneyScreen },
];
