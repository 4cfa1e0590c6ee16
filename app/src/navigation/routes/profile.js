import { CrisisScreen } from "../../scenes/crisis/CrisisScreen";
import { PasswordScreen } from "../../scenes/profile/PasswordScreen";

export const profileRoutes = [
  { name: "Crisis", component: CrisisScreen, signedOutToo: true, options: { gestureEnabled: false } },
  { name: "Password", component: PasswordScreen },
];
