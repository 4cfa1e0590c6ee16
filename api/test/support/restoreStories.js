import { PASSWORD, aCheckIn, clientOf } from "./client.js";
import { wholeDatabase } from "./fullAccount.js";

export const save = (member, checkIn) => member.put(`/checkins/${checkIn.id}`, checkIn).expect(200);
const pull = async (member, cursor = "") => (await member.get(`/sync?cursor=${cursor}`).expect(200)).body;

const signIn = (server, { email }, password) => server.stranger.post("/auth/signin", { email, password });
export const expectSignedOut = async (device) => expect((await device.get("/me").expect(401)).body.error.code).toBe("unauthorized");
const replacePassword = (device, password, currentPassword) => device.put("/me/password", { password, currentPassword }).expect(200);

async function twoDevices(server) {
  const phone = await server.signUp();
  return { phone, tablet: await server.signUp({ email: phone.email }) };
}

async function signInByMail(server, { email }) {
  await server.stranger.post("/auth/link", { email }).expect(202);
  const [, code] = /Your code is (\d{6})/.exec(server.printed.at(-1));
  return clientOf(server, (await server.stranger.post("/auth/code", { email, code }).expect(200)).body.token);
}

// Each story sets the scene for a backup, and says what happens `since` and what members find `afterwards`.
export const STORIES = [
  async function writing(server) {
    const [member, early, late] = [await server.signUp(), aCheckIn(), aCheckIn()];
    await save(member, early);
    let cursor;
    return {
      async since() {
        await save(member, late);
        ({ cursor } = await pull(member));
      },
      async afterwards() {
        // Another device writes first, so the old cursor no longer lies in the future.
        for (const other of [aCheckIn(), aCheckIn()]) await save(member, other);
        const page = await pull(member, cursor);
        expect(page.reset).toBe(true);
        expect(page.changes.map(({ record }) => record.id)).toContain(early.id);
        expect(page.changes.map(({ record }) => record.id)).not.toContain(late.id);
        await signIn(server, member, PASSWORD).expect(200);
      },
    };
  },
  async function deleting(server) {
    const member = await server.signUp();
    await save(member, aCheckIn());
    return {
      since: () => member.post("/me/delete", { confirm: "DELETE" }).expect(200),
      async afterwards() {
        expect((await member.get("/me").expect(401)).body.error.code).toBe("account_deleted");
        expect(JSON.stringify((await wholeDatabase(server.context.db)).records)).not.toContain(member.user.id);
      },
    };
  },
  async function signingOut(server) {
    const { phone, tablet } = await twoDevices(server);
    return {
      since: () => phone.post("/auth/signout").expect(200),
      async afterwards() {
        await expectSignedOut(phone);
        await tablet.get("/me").expect(200);
        await signIn(server, phone, PASSWORD).expect(200);
      },
    };
  },
  async function signingOutEverywhere(server) {
    const { phone, tablet } = await twoDevices(server);
    return {
      // From a session that the backup never saw.
      since: async () => (await signInByMail(server, phone)).post("/auth/signout-everywhere").expect(200),
      afterwards: () => Promise.all([phone, tablet].map(expectSignedOut)),
    };
  },
  async function changingThePassword(server) {
    const { phone, tablet } = await twoDevices(server);
    return {
      since: () => replacePassword(tablet, "a second password", PASSWORD),
      async afterwards() {
        await expectSignedOut(phone);
        await signIn(server, phone, PASSWORD).expect(401);
        await tablet.get("/me").expect(200);
        // The next password still counts as a replacement, in case it was a thief who made the change.
        await replacePassword(await signInByMail(server, phone), "a third password");
        await expectSignedOut(tablet);
        await signIn(server, phone, "a third password").expect(200);
      },
    };
  },
  async function resettingThePassword(server) {
    const phone = await server.signUp();
    return {
      since: async () => replacePassword(await signInByMail(server, phone), "a second password"),
      async afterwards() {
        await expectSignedOut(phone);
        await signIn(server, phone, PASSWORD).expect(401);
      },
    };
  },
];
