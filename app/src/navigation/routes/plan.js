import { PlanCheckScreen } from "../../scenes/planCheck/PlanCheckScreen";

export const planRoutes = [{ name: "PlanCheck", component: PlanCheckScreen }];
