import { items } from "../src/features/community/tables.js";
import { aCheckIn } from "./support/client.js";
import { runCommand } from "./support/command.js";
import { appointModerator, joinCommunity, newHandle, openSocket, reportFromMany } from "./support/community.js";
import { startTestServer } from "./support/server.js";

let server, moderator, author, reader, board, target;
beforeAll(async () => {
  server = await startTestServer();
  [moderator, reader] = await Promise.all([appointModerator(server), joinCommunity(server)]);
  board = `/boards/${(await reader.get("/boards")).body.boards[0].id}/posts`;
});
beforeEach(async () => {
  await server.context.db.delete(items);
  author = await joinCommunity(server);
  target = await newPost("Something divisive");
});
afterAll(() => server.stop());

const newPost = async (body) => ({ targetType: "post", targetId: (await author.post(board, { body }).expect(200)).body.id });
const postsFor = async (member) => (await member.get(board).expect(200)).body.posts;
const queue = async () => (await moderator.get("/moderation/queue").expect(200)).body.queue;
const review = (action, item = target) => moderator.post("/moderation/actions", { ...item, action }).expect(200);
const notices = async () => (await author.get("/me/community")).body.notices;
const report = (member, reason = "abuse") => member.post("/reports", { ...target, reason });

test("Acceptance check 8: three people's reports hide a post from everyone but moderators", async () => {
  const [first] = await reportFromMany(server, target, 2);
  await Promise.all([report(first).expect(200), report(first, "spam").expect(200), report(author).expect(400)]);
  expect(await postsFor(reader)).toHaveLength(1);

  await report(reader).expect(200);
  for (const member of [reader, author, first]) expect(await postsFor(member)).toEqual([]);
  await reader.get(`/posts/${target.targetId}`).expect(404);
  await reader.put(`/posts/${target.targetId}/heart`).expect(404);
  await reader.post(`/posts/${target.targetId}/replies`, { body: "Hello" }).expect(404);
  expect(await postsFor(moderator)).toMatchObject([{ hidden: true, body: "Something divisive" }]);
});

test("the author is told until they have seen it, and offered help if it was reported for harm", async () => {
  await reportFromMany(server, target);
  expect(await notices()).toEqual([{ id: target.targetId, targetType: "post", excerpt: "Something divisive", hiddenBy: "reports", harm: false }]);
  await reader.delete(`/me/notices/${target.targetId}`);
  expect(await notices()).toHaveLength(1);
  await author.delete(`/me/notices/${target.targetId}`).expect(200);
  expect(await notices()).toEqual([]);

  target = await newPost("A dark night");
  await report(reader, "harm");
  await reportFromMany(server, target, 2);
  await review("restore");
  expect(await notices()).toMatchObject([{ harm: true, hiddenBy: null }]);
});

test("a harm report that comes after the hiding still brings the offer of help, once", async () => {
  await reportFromMany(server, target);
  const room = await openSocket(server.url, author.token);
  await report(reader, "harm").expect(200);
  const [held, told] = [await notices(), await room.until("notice").finally(() => room.socket.close())];
  expect([...held, told]).toMatchObject([{ harm: true }, { harm: true }]);

  await author.delete(`/me/notices/${target.targetId}`).expect(200);
  await report(reader, "harm").expect(200);
  await reportFromMany(server, { ...target, reason: "harm" }, 1);
  expect(await notices()).toEqual([]);
});

test("a hidden reply leaves its post's count, and returns to it", async () => {
  const path = `/posts/${target.targetId}`;
  const reply = { targetType: "reply", targetId: (await author.post(`${path}/replies`, { body: "Rude" })).body.id };
  await reportFromMany(server, reply);
  await review("hide", reply);
  expect((await reader.get(path)).body).toMatchObject({ post: { replyCount: 0 }, replies: [] });
  await review("restore", reply);
  expect((await reader.get(path)).body).toMatchObject({ post: { replyCount: 1 }, replies: [{ body: "Rude" }] });
  await reader.post("/reports", { ...reply, targetType: "post", reason: "spam" }).expect(404);
});

test("the queue puts harm first, and names no account", async () => {
  const [reporter] = await reportFromMany(server, target, 2);
  await reportFromMany(server, { ...(await newPost("A dark night")), reason: "harm" }, 1);
  expect(await queue()).toMatchObject([
    { text: "A dark night", harm: true, reasons: ["harm"], author: { handle: author.handle, suspended: false } },
    { text: "Something divisive", harm: false, reasons: ["abuse", "abuse"], hidden: false },
  ]);
  expect(JSON.stringify(await queue())).not.toMatch(new RegExp(`@|${author.user.id}|${reporter.user.id}`));
});

