import { OnboardingScreen } from "../../scenes/onboarding/OnboardingScreen";
import { ConsentScreen } from "../../scenes/welcome/ConsentScreen";
import { LinkScreen } from "../../scenes/welcome/LinkScreen";
import { StartFailedScreen } from "../../scenes/welcome/StartFailedScreen";
import { WelcomeScreen } from "../../scenes/welcome/WelcomeScreen";
import { Tabs } from "../Tabs";
import { billingRoutes } from "./billing";
import { communityRoutes } from "./community";
import { contentRoutes } from "./content";
import { deletionRoutes } from "./deletion";
import { diaryRoutes } from "./diary";
import { patternsRoutes } from "./patterns";
import { planRoutes } from "./plan";
import { portabilityRoutes } from "./portability";
import { profileRoutes } from "./profile";
import { selfCareRoutes } from "./selfCare";

/** A route is `{ name, component, path?, options?, signedOutToo? }`. */
const ROUTES = [
  diaryRoutes,
  patternsRoutes,
  contentRoutes,
  selfCareRoutes,
  communityRoutes,
  billingRoutes,
  planRoutes,
  profileRoutes,
  portabilityRoutes,
  deletionRoutes,
].flat();

const OPEN_TO_ALL = ROUTES.filter((route) => route.signedOutToo);

const STAGES = {
  failed: [{ name: "StartFailed", component: StartFailedScreen }, ...OPEN_TO_ALL],
  signedOut: [{ name: "Welcome", component: WelcomeScreen }, { name: "SignInLink", path: "signin", component: LinkScreen }, ...OPEN_TO_ALL],
  consent: [{ name: "Consent", component: ConsentScreen }, ...OPEN_TO_ALL],
  onboarding: [{ name: "Onboarding", component: OnboardingScreen }, ...ROUTES],
  member: [{ name: "Tabs", component: Tabs }, ...ROUTES],
};

export function stageOf({ phase, user }) {
  if (phase !== "signedIn") return phase === "failed" ? "failed" : "signedOut";
  if (!user.consentedAt) return "consent";
  return user.onboardingDone ? "member" : "onboarding";
}

/** The screens that a person at this stage can open, the first one first. */
export const routesFor = (stage) => STAGES[stage];
