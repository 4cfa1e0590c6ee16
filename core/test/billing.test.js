import fc from "fast-check";
import { DAY_MS, ageCache, cacheEntitlement, mergeGrants } from "../src/index.js";

const NOW = Date.parse("2026-05-04T09:00:00Z");
const inDays = (days) => new Date(NOW + days * DAY_MS).toISOString();
const STORE = { expiresAt: inDays(20) };
const PLAN = { expiresAt: inDays(10), carrier: "lakeside", therapyInNetwork: true };

const cacheAt = (deviceTime) => cacheEntitlement({ store: STORE, plan: null, serverTime: inDays(0) }, deviceTime);
const tierOf = ({ entitlement, serverTime }) => mergeGrants(entitlement, serverTime).tier;

test("premium lasts while either source does, and the plan's fields go when it ends", () => {
  const at = (days) => mergeGrants({ store: STORE, plan: PLAN }, NOW + days * DAY_MS);
  expect(at(0)).toMatchObject({ tier: "premium", source: "plan", expiresAt: inDays(20), planCarrier: "lakeside", therapyInNetwork: true });
  expect(at(10)).toMatchObject({ tier: "premium", source: "store", planCarrier: null, therapyInNetwork: null });
  expect(at(20)).toMatchObject({ tier: "free", source: "none", expiresAt: null });
});

test.each([-400, 0, 400])("a phone whose clock is %i days out gets exactly the time that is left", (days) => {
  const clock = NOW + days * DAY_MS;
  expect([0, 20 * DAY_MS - 1, 20 * DAY_MS].map((passed) => tierOf(ageCache(cacheAt(clock), clock + passed)))).toEqual(["premium", "premium", "free"]);
});

test("setting the clock back gains nothing, and the days go on being counted from there", () => {
  const longAgo = NOW - 365 * DAY_MS;
  const setBack = ageCache(ageCache(cacheAt(NOW), NOW + 19 * DAY_MS), longAgo);
  expect([tierOf(setBack), tierOf(ageCache(setBack, longAgo + DAY_MS))]).toEqual(["premium", "free"]);
});

test("however the clock is set back while the app runs, the copy ages by the time that really passed", () => {
  const step = fc.record({ passed: fc.nat(DAY_MS), setBack: fc.nat(10 * DAY_MS) });
  const agesTruly = (steps) => {
    const aged = steps.reduce((cache, { passed, setBack }) => ageCache(cache, cache.deviceTime + passed - setBack, passed), cacheAt(NOW));
    return aged.serverTime === steps.reduce((time, { passed }) => time + passed, NOW);
  };
  fc.assert(fc.property(fc.array(step), agesTruly), { seed: 5 });
});