test.each(["dismiss", "restore"])("after %s the post is back, and the same reports never count again", async (action) => {
  const reporters = await reportFromMany(server, target);
  await review(action);
  for (const reporter of reporters) expect((await report(reporter).expect(200)).body.status).toBe("dismissed");
  expect([await queue(), await notices()]).toEqual([[], []]);
  await reportFromMany(server, target, 2);
  expect(await postsFor(reader)).toHaveLength(1);
  await reportFromMany(server, target, 1);
  expect(await postsFor(reader)).toEqual([]);
});

test("what a moderator hid stays hidden until it is restored", async () => {
  await report(reader);
  await review("hide");
  await reportFromMany(server, target, 1);
  await review("dismiss");
  expect([await queue(), await postsFor(reader)]).toEqual([[], []]);
  expect(await notices()).toMatchObject([{ hiddenBy: "moderator" }]);
  await review("restore");
  expect(await postsFor(reader)).toHaveLength(1);
});

test("a suspended handle can't write or rename, keeps self-care, and can be reinstated", async () => {
  const suspension = `/moderation/suspensions/${author.handle}`;
  await moderator.put(suspension).expect(200);
  const tries = [
    () => author.post(board, { body: "Hello" }),
    () => author.post(`/posts/${target.targetId}/replies`, { body: "Hello" }),
    () => author.put("/me/pseudonym", { handle: newHandle(), acceptedTerms: true }),
  ];
  for (const attempt of tries)
    expect((await attempt().expect(403)).body.error).toEqual({ code: "suspended", message: expect.stringMatching(/suspended/) });
  const checkIn = aCheckIn();
  await author.put(`/checkins/${checkIn.id}`, checkIn).expect(200);
  await author.get("/content").expect(200);
  expect((await moderator.get("/moderation/suspensions")).body.suspensions).toMatchObject([{ handle: author.handle }]);

  await moderator.delete(suspension).expect(200);
  for (const attempt of tries) await attempt().expect(200);
});

test("a block or a suspension finds an item's author under a new name, and spares whoever took the old one", async () => {
  const renamed = newHandle();
  await author.put("/me/pseudonym", { handle: renamed, acceptedTerms: true }).expect(200);
  const [blocker] = await Promise.all([joinCommunity(server), joinCommunity(server, author.handle)]);
  const seen = `${author.handle}?item=${target.targetId}`;
  expect((await blocker.put(`/me/blocks/${seen}`).expect(200)).body.blocked).toEqual([renamed]);
  expect((await moderator.put(`/moderation/suspensions/${seen}`).expect(200)).body).toEqual({ handle: renamed, suspended: true });
});

test("deleting an item doesn't save its author from a block", async () => {
  const blocker = await joinCommunity(server);
  await author.delete(`/posts/${target.targetId}`).expect(200);
  expect((await blocker.put(`/me/blocks/${author.handle}?item=${target.targetId}`).expect(200)).body.blocked).toEqual([author.handle]);
});

test("each action is recorded", async () => {
  for (const action of ["hide", "restore", "dismiss"]) await review(action);
  for (const method of ["put", "delete"]) await moderator[method](`/moderation/suspensions/${author.handle}`).expect(200);
  const { actions } = (await moderator.get("/moderation/actions").expect(200)).body;
  expect(actions.slice(0, 5)).toMatchObject(
    ["reinstate", "suspend", "dismiss", "restore", "hide"].map((action) => ({ action, handle: author.handle, moderatorHandle: moderator.handle })),
  );
});

test("only moderators moderate, and only the operator makes them", async () => {
  for (const part of ["queue", "actions", "suspensions"]) await author.get(`/moderation/${part}`).expect(403);
  await author.post("/moderation/actions", { ...target, action: "hide" }).expect(403);
  await author.put(`/moderation/suspensions/${reader.handle}`).expect(403);
  await moderator.post("/operator/roles", { email: author.email, role: "moderator", granted: true }).expect(401);

  const role = (...words) => runCommand(["role", ...words], server.environment);
  expect(await role("grant", author.email.toUpperCase(), "moderator")).toMatchObject({ code: 0 });
  await author.get("/moderation/queue").expect(200);
  expect(await role("revoke", author.email, "moderator")).toMatchObject({ code: 0 });
  await author.get("/moderation/queue").expect(403);
  expect(await role("grant", "nobody@example.com", "moderator")).toMatchObject({ code: 1, stderr: expect.stringMatching(/No account/) });
  expect(await role("grant", author.email, "king")).toMatchObject({ code: 1, stderr: expect.stringMatching(/moderator/) });
});
