import { wordsIn } from "./phrases.js";

// Only words with no common innocent use. Swearing is allowed.
export const SLURS = wordsIn(`nigger nigga niglet faggot fagot tranny trannie shemale kike spic wetback beaner gook paki raghead towelhead
  jigaboo darkie darky zipperhead chinaman retard retarded mongoloid libtard fucktard gyppo pikey poofter`);

/** These also mean a cigarette, a gap, a sea wall or a cat, so they count only when aimed at someone. */
export const SOMETIMES_SLURS = wordsIn("fag chink dyke coon homo spaz");
