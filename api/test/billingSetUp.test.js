import { generateKeyPairSync, randomUUID } from "node:crypto";
import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { DAY_MS } from "@wellness/core";
import { openStores, storeSettings } from "../src/features/billing/stores.js";
import { readSettings } from "../src/settings.js";
import { scratchFolder } from "./support/database.js";
import { startTestServer } from "./support/server.js";
import { entitlementOf, tierOf } from "./support/stores/index.js";

test("a live server with no store settings starts, offers no store, and counts no proof", async () => {
  const server = await startTestServer({ demo: false });
  try {
    const member = await server.signUp();
    expect((await member.get("/billing").expect(200)).body.stores).toEqual([]);
    for (const store of ["local", "apple", "google"]) {
      const { body } = await member.post("/billing/purchases", { store, proof: `premium_yearly:${randomUUID()}` }).expect(403);
      expect(body.error.code).toBe("subscriptions_unavailable");
    }
    await member.patch("/me", { entitlement: { tier: "premium" }, tier: "premium" });
    expect(await tierOf(member)).toBe("free");
  } finally {
    await server.stop();
  }
});

describe("under --demo", () => {
  let server;
  beforeAll(async () => (server = await startTestServer()));
  afterAll(() => server.stop());

  const buy = (member, proof) => member.post("/billing/purchases", { store: "local", proof });

  test("a local receipt counts once, for one account and one period", async () => {
    const [member, other, receipt] = [await server.signUp(), await server.signUp(), `premium_monthly:${randomUUID()}`];
    const { expiresAt } = (await buy(member, receipt).expect(200)).body.entitlement;
    await buy(other, receipt).expect(409);
    server.advance(29 * DAY_MS);
    expect((await buy(member, receipt)).body.entitlement).toMatchObject({ tier: "premium", source: "store", expiresAt });
    server.advance(DAY_MS);
    expect((await buy(member, receipt)).body).toMatchObject({ status: "ended", entitlement: { tier: "free" } });
  });

  test("any other local proof buys a month", async () => {
    const member = await server.signUp();
    await buy(member, "please").expect(200);
    expect((await entitlementOf(member)).store).toMatchObject({ active: true, productId: "premium_monthly", sandbox: true });
  });

  test("reports need a session and a known store, and are limited", async () => {
    const member = await server.signUp();
    await buy(server.stranger, "please").expect(401);
    await member.post("/billing/purchases", { store: "constructor", proof: "x" }).expect(400);
    for (let count = 0; count < 120; count++) await member.post("/billing/purchases", { store: "apple", proof: "x" }).expect(403);
    await buy(member, "please").expect(429);
  });
});

describe("store settings", () => {
  const folder = scratchFolder();
  afterAll(() => rmSync(folder, { recursive: true }));

  const pemOf = (...kind) => generateKeyPairSync(...kind).privateKey.export({ type: "pkcs8", format: "pem" });
  const open = (environment) => openStores({ settings: readSettings(environment, storeSettings), now: Date.now });

  function openAppStore(keyText) {
    const APP_STORE_KEY_FILE = join(folder, randomUUID());
    if (keyText) writeFileSync(APP_STORE_KEY_FILE, keyText);
    return open({ APP_STORE_BUNDLE_ID: "a", APP_STORE_ISSUER_ID: "b", APP_STORE_KEY_ID: "c", APP_STORE_KEY_FILE });
  }

  test("half a group stops the start, naming what is missing", () =>
    expect(open({ GOOGLE_PLAY_PACKAGE: "a" })).rejects.toThrow("Missing setting: GOOGLE_PLAY_KEY_FILE, GOOGLE_PLAY_PUSH_ACCOUNT."));

  test("a key file that is absent, or is another kind of key, is named", async () => {
    await expect(openAppStore(null)).rejects.toThrow("APP_STORE_KEY_FILE: can't read the file (ENOENT)");
    await expect(openAppStore(pemOf("ed25519"))).rejects.toThrow("APP_STORE_KEY_FILE: the file is not an In-App Purchase key");
  });

  test("one store can be set up alone, from a key that a Windows editor saved", async () => {
    const stores = await openAppStore(`\ufeff${pemOf("ec", { namedCurve: "P-256" }).replaceAll("\n", "\r\n")}`);
    expect(Object.keys(stores)).toEqual(["apple"]);
  });
});
