import { generateKeyPairSync } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@wellness/core";
import { entitlementOf, notify, report, startServerWithStores, tierOf } from "./support/stores/index.js";

let server, google, member;
beforeAll(async () => ({ google } = server = await startServerWithStores()));
afterAll(() => server.stop());
beforeEach(async () => {
  google.outage = null;
  member = await server.signUp();
});

const sell = (options) => google.sell({ accountToken: member.user.id, ...options });
const stateOf = async () => (await entitlementOf(member)).store;

test("a push is asked for again while Google's keys can't be fetched", async () => {
  await server.restart();
  const purchase = sell();
  for (google.outage of ["cut", { status: 500 }]) expect((await notify(purchase)).status).toBe(503);
  google.outage = null;
  expect((await notify(purchase)).status).toBe(200);
});

test("a purchase is acknowledged, across a failure and a restart if need be", async () => {
  const purchase = sell({ refusesAcknowledgement: true });
  expect((await report(member, purchase)).body.entitlement.tier).toBe("premium");
  expect(purchase.current().acknowledged).toBeUndefined();
  await server.restart();
  purchase.change({ refusesAcknowledgement: false });
  await server.pass(HOUR_MS);
  expect(purchase.current().acknowledged).toBe(true);
});

test("a purchase that no account has is left for Google to refund", async () => {
  const purchase = sell({ accountToken: undefined });
  expect((await notify(purchase)).status).toBe(200);
  expect(purchase.current().acknowledged).toBeUndefined();
});

test.each([
  ["account", () => ({ expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: member.user.id } })],
  ["token", (lapsed) => ({ expiredPurchaseToken: lapsed.id })],
])("resubscribing in the Play Store is found by the old %s, and acknowledged without the app", async (_, contextOf) => {
  const lapsed = sell();
  lapsed.refund();
  await report(member, lapsed);
  const purchase = google.sell({ resource: { outOfAppPurchaseContext: contextOf(lapsed) } });
  await notify(purchase, 4);
  expect([await tierOf(member), purchase.current().acknowledged]).toEqual(["premium", true]);
});

test("a pending purchase unlocks, and is acknowledged, only once it is paid", async () => {
  const purchase = sell({ pending: true });
  expect((await report(member, purchase)).body).toMatchObject({ status: "pending", entitlement: { tier: "free", store: { billedBy: [] } } });
  purchase.change({ pending: false });
  await server.pass(HOUR_MS);
  expect([await tierOf(member), purchase.current().acknowledged]).toEqual(["premium", true]);
});

test("a plan change that is pending, or abandoned, leaves the old plan running", async () => {
  const monthly = sell();
  await report(member, monthly);
  const yearly = monthly.changePlan("premium_yearly", { pending: true });
  await report(member, yearly);
  yearly.change({ resource: { subscriptionState: "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED" } });
  await notify(yearly, 20);
  expect(await stateOf()).toMatchObject({ active: true, productId: "premium_monthly" });
});

test("a replaced token unlocks no second account, even if it is heard of last", async () => {
  const monthly = google.sell();
  await report(member, monthly.changePlan("premium_yearly"));
  const other = await server.signUp();
  expect((await report(other, monthly)).body).toMatchObject({ status: "replaced", entitlement: { tier: "free" } });
});

test("a deferred plan change runs on the old plan until it renews", async () => {
  const expiryTime = new Date(server.now() + 9 * DAY_MS).toISOString();
  const lineItems = [
    { productId: "premium_yearly", autoRenewingPlan: {} },
    { productId: "premium_monthly", expiryTime, autoRenewingPlan: {}, deferredItemReplacement: { productId: "premium_yearly" } },
  ];
  await report(member, sell({ resource: { lineItems } }));
  expect(await stateOf()).toMatchObject({ active: true, productId: "premium_monthly", paidUntil: expiryTime, willRenew: true });
});

test("a pause starts when the paid time ends", async () => {
  const purchase = sell();
  purchase.change({ paused: true });
  expect((await report(member, purchase)).body.entitlement.tier).toBe("premium");
  await server.pass(31 * DAY_MS);
  expect(await stateOf()).toMatchObject({ active: false, status: "paused" });
});

test("a voided purchase ends premium", async () => {
  const purchase = sell();
  await report(member, purchase);
  purchase.refund();
  await google.push({ voidedPurchaseNotification: { purchaseToken: purchase.id, orderId: "GPA.1", productType: 1, refundType: 1 } });
  expect(await tierOf(member)).toBe("free");
});

test("a token that Google has forgotten counts as ended, and doesn't block a new purchase", async () => {
  const old = sell();
  await report(member, old);
  old.cancel();
  server.advance(50 * DAY_MS);
  await tierOf(member);
  server.advance(50 * DAY_MS);
  expect((await report(member, old)).body).toMatchObject({ status: "ended", entitlement: { tier: "free" } });
  expect((await report(member, sell())).body.entitlement.tier).toBe("premium");
});

test("a purchase during an outage gets a 503, and a withdrawn access token is replaced", async () => {
  const purchase = sell();
  google.outage = { status: 503 };
  expect((await report(member, purchase)).status).toBe(503);
  google.outage = null;
  await report(member, sell({ pending: true }));
  google.accessTokens.clear();
  expect([(await report(member, purchase)).status, (await report(member, purchase)).status]).toEqual([503, 200]);
});

test("a wrong package name is our fault, so the phone is told to try again", async () => {
  await report(member, sell({ pending: true }));
  google.outage = { status: 404, body: { error: { code: 404, errors: [{ reason: "applicationNotFound" }] } } };
  expect((await report(member, sell())).status).toBe(503);
});

test("a token for another product unlocks nothing", async () => {
  const lineItems = [{ productId: "newsletter", expiryTime: new Date(server.now() + DAY_MS).toISOString() }];
  expect((await report(member, sell({ resource: { lineItems } }))).status).toBe(400);
});

test.each([
  ["another sender", { email: "someone@example.com" }],
  ["an unverified sender", { email_verified: false }],
  ["another audience", { aud: "https://other.example" }],
  ["another issuer", { iss: "https://other.example" }],
  ["an expired token", { exp: 1 }],
  ["another key", { key: generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey }],
])("a push with %s is refused", async (_, claims) => {
  const deliver = await sell().notification();
  expect((await deliver(claims)).status).toBe(400);
  expect(await tierOf(member)).toBe("free");
});

test("a push with no token is refused", () => server.stranger.post("/billing/notifications/google", { message: { data: "e30=" } }).expect(400));

test("pushes about nothing of ours are accepted, so that they aren't sent again", async () => {
  const about = (purchaseToken) => ({ subscriptionNotification: { notificationType: 99, purchaseToken } });
  const contents = [{ testNotification: { version: "1.0" } }, about("unknown"), { ...about(sell().id), packageName: "example.other" }];
  for (const content of contents) expect((await google.push(content)).status).toBe(200);
  expect(await tierOf(member)).toBe("free");
});
