import { Linking, Platform } from "react-native";
import { showToast } from "./toast";

const digitsOf = (number) => number.replace(/\D/g, "");

// In a browser, "_self" keeps a call or a text from opening an empty tab.
const open = (url, failure, target) => Linking.openURL(url, target).catch(() => showToast(failure, { failed: true }));

export const call = (number) => open(`tel:${digitsOf(number)}`, `This device can't make calls. Dial ${number} on a phone.`, "_self");

export function sendText(number, keyword) {
  const body = keyword ? `${Platform.OS === "ios" ? "&" : "?"}body=${keyword}` : "";
  return open(`sms:${digitsOf(number)}${body}`, `This device can't send texts. Text ${number} from a phone.`, "_self");
}

export const openPage = (url) => open(url, `We couldn't open ${url}.`, "_blank");
