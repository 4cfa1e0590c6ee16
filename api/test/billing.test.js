import { DAY_MS, HOUR_MS, MINUTE_MS } from "@wellness/core";
import { subscriptions } from "../src/features/billing/tables.js";
import { entitlementOf, notify, report, startServerWithStores, tierOf } from "./support/stores/index.js";

let server, member;
beforeAll(async () => (server = await startServerWithStores()));
afterAll(() => server.stop());
beforeEach(async () => {
  server.apple.outage = server.google.outage = null;
  await server.context.db.delete(subscriptions);
  member = await server.signUp();
});

describe.each(["apple", "google"])("a subscription from %s", (store) => {
  const sell = (options) => server[store].sell({ accountToken: member.user.id, ...options });
  const stateOf = async () => (await entitlementOf(member)).store;

  async function subscribe(options) {
    const purchase = sell(options);
    expect((await report(member, purchase)).body.entitlement).toMatchObject({ tier: "premium", source: "store" });
    return purchase;
  }

  test("unlocks when the phone reports it, and shows the store's own billing date", async () => {
    const purchase = await subscribe({ productId: "premium_yearly" });
    const paidUntil = new Date(purchase.current().periodEnd).toISOString();
    expect(await stateOf()).toMatchObject({ store, productId: "premium_yearly", status: "active", willRenew: true, paidUntil, billedBy: [store] });
  });

  test("unlocks from the notification alone", async () => {
    expect((await notify(sell())).status).toBe(200);
    expect(await tierOf(member)).toBe("premium");
  });

  test("renews without a gap, though no notification comes", async () => {
    const purchase = await subscribe();
    server.advance(30 * DAY_MS + MINUTE_MS);
    expect(await tierOf(member)).toBe("premium");
    await server.pass(0);
    expect(Date.parse((await stateOf()).paidUntil)).toBe(purchase.current().periodEnd);
    expect(purchase.current().period).toBe(1);
  });

  test("keeps its paid time when cancelled, and no more", async () => {
    const purchase = await subscribe();
    purchase.cancel();
    await notify(purchase);
    server.advance(30 * DAY_MS - MINUTE_MS);
    expect(await stateOf()).toMatchObject({ active: true, willRenew: false, billedBy: [] });
    server.advance(2 * MINUTE_MS);
    expect(await entitlementOf(member)).toMatchObject({ tier: "free", source: "none", expiresAt: null });
  });

  test("goes through grace and hold, and comes back when the card works", async () => {
    const purchase = await subscribe({ graceDays: 6 });
    purchase.declineCard();
    await server.pass(31 * DAY_MS);
    expect(await stateOf()).toMatchObject({ active: true, status: "grace" });
    await server.pass(5 * DAY_MS + MINUTE_MS);
    expect(await stateOf()).toMatchObject({ active: false, status: "onHold" });
    purchase.mendCard();
    await server.pass(DAY_MS);
    expect(await stateOf()).toMatchObject({ active: true, status: "active" });
  });

  test("ends at a refund, and neither a saved proof nor a late notification brings it back", async () => {
    const purchase = await subscribe();
    const [savedProof, deliverLate] = [await purchase.proof(), await purchase.notification()];
    purchase.refund();
    await notify(purchase);
    expect(await tierOf(member)).toBe("free");
    await member.post("/billing/purchases", { store, proof: savedProof }).expect(200);
    await deliverLate();
    expect(await tierOf(member)).toBe("free");
  });

  test("ends within a day of a refund that is never notified", async () => {
    (await subscribe({ productId: "premium_yearly" })).refund();
    await server.pass(DAY_MS);
    expect(await tierOf(member)).toBe("free");
  });

  test("is not brought back by a slow answer from before the refund", async () => {
    const purchase = await subscribe();
    purchase.beforeReply = async () => {
      purchase.beforeReply = null;
      server.advance(1000);
      purchase.refund();
      await notify(purchase);
    };
    await notify(purchase);
    expect(await tierOf(member)).toBe("free");
  });

  test("is stored once when its notification comes many times at once", async () => {
    const deliver = await sell().notification();
    expect((await Promise.all([deliver(), deliver(), deliver()])).map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await stateOf()).toMatchObject({ active: true, billedBy: [store] });
  });

  test("changing plan leaves one subscription", async () => {
    const monthly = await subscribe();
    await report(member, monthly.changePlan("premium_yearly"));
    await report(member, monthly);
    expect(await stateOf()).toMatchObject({ active: true, productId: "premium_yearly", billedBy: [store] });
  });

  test.each([
    ["is cut off", "cut"],
    ["refuses our credentials", { status: 401, body: "Unauthenticated" }],
    ["limits us", { status: 429, body: {} }],
    ["sends a proxy's page", { status: 200, body: "<html>" }],
    ["sends something new", { status: 200, body: { surprise: true } }],
  ])("outlasts weeks in which the store %s", async (_, outage) => {
    const purchase = await subscribe();
    server[store].outage = outage;
    expect((await report(member, purchase)).body.error.code).toBe("store_unreachable");
    await server.pass(32 * DAY_MS);
    await server.pass(20 * DAY_MS);
    expect(await tierOf(member)).toBe("premium");
    purchase.refund();
    server[store].outage = null;
    await server.pass(HOUR_MS);
    expect(await tierOf(member)).toBe("free");
  });

  test("isn't ended when the store stops recognising it, but leeway stops 60 days after the paid time", async () => {
    server[store].purchases.delete((await subscribe()).id);
    await server.pass(89 * DAY_MS);
    expect(await tierOf(member)).toBe("premium");
    await server.pass(2 * DAY_MS);
    expect(await tierOf(member)).toBe("free");
  });

  test("goes to the account that bought it, whoever reports it first", async () => {
    const other = await server.signUp();
    const { status, body } = await report(other, sell());
    expect([status, body.error.code]).toEqual([409, "owned_by_another_account"]);
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`${member.email}|${member.user.id}`));
    expect([await tierOf(member), await tierOf(other)]).toEqual(["premium", "free"]);
  });

  test("that names no account goes to just one of those who claim it at once", async () => {
    const claimants = [member, await server.signUp(), await server.signUp()];
    const purchase = sell({ accountToken: undefined });
    await notify(purchase);
    const responses = await Promise.all(claimants.map((claimant) => report(claimant, purchase)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect((await Promise.all(claimants.map(tierOf))).sort()).toEqual(["free", "free", "premium"]);
  });

  test("can be restored to a new account after the old one is deleted", async () => {
    const purchase = await subscribe();
    await member.post("/me/delete", { confirm: "DELETE" }).expect(200);
    expect((await notify(purchase)).status).toBe(200);
    const reborn = await server.signUp();
    expect((await report(reborn, purchase)).body.entitlement.tier).toBe("premium");
  });

  test("counts when an app reviewer buys it in the sandbox, and is marked", async () => {
    await subscribe({ sandbox: true });
    expect(await stateOf()).toMatchObject({ active: true, sandbox: true });
  });

  test.each(["", "nonsense", "..", "a/../b", "a.b.c", "\u0000"])("can't be had with the proof %j", async (proof) => {
    expect((await member.post("/billing/purchases", { store, proof }).expect(400)).body.error.code).toBe("invalid_proof");
    expect(await tierOf(member)).toBe("free");
  });

  test("never has its id logged", async () => {
    const purchase = await subscribe();
    server[store].outage = "cut";
    await server.pass(DAY_MS);
    expect(server.logs.at(-1)).toContain("store unreachable");
    expect(server.logs.join()).not.toContain(purchase.id);
  });
});

test("someone who pays both stores is told so, and keeps premium when one ends", async () => {
  const [apple, google] = [server.apple.sell({ productId: "premium_yearly" }), server.google.sell()];
  await report(member, apple);
  expect((await report(member, google)).body.entitlement.store.billedBy).toEqual(["apple", "google"]);
  apple.refund();
  await notify(apple);
  expect((await entitlementOf(member)).store).toMatchObject({ active: true, store: "google", billedBy: ["google"] });
});

test("one run of the job rechecks more subscriptions than fit in a batch", async () => {
  const purchases = Array.from({ length: 25 }, () => server.google.sell());
  for (const purchase of purchases) await report(member, purchase);
  for (const purchase of purchases) purchase.refund();
  await server.pass(DAY_MS);
  expect(await tierOf(member)).toBe("free");
});
