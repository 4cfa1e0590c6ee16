import { probit } from "simple-statistics";
import { dot } from "./series.js";

/** The z score that chance passes this often, in either direction. */
export const barFor = (chance) => -probit(chance / 2);

/**
 * Tests whether `column` explains `outcome`. Both are surprises, with `fitted` other factors taken out.
 * Gives the effect in mood points, and `margin`: by how many standard errors it clears `bar`.
 */
export function testEffect({ outcome, column, fitted, bar }) {
  const count = column.length;
  const size = dot(column, column);
  const effect = dot(column, outcome) / size;
  let [x3, x4, y2, y3, y4, squares, localSquares] = [0, 0, 0, 0, 0, 0, 0];
  for (let row = 0; row < count; row++) {
    const x = column[row];
    const y = outcome[row];
    const xx = x * x;
    const yy = y * y;
    const miss = y - effect * x;
    x3 += xx * x;
    x4 += xx * xx;
    y2 += yy;
    y3 += yy * y;
    y4 += yy * yy;
    squares += miss * miss;
    localSquares += xx * miss * miss;
  }

  // Where mood varies more on the factor's own days than on others, that variance counts too.
  const freedom = count - fitted - 2;
  const overall = Math.max(squares / freedom, 1e-9);
  const local = ((localSquares / size) * count) / freedom;
  const variance = Math.max(overall, (overall + local) / 2);
  // Student's t on the scale of z, by Wallace's approximation.
  const z = Math.sqrt((freedom - 0.5) * Math.log1p((effect * effect * size) / variance / freedom));

  // In a diary of good days with a few awful ones, a rare tag lands on the awful ones far more often than a bell curve says.
  // The Cornish-Fisher expansion raises the bar by as much as the skew and the tails call for.
  const skew = Math.sign(effect) * (y3 / count / (y2 / count) ** 1.5) * (x3 / size ** 1.5);
  const tails = ((y4 * count) / y2 ** 2 - 3) * (x4 / size ** 2);
  const raise = (skew * (bar ** 2 - 1)) / 6 + (tails * (bar ** 3 - 3 * bar)) / 24 - (skew ** 2 * (2 * bar ** 3 - 5 * bar)) / 36;
  return { effect, margin: z - bar - Math.max(0, raise) };
}
