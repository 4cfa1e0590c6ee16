import { expect, test } from "./support/fixtures.js";
import { button, checkIn, closeSheet, enterPassword, heading, openTab, shown, signIn, storedRecords } from "./support/steps.js";

const WAITING = "Saved here, waiting to sync";

async function save(page, note) {
  await checkIn(page, { mood: 3, note });
  await closeSheet(page);
}

const notesOnServer = (member) => expect.poll(async () => (await storedRecords(member, "checkIn")).map(({ note }) => note).sort());

const idsOnDevice = (page) =>
  page.evaluate(async () => {
    const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const values = await settled((await settled(indexedDB.open("wellness"))).transaction("values").objectStore("values").getAll());
    return values.flatMap((text) => JSON.parse(text).value).flatMap((entry) => entry?.record?.id ?? []);
  });

test("Acceptance check 6: a check-in made offline reaches the server with the same id", async ({ page, context, member }) => {
  await signIn(page, member);
  await expect(heading(page, "Check in to get started")).toBeVisible();
  await context.setOffline(true);
  await save(page, "on the plane");
  await expect(shown(page, WAITING)).toBeVisible();
  await expect(shown(page, "You're offline")).toBeVisible();
  const ids = await idsOnDevice(page);
  expect(await storedRecords(member, "checkIn")).toEqual([]);

  await context.setOffline(false);
  await expect(shown(page, WAITING)).toHaveCount(0);
  expect((await storedRecords(member, "checkIn")).map(({ id }) => id)).toEqual(ids);
});

test("a second browser shows the check-in, after the server is killed and started again", async ({ page, server, member, newDevice }) => {
  await signIn(page, member);
  await save(page, "from the first browser");
  await expect(shown(page, WAITING)).toHaveCount(0);
  await server.restart("SIGKILL");
  const second = await newDevice();
  await signIn(second, member);
  await expect(shown(second, "from the first browser")).toBeVisible();

  await save(second, "from the second");
  await notesOnServer(member).toHaveLength(2);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(shown(page, "from the second")).toBeVisible();
});

test("saved offline, killed, and started online, it is uploaded once", async ({ page, context, member }) => {
  await signIn(page, member);
  await context.setOffline(true);
  await save(page, "once");
  await page.close();
  await context.setOffline(false);
  await (await context.newPage()).goto("/");
  await notesOnServer(member).toEqual(["once"]);
});

test("the web app opens with no connection, with its diary and its crisis lines", async ({ page, server, member }) => {
  await signIn(page, member);
  await save(page, "written earlier");
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await server.restart("SIGTERM", async () => {
    await page.reload();
    await expect(shown(page, "written earlier")).toBeVisible();
    await button(page, "Get help").click();
    await expect(button(page, /^Call 988/)).toBeVisible();
  });
});

test("a 401 returns to sign-in and keeps the queue", async ({ page, context, server, member }) => {
  await signIn(page, member);
  await context.setOffline(true);
  for (const note of ["a", "b", "c"]) await save(page, note);
  const ids = await idsOnDevice(page);
  await member.post("/auth/signout-everywhere").expect(200);
  await context.setOffline(false);
  await expect(shown(page, /Please sign in again/)).toBeVisible();
  await enterPassword(page, member.email);
  const again = await server.signUp({ email: member.email });
  await expect.poll(async () => (await storedRecords(again, "checkIn")).map(({ id }) => id).sort()).toEqual(ids.sort());
});

test("signing out warns of unsent records and clears the device, and the next person gets nothing of them", async ({ page, server, member }) => {
  await signIn(page, member);
  await page.route("**/sync", (route) => route.abort());
  await save(page, "private to the first");
  await openTab(page, "Profile");
  await button(page, "Sign out").click();
  await expect(shown(page, /1 record hasn't reached your account yet/)).toBeVisible();
  await button(page, "Sign out and lose them").click();
  await expect(button(page, "Sign in")).toBeVisible();
  expect(await idsOnDevice(page)).toEqual([]);

  await page.unrouteAll();
  const next = await server.signUp();
  await enterPassword(page, next.email);
  await save(page, "the second's own");
  await notesOnServer(next).toEqual(["the second's own"]);
  await expect(page.getByText("private to the first")).toHaveCount(0);
});

test("two tabs don't overwrite each other, and signing out of one signs out both", async ({ page, context, member }) => {
  await signIn(page, member);
  const other = await context.newPage();
  await other.goto("/");
  await expect(other.getByRole("tab", { name: "Home" })).toBeVisible();
  await context.setOffline(true);
  await Promise.all([save(page, "first tab"), save(other, "second tab")]);
  for (const tab of [page, other]) for (const note of ["first tab", "second tab"]) await expect(shown(tab, note)).toBeVisible();
  await context.setOffline(false);
  await notesOnServer(member).toEqual(["first tab", "second tab"]);

  await openTab(page, "Profile");
  await button(page, "Sign out").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out", exact: true }).click();
  await expect(button(other, "Sign in")).toBeVisible();
});
