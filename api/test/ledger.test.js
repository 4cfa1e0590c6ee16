import { appendFileSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { DAY_MS } from "@wellness/core";
import { revocations } from "../src/features/accounts/tables.js";
import { findUserByEmail } from "../src/features/accounts/users.js";
import { hashAccountId } from "../src/features/deletion/erase.js";
import { openLedger } from "../src/features/deletion/ledgerFile.js";
import { hashToken } from "../src/secrets.js";
import { PASSWORD, clientOf } from "./support/client.js";
import { startTestServer } from "./support/server.js";

let server, path;
beforeEach(async () => {
  server = await startTestServer();
  path = join(server.environment.DATA_DIR, "deletions.ledger");
});
afterEach(() => server.stop());

const ledgerText = () => readFileSync(path, "utf8");
const kindsInFile = () => ledgerText().match(/^(session|password)/gm) ?? [];
const kindsInDatabase = async () => (await server.context.db.select().from(revocations)).map(({ kind }) => kind);
const changePassword = (member, password) => member.put("/me/password", { password, currentPassword: PASSWORD });

test("a sign-out and a new password are in the file before their replies, and name nobody", async () => {
  const member = await server.signUp();
  const { passwordHash } = await findUserByEmail(server.context.db, member.email);
  await changePassword(member, "a second password").expect(200);
  expect(kindsInFile()).toEqual(["password"]);
  await member.post("/auth/signout").expect(200);
  expect(kindsInFile()).toEqual(["password", "session"]);
  const [salt, digest] = passwordHash.split("$").slice(-2);
  for (const trace of [member.email, member.user.id, hashAccountId(member.user.id), member.token, salt, digest]) {
    expect(ledgerText()).not.toContain(trace);
  }
});

test("an ended session is dropped once no backup could hold it alive, and the rest stays", async () => {
  const [member, leaver] = [await server.signUp(), await server.signUp()];
  await changePassword(member, "a second password").expect(200);
  await member.post("/auth/signout").expect(200);
  await leaver.post("/me/delete", { confirm: "DELETE" }).expect(200);

  for (const [days, kinds] of [
    [90, ["password", "session"]],
    [2, ["password"]],
    [3650, ["password"]],
  ]) {
    await server.restart(() => server.advance(days * DAY_MS));
    expect([kindsInFile(), (await kindsInDatabase()).sort()]).toEqual([kinds, kinds]);
  }
  expect(ledgerText()).toContain(hashAccountId(leaver.user.id));
  expect(statSync(path).mode & 0o077).toBe(0);
});

test("entries kept while the file is being shortened are not lost", async () => {
  const ledger = await openLedger(join(server.environment.DATA_DIR, "another"));
  const session = (name, keptUntil) => ({ kind: "session", hash: hashToken(name), keptUntil });
  await ledger.keep({ revocations: [session("expired", "2020-01-01")] });
  const fresh = Array.from({ length: 20 }, (_, number) => session(`fresh ${number}`, "2020-01-02"));
  await Promise.all([ledger.dropExpired("2020-01-02"), ...fresh.map((entry) => ledger.keep({ revocations: [entry] }))]);
  expect((await ledger.read()).revocations).toEqual(fresh);
});

test("a line of 0.1.0 is still obeyed, and one that a crash cut short harms no other", async () => {
  const [deleted, signedOut, stays] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const lines = [
    `${hashAccountId(deleted.user.id)} ${hashToken("an-old-token")}`,
    `session ${hashToken(stays.token)} 2999-0`,
    `session ${hashToken(signedOut.token)} 2999-01-01`,
    "password 12ab",
  ];
  await server.restart(() => appendFileSync(path, `\n${lines.join("\n")}`));
  const outcome = async (client) => (await client.get("/me")).body.error?.code ?? "signed in";
  const outcomes = await Promise.all([deleted, clientOf(server, "an-old-token"), signedOut, stays].map(outcome));
  expect(outcomes).toEqual(["account_deleted", "account_deleted", "unauthorized", "signed in"]);
});

test("of several changes at once, each revokes the password that it replaced", async () => {
  const member = await server.signUp();
  const replies = await Promise.all(["one", "two", "three"].map((word) => changePassword(member, `a new password, ${word}`)));
  expect(await kindsInDatabase()).toEqual(replies.filter(({ ok }) => ok).map(() => "password"));
});
