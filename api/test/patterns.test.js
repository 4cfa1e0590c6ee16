import { DAY_MS, findPatterns } from "@wellness/core";
import { aCheckIn } from "./support/client.js";
import { startTestServer } from "./support/server.js";

let server, member;
beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => (member = await server.signUp()));
afterAll(() => server.stop());

const entry = (daysAgo, mood, tags = []) => aCheckIn({ mood, tags, createdAt: new Date(server.now() - daysAgo * DAY_MS).toISOString() });
const patternsOf = async (client) => (await client.get("/patterns").expect(200)).body.patterns;

async function upload(checkIns) {
  for (let start = 0; start < checkIns.length; start += 500) {
    await member.post("/sync", { changes: checkIns.slice(start, start + 500).map((record) => ({ type: "checkIn", record })) }).expect(200);
  }
}

test("patterns follow the member's own check-ins, and forget deleted ones", async () => {
  const week = [2, 4, 1, 4, 2, 4, 4].map((mood, daysAgo) => entry(daysAgo, mood, mood < 3 ? ["Work"] : []));
  await upload(week.slice(1));
  expect(await patternsOf(member)).toEqual([]);

  await upload(week);
  expect(await patternsOf(member)).toMatchObject([
    { userId: member.user.id, kind: "tag", text: "Mood lower on days tagged Work", evidence: "early", computedAt: expect.any(String) },
  ]);
  expect(await patternsOf(await server.signUp())).toEqual([]);
  await server.stranger.get("/patterns").expect(401);

  const later = new Date(server.now() + 1000).toISOString();
  await upload([entry(9, 4), { ...week[0], updatedAt: later, deletedAt: later }]);
  expect(await patternsOf(member)).toEqual([]);
});

test("a diary of many years gives what the phone finds in the whole of it", async () => {
  const checkIns = Array.from({ length: 1200 }, (_, index) =>
    index % 5 === 0 ? entry(2 * index, 1 + (index % 2), ["Work"]) : entry(2 * index, 3 + (index % 3)),
  );
  await upload(checkIns);
  const served = await patternsOf(member);
  expect(served[0]).toMatchObject({ subject: "Work", evidence: "solid", these: { days: 73 }, others: { days: 292 } });
  expect(served).toMatchObject(findPatterns({ checkIns, today: checkIns[0].createdAt.slice(0, 10) }));
});
