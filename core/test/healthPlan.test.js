import fc from "fast-check";
import {
  DAY_MS,
  HOUR_MS,
  endOfPlanDay,
  fieldErrors,
  nextCover,
  numberToDay,
  planFormSchema,
  planNotice,
  spanAround,
  withDateSlashes,
} from "../src/index.js";

describe("the form", () => {
  const schema = planFormSchema({ needsName: false, today: "2026-05-04" });
  const typed = { carrier: "birch", memberId: "lks–004 20", dob: "3/9/1984", zip: " 05401" };

  test("drops what a card prints between the characters", () => {
    expect(schema.parse({ ...typed, firstName: "Ines" })).toEqual({ carrier: "birch", memberId: "LKS00420", dob: "1984-03-09", zip: "05401" });
  });

  test.each([
    ["carrier", ""],
    ["memberId", "AB-12"],
    ["memberId", "LKS00420!"],
    ["dob", "02/30/1984"],
    ["dob", "03/09/84"],
    ["dob", "05/05/2026"],
    ["zip", "0540"],
  ])("refuses the %s %j", (field, value) => {
    expect(Object.keys(fieldErrors(schema, { ...typed, [field]: value }))).toEqual([field]);
  });

  test("asks for names only where the carrier does", () => {
    const errors = fieldErrors(planFormSchema({ needsName: true, today: "2026-05-04" }), { ...typed, firstName: " ", lastName: "Núñez" });
    expect(Object.keys(errors)).toEqual(["firstName"]);
  });

  test.each([
    ["03091984", "03/09/1984"],
    ["3/9/1984", "3/9/1984"],
    ["03-09-19845", "03/09/1984"],
  ])("typing %s key by key shows %s", (keys, shown) => {
    expect([...keys].reduce((text, key) => withDateSlashes(text + key), "")).toBe(shown);
  });

  test("a date that is filled in whole is turned month first", () => expect(withDateSlashes("1984-03-09")).toBe("03/09/1984"));
});

test("spans give the same end as walking day by day", () => {
  const side = fc.option(fc.integer({ min: 0, max: 20 }).map(numberToDay));
  const property = fc.property(fc.array(fc.record({ startsOn: side, endsOn: side }), { maxLength: 5 }), fc.nat(20), (spans, today) => {
    const holds = (day) => spans.some(({ startsOn, endsOn }) => (!startsOn || startsOn <= day) && (!endsOn || day <= endsOn));
    let day = today;
    while (day <= 21 && holds(numberToDay(day))) day++;
    expect(spanAround(spans, numberToDay(today))).toEqual(day === today ? null : { endsOn: day > 21 ? null : numberToDay(day - 1) });
  });
  fc.assert(property, { seed: 30, numRuns: 500 });
});

const entitlementWith = (cover, store = null) => ({
  store,
  plan: { ...cover, carrierName: "Birch", expiresAt: new Date(cover.expiresAt).toISOString() },
});

test("whatever the plan answers, premium is bounded, never cut at once, and never ends without a notice", () => {
  const answer = fc.record({ outcome: fc.constantFrom("covered", "notCovered", "unreachable", "unreachable"), daysLeft: fc.option(fc.nat(60)) });
  const property = fc.property(fc.array(answer, { maxLength: 80, size: "max" }), (answers) => {
    let cover = nextCover(null, { outcome: "covered", endsOn: null }, 0);
    for (const { outcome, daysLeft } of answers) {
      const now = cover.nextCheckAt;
      if (cover.expiresAt < now) expect(planNotice(entitlementWith(cover), cover.expiresAt - 1)).not.toBeNull();
      const next = nextCover(cover, { outcome, endsOn: daysLeft === null ? null : numberToDay(Math.floor(now / DAY_MS) + daysLeft) }, now);
      expect(next.nextCheckAt).toBeGreaterThan(now);
      expect(next.expiresAt).toBeLessThanOrEqual(Math.min(next.confirmedAt + 37 * DAY_MS, endOfPlanDay(next.endsOn)));
      if (outcome === "unreachable") expect(next.expiresAt).toBeGreaterThanOrEqual(cover.expiresAt);
      if (outcome === "notCovered") expect(next.expiresAt).toBeLessThanOrEqual(cover.expiresAt);
      if (outcome === "notCovered") expect(next.expiresAt).toBeGreaterThanOrEqual(Math.min(cover.expiresAt, now + 3 * DAY_MS));
      cover = next;
    }
  });
  fc.assert(property, { seed: 37, numRuns: 300 });
});

describe("the notice", () => {
  const confirmed = nextCover(null, { outcome: "covered", endsOn: null }, 0);
  const refused = nextCover(confirmed, { outcome: "notCovered" }, 25 * DAY_MS);

  test("says how long is left", () => {
    expect(planNotice(entitlementWith(refused), 26 * DAY_MS).text).toContain("Premium ends in 4 days");
    expect(planNotice(entitlementWith(refused), 30 * DAY_MS - HOUR_MS).text).toContain("within a day");
  });

  test("names the plan's last day", () => {
    const ending = nextCover(null, { outcome: "covered", endsOn: "1970-01-05" }, 0);
    expect(planNotice(entitlementWith(ending), 0).text).toContain("covers you through January 5");
  });

  test("never presents the recheck date as an end, even from an old copy", () => {
    expect([29, 31].map((day) => planNotice(entitlementWith(confirmed), day * DAY_MS))).toEqual([null, null]);
  });

  test("is not for a subscriber", () => expect(planNotice(entitlementWith(refused, { active: true }), 26 * DAY_MS)).toBeNull());
});
