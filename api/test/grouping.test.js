import { setImmediate as nextTurn } from "node:timers/promises";
import fc from "fast-check";
import { grouped } from "../src/db/grouping.js";

test("each call gets its own result, in groups that keep to the weight", () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: 1, max: 14 })), async (weights) => {
      const groups = [];
      const double = grouped(async (items) => (groups.push(items), items.map((item) => item * 2)), { maxWeight: 10, weightOf: (item) => item });
      expect(await Promise.all(weights.map(double))).toEqual(weights.map((weight) => weight * 2));
      expect(groups.flat()).toEqual(weights);
      expect(groups.filter((group) => group.length > 1 && group.reduce((sum, weight) => sum + weight) > 10)).toEqual([]);
    }),
    { seed: 8 },
  ));

test("a call never joins a trip that has left, and a stuck trip doesn't hold it for ever", async () => {
  const groups = [];
  const call = grouped((items) => (groups.push(items) === 1 ? new Promise(() => {}) : Promise.resolve(items)));
  ["a", "b"].forEach(call);
  await nextTurn();
  expect(await Promise.all(["c", "d"].map(call))).toEqual(["c", "d"]);
  expect(groups.map((group) => group.join(""))).toEqual(["ab", "cd"]);
});

test("a failure reaches everyone in its group, and nobody after", async () => {
  const call = grouped(async (items) => (items.includes("bad") ? Promise.reject(new Error("lost")) : items));
  expect((await Promise.allSettled(["good", "bad"].map(call))).map(({ status }) => status)).toEqual(["rejected", "rejected"]);
  expect(await call("good")).toBe("good");
});
