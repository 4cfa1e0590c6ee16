import { createNavigationContainerRef } from "@react-navigation/native";

export const navigationRef = createNavigationContainerRef();

let wanted = null;

/** Opens what was asked for, once the app has that screen. */
export function openWantedScreen() {
  if (!wanted || !navigationRef.isReady() || !navigationRef.getRootState()?.routeNames.includes(wanted.name)) return;
  const { name, params } = wanted;
  wanted = null;
  navigationRef.navigate(name, params);
}

/** Opens a screen from outside any screen, such as from a tapped reminder. */
export function openScreen(name, params) {
  wanted = { name, params };
  openWantedScreen();
}
