import { DAY_MS } from "@wellness/core";
import { toLine } from "../src/features/healthPlan/roster/batch.js";
import { sweepRosters } from "../src/features/healthPlan/roster/store.js";
import { rosterMembers } from "../src/features/healthPlan/tables.js";
import { runCommand } from "./support/command.js";
import { aPerson, addRosterCarrier, dayIn, loadRoster, rosterOf } from "./support/plans.js";
import { startTestServer } from "./support/server.js";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const crowd = (size) => Array.from({ length: size }, () => aPerson());

async function isCovered(carrier, person) {
  const member = await server.signUp();
  const { body } = await member.post("/plan-check", { carrier, ...person }).expect(200);
  await member.delete("/plan-check");
  return body.covered;
}

test("a new file replaces the old one, and names the columns that it ignored", async () => {
  const [leaver, ...stayers] = crowd(5);
  const joiner = aPerson();
  const carrier = await addRosterCarrier(server, [leaver, ...stayers]);
  const { code, stdout, stderr } = await loadRoster(server, carrier, rosterOf([...stayers, joiner]).replace("first_name", "Plan Tier"));
  expect({ code, stdout }).toEqual({ code: 0, stdout: `The roster of ${carrier} is in force, with 5 rows.\n` });
  expect(stderr).toContain("Ignoring: Plan Tier.");
  expect([await isCovered(carrier, leaver), await isCovered(carrier, stayers[0]), await isCovered(carrier, joiner)]).toEqual([false, true, true]);
});

test("a bad line after thousands of good ones changes nothing", async () => {
  const [old, fresh] = [aPerson(), crowd(3500)];
  const carrier = await addRosterCarrier(server, [old]);
  const { code, stderr } = await loadRoster(server, carrier, rosterOf([...fresh, aPerson({ memberId: "4.10023E+12" })]), { words: ["--yes"] });
  expect(code).toBe(1);
  expect(stderr).toMatch(/line 3502: the member ID is in scientific notation.*stays in force/);
  expect([await isCovered(carrier, old), await isCovered(carrier, fresh[0])]).toEqual([true, false]);
});

test("dropping over a fifth needs a yes, and silence is not one", async () => {
  const people = crowd(2500);
  const carrier = await addRosterCarrier(server, people);
  const shorter = rosterOf([...people.slice(501), ...crowd(600)]);
  for (const input of ["", "n\n"]) {
    const { code, stderr } = await loadRoster(server, carrier, shorter, { input });
    expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringContaining("drops 501 of the 2,500 members") });
  }
  expect(await isCovered(carrier, people[0])).toBe(true);
  expect((await loadRoster(server, carrier, shorter, { input: "y\n" })).code).toBe(0);
  expect(await isCovered(carrier, people[0])).toBe(false);
});

test("a large roster is judged as exactly as a small one", async () => {
  const people = crowd(25_000);
  const carrier = await addRosterCarrier(server, people);
  expect((await loadRoster(server, carrier, rosterOf(people.slice(5001)))).stderr).toContain("drops 5,001 of the 25,000 members");
  expect((await loadRoster(server, carrier, rosterOf(people.slice(2500)))).code).toBe(0);
});

test("a carrier's ID may be in capitals, and a name may hold a comma", async () => {
  const person = aPerson({ firstName: '"Ines, Jr"' });
  expect((await runCommand(["carrier", "add", "BCBS_MA", "--name", "Bay", "--id-length", "9"], server.environment)).code).toBe(0);
  expect((await loadRoster(server, "BCBS_MA", rosterOf([person]))).code).toBe(0);
  expect(await isCovered("BCBS_MA", person)).toBe(true);
});

test("next year's file, loaded too early, counts as dropping everyone", async () => {
  const people = crowd(3);
  const carrier = await addRosterCarrier(server, people);
  const { stderr } = await loadRoster(server, carrier, rosterOf(people.map((person) => ({ ...person, startsOn: dayIn(server, 20) }))));
  expect(stderr).toContain("drops 3 of the 3 members");
});

test("a long load shows progress, and the old roster answers until it ends", async () => {
  const kept = aPerson();
  const carrier = await addRosterCarrier(server, [kept]);
  const member = await server.signUp();
  let ended;
  loadRoster(server, carrier, rosterOf([...crowd(50_000), kept])).then((result) => (ended = result));
  let checks = 0;
  for (; !ended; checks++) expect((await member.post("/plan-check", { carrier, ...kept })).body.covered).toBe(true);
  expect(checks).toBeGreaterThan(10);
  expect(ended).toMatchObject({ code: 0, stderr: expect.stringMatching(/50,000 rows \(\d+%\)/) });
});

test("leading zeros are restored only when the carrier says how long its IDs are", async () => {
  const person = aPerson({ memberId: "000482113" });
  const saved = [{ ...person, memberId: "482113" }];
  expect(await isCovered(await addRosterCarrier(server, saved), person)).toBe(false);
  expect(await isCovered(await addRosterCarrier(server, saved, { idLength: 9 }), person)).toBe(true);
});

test("a newer load closes an older one, and a draft that lacks rows is never applied", async () => {
  const carrier = await addRosterCarrier(server);
  const open = async () => `/operator/rosters/${(await server.operator.post(`/operator/carriers/${carrier}/rosters`)).body.rosterId}`;
  const [older, newer] = [await open(), await open()];
  await server.operator.post(`${older}/members`, { members: [toLine(aPerson())] }).expect(409);
  await server.operator.post(`${newer}/members`, { members: [toLine(aPerson())] }).expect(200);
  await server.operator.post(`${newer}/apply`, { rows: 2 }).expect(400);
});

test("replaced and abandoned rosters are swept away, and the one in force is kept", async () => {
  server.advance(2 * DAY_MS);
  await sweepRosters(server.context);
  const before = await server.context.db.$count(rosterMembers);
  const people = crowd(2100);
  const carrier = await addRosterCarrier(server, people);
  await loadRoster(server, carrier, rosterOf(people.slice(100)));
  const { rosterId } = (await server.operator.post(`/operator/carriers/${carrier}/rosters`)).body;
  await server.operator.post(`/operator/rosters/${rosterId}/members`, { members: crowd(7).map(toLine) }).expect(200);
  await sweepRosters(server.context);
  expect(await server.context.db.$count(rosterMembers)).toBe(before + 2007);
  server.advance(2 * DAY_MS);
  await sweepRosters(server.context);
  expect(await server.context.db.$count(rosterMembers)).toBe(before + 2000);
});

test("a mistake in the command gets one clear line", async () => {
  const carrier = await addRosterCarrier(server);
  const failure = (text) => expect.objectContaining({ code: 1, stderr: expect.stringContaining(text) });
  expect(await loadRoster(server, "nobody", rosterOf(crowd(1)))).toEqual(failure('no carrier "nobody"'));
  expect(await loadRoster(server, "demo", rosterOf(crowd(1)))).toEqual(failure("doesn't answer from a roster"));
  expect(await loadRoster(server, carrier, rosterOf([]))).toEqual(failure("no members"));
  expect(await runCommand(["roster", "load", carrier, "absent.csv"], server.environment)).toEqual(failure("Can't read absent.csv"));
});
