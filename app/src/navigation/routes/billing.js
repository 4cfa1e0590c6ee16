import { PrivacyScreen, TermsScreen } from "../../scenes/legal/LegalScreens";
import { PaywallScreen } from "../../scenes/paywall/PaywallScreen";

// Store listings have to link to the terms and the privacy page, so those have addresses.
export const billingRoutes = [
  { name: "Paywall", component: PaywallScreen },
  { name: "Terms", component: TermsScreen, path: "terms", signedOutToo: true },
  { name: "Privacy", component: PrivacyScreen, path: "privacy", signedOutToo: true },
];
