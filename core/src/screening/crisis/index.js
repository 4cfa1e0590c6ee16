import { hasHintsTogether } from "./hints.js";
import { stemsWithoutIdioms } from "./idioms.js";
import { readsLikeCrisis } from "./model.js";
import { hasStatement } from "./statements.js";

/**
 * Takes the output of `plainWords`. Phrase rules make sure of the well-known statements, negated or not, and a learned model
 * finds other wordings. Both miss real crises, so nothing in the app claims to detect them.
 */
export function soundsLikeCrisis(words) {
  const stems = stemsWithoutIdioms(words);
  return readsLikeCrisis(stems) || hasStatement(stems) || hasHintsTogether(stems);
}
