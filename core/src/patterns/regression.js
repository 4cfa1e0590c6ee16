import { dot, without } from "./series.js";

/** Least squares of `outcome` on any subset of `columns`, by the sweep operator: a column goes in or out without another pass over the data. */
export function createRegression(outcome, columns) {
  const all = [...columns, outcome];
  const last = columns.length;
  const table = all.map(() => []);
  for (let a = 0; a <= last; a++) for (let b = a; b <= last; b++) table[a][b] = table[b][a] = dot(all[a], all[b]);
  const sizes = columns.map((_, column) => table[column][column]);
  const included = new Set();

  function toggle(column) {
    const pivotRow = table[column];
    const pivot = pivotRow[column];
    for (let b = 0; b <= last; b++) pivotRow[b] /= pivot;
    for (let a = 0; a <= last; a++) {
      if (a === column) continue;
      const row = table[a];
      const factor = row[column];
      for (let b = 0; b <= last; b++) row[b] -= factor * pivotRow[b];
      row[column] = -factor / pivot;
    }
    pivotRow[column] = 1 / pivot;
    if (!included.delete(column)) included.add(column);
  }

  const restOf = (target) =>
    without(
      all[target],
      [...included].map((column) => [table[column][target], all[column]]),
    );
  const isSpent = (column) => table[column][column] < 1e-6 * sizes[column] + 1e-9;

  return {
    included,
    toggle,
    /** For an included column: how far it moves the outcome. */
    effectOf: (column) => table[column][last],
    // The rest are for columns that are left out, and allow for the included ones.
    scoreOf: (column) => (isSpent(column) ? 0 : table[column][last] / Math.sqrt(table[column][column])),
    likeness: (a, b) => (isSpent(a) || isSpent(b) ? 0 : Math.abs(table[a][b]) / Math.sqrt(table[a][a] * table[b][b])),
    restOf,
    unexplained: () => restOf(last),
  };
}
