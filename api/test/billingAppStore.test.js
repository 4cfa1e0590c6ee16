import { DAY_MS, HOUR_MS } from "@wellness/core";
import { makeChain } from "./support/stores/certificates.js";
import { entitlementOf, notify, report, startServerWithStores, tierOf } from "./support/stores/index.js";

let server, apple, member, purchase;
beforeAll(async () => ({ apple } = server = await startServerWithStores()));
afterAll(() => server.stop());
beforeEach(async () => {
  apple.outage = null;
  member = await server.signUp();
  purchase = apple.sell({ accountToken: member.user.id });
});

const send = (proof) => member.post("/billing/purchases", { store: "apple", proof });
const sendNotification = (signedPayload) => server.stranger.post("/billing/notifications/apple", { signedPayload });
const signedUnderRoot = async (overrides, fields) =>
  (await makeChain({ root: apple.chain.root, ...overrides })).sign({ ...purchase.transaction(), ...fields });
const signedWith = (fields, header) => apple.chain.sign({ ...purchase.transaction(), ...fields }, header);
const withPart = (jws, index, value) =>
  jws
    .split(".")
    .with(index, Buffer.from(JSON.stringify(value)).toString("base64url"))
    .join(".");

async function withTrustedTail(length) {
  const own = await makeChain();
  return own.sign(purchase.transaction(), { x5c: [...own.x5c.slice(0, 3 - length), ...apple.chain.x5c.slice(3 - length)] });
}

test.each([
  ["another root", "unknown_root", () => withTrustedTail(0)],
  ["the right root on another chain", "broken_chain", () => withTrustedTail(1)],
  ["the right intermediate on another leaf", "broken_chain", () => withTrustedTail(2)],
  ["the right chain and another key", "unreadable", () => withTrustedTail(3)],
  ["two certificates", "chain_length", () => signedWith({}, { x5c: apple.chain.x5c.slice(0, 2) })],
  ["a leaf without Apple's mark", "not_an_app_store_certificate", () => signedUnderRoot({ leaf: { mark: "1.2.3.4" } })],
  ["an intermediate without Apple's mark", "not_an_app_store_certificate", () => signedUnderRoot({ intermediate: { mark: null } })],
  ["an intermediate that is no authority", "broken_chain", () => signedUnderRoot({ intermediate: { ca: false } })],
  ["a leaf that had expired", "certificate_dates", () => signedUnderRoot({ leaf: { notAfter: new Date(server.now() - HOUR_MS) } })],
  ["no signing date", "certificate_dates", () => signedWith({ signedDate: undefined })],
  ["an altered payload", "unreadable", async () => withPart(await purchase.proof(), 1, { ...purchase.transaction(), expiresDate: 4e12 })],
  ["no algorithm", "unreadable", async () => withPart(await purchase.proof(), 0, { alg: "none", x5c: apple.chain.x5c })],
  ["another app", "another_app", () => signedWith({ bundleId: "example.other" })],
  ["another product", "unknown_product", () => signedWith({ productId: "coins" })],
  ["another kind of purchase", "unknown_product", () => signedWith({ type: "Consumable" })],
  ["Xcode's environment", "unreadable", () => signedWith({ environment: "Xcode" })],
])("a transaction with %s is refused", async (_, reason, makeProof) => {
  await send(await makeProof()).expect(400);
  expect(JSON.parse(server.logs.at(-1))).toMatchObject({ reason });
  expect(await tierOf(member)).toBe("free");
});

test("a transaction outlives the certificate that signed it, and may carry new fields", async () => {
  const leaf = { notAfter: new Date(server.now() - DAY_MS) };
  await send(await signedUnderRoot({ leaf }, { signedDate: server.now() - 2 * DAY_MS, billingPlanType: "MONTHLY" })).expect(200);
  expect(await tierOf(member)).toBe("premium");
});

