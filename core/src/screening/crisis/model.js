import { passagesOf, piecesOf, scaleOf } from "./passages.js";
import { BIAS, TERMS_BY_WEIGHT, WEIGHT_STEP } from "./weights.js";

// In log-odds. Lower catches more, and raises more false alarms.
const THRESHOLD = 2;

let weights;

function readWeights() {
  const read = new Map();
  for (const [steps, terms] of TERMS_BY_WEIGHT) for (const term of terms.split("|")) read.set(term, steps * WEIGHT_STEP);
  return read;
}

/** The log-odds that the most worrying passage of a text is a crisis statement. */
function crisisScore(stems) {
  const pieces = Array.from(piecesOf(stems), ({ words, terms }) => {
    weights ??= readWeights();
    return { words, weight: terms.reduce((sum, term) => sum + (weights.get(term) ?? 0), 0) };
  });
  const scoreOf = (passage) => BIAS + scaleOf(passage) * passage.reduce((sum, { weight }) => sum + weight, 0);
  return passagesOf(pieces).reduce((highest, passage) => Math.max(highest, scoreOf(passage)), -Infinity);
}

export const readsLikeCrisis = (stems) => crisisScore(stems) > THRESHOLD;
