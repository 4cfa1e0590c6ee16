import NetInfo from "@react-native-community/netinfo";
import { watchContact } from "./api";
import { SERVER_URL } from "./serverAddress";

/** Reports whether our own server can be reached. Returns a function that stops watching. */
export function watchConnectivity(onChange) {
  let online = true;
  // Left to itself, NetInfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  watchContact((answered) => answered !== online && NetInfo.refresh());
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === "boolean" && isInternetReachable !== online) onChange((online = isInternetReachable));
  });
}