describe("while Apple can't confirm a new purchase", () => {
  test.each([
    ["is down", { status: 500, body: { errorCode: 5000001 } }],
    ["doesn't list it yet", { status: 404, body: { errorCode: 4040010 } }],
  ])("because it %s, a fresh transaction unlocks until it can", async (_, outage) => {
    apple.outage = outage;
    expect((await report(member, purchase)).body.entitlement.tier).toBe("premium");
    purchase.refund();
    apple.outage = null;
    await server.pass(HOUR_MS);
    expect(await tierOf(member)).toBe("free");
  });

  test("an old or revoked transaction unlocks nothing", async () => {
    apple.outage = "cut";
    await send(await signedWith({ signedDate: server.now() - 2 * DAY_MS })).expect(503);
    await send(await signedWith({ revocationDate: server.now() })).expect(503);
    expect(await tierOf(member)).toBe("free");
  });
});

test("a saved transaction doesn't undo a known refund during an outage, and Apple is asked to notify again", async () => {
  const saved = await purchase.proof();
  purchase.refund();
  await notify(purchase, "REFUND");
  apple.outage = "cut";
  await send(saved).expect(503);
  expect((await notify(purchase)).status).toBe(503);
  expect(await tierOf(member)).toBe("free");
});

test("a refund of an earlier period leaves the current one alone", async () => {
  const signedTransactionInfo = await signedWith({ revocationDate: server.now() });
  await report(member, purchase);
  await server.pass(40 * DAY_MS);
  await sendNotification(await apple.signNotification("REFUND", { data: { signedTransactionInfo } })).expect(200);
  expect(await tierOf(member)).toBe("premium");
});

test("a reversed refund brings premium back", async () => {
  purchase.refund();
  await notify(purchase, "REFUND");
  purchase.change({ refundedAt: null });
  await notify(purchase, "REFUND_REVERSED");
  expect(await tierOf(member)).toBe("premium");
});

test("notifications about no subscription are accepted, and forged ones are not", async () => {
  await sendNotification(await apple.signNotification("TEST", { data: { environment: "Sandbox" } })).expect(200);
  await sendNotification(await apple.signNotification("RENEWAL_EXTENSION", { summary: {} })).expect(200);
  const forger = await makeChain();
  await sendNotification(await forger.sign({ signedDate: server.now(), data: { signedTransactionInfo: await purchase.proof() } })).expect(400);
  await sendNotification(await apple.signNotification("SUBSCRIBED", { data: { signedTransactionInfo: await withTrustedTail(0) } })).expect(400);
  expect(await tierOf(member)).toBe("free");
});

test("whoever pays again for a lapsed subscription gets it, though Apple keeps its id", async () => {
  await report(member, purchase);
  purchase.cancel();
  await server.pass(31 * DAY_MS);
  const other = await server.signUp();
  expect((await report(other, purchase)).body).toMatchObject({ status: "ended", entitlement: { store: null } });
  purchase.buyAgain({ accountToken: other.user.id });
  await report(other, purchase);
  expect([await tierOf(member), await tierOf(other)]).toEqual(["free", "premium"]);
});

test("a subscription ends with its App Store account", async () => {
  await report(member, purchase);
  apple.outage = { status: 404, body: { errorCode: 4040001 } };
  await notify(purchase);
  expect(await tierOf(member)).toBe("free");
});

test("a family member's copy is theirs, though it names the buyer", async () => {
  const relative = await server.signUp();
  await report(relative, apple.sell({ accountToken: member.user.id, familyShared: true }));
  expect([await tierOf(member), await tierOf(relative)]).toEqual(["free", "premium"]);
});

test("a subscription that Apple lists under a newer id is followed there", async () => {
  await report(member, purchase);
  apple.purchases.set(purchase.id, apple.sell({ productId: "premium_yearly" }));
  await server.pass(DAY_MS);
  expect((await entitlementOf(member)).store).toMatchObject({ active: true, productId: "premium_yearly", billedBy: ["apple"] });
});
