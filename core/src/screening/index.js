import { isAbusive } from "./abuse.js";
import { hasAddress, spaceSentences } from "./addresses.js";
import { soundsLikeCrisis } from "./crisis/index.js";
import { foldText } from "./fold.js";
import { hasPhoneNumber } from "./phoneNumbers.js";
import { plainWords } from "./words.js";

/**
 * Says whether a text holds contact details, crisis words or abuse (slurs, and urging others to harm themselves).
 * Each finding is worked out when it is read, since most callers want only one.
 * The rules are for English. Each looks a bounded way ahead, so the time grows linearly with the length.
 */
export function screenText(text) {
  const folded = foldText(spaceSentences(text ?? ""));
  const words = plainWords(folded);
  return {
    get contact() {
      return hasAddress(folded) || hasPhoneNumber(folded);
    },
    get crisis() {
      return soundsLikeCrisis(words);
    },
    get abuse() {
      return isAbusive(words);
    },
  };
}
