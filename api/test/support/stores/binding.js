const PRICES = { premium_yearly: "59,99 €", premium_monthly: "9,99 €" };

/**
 * A native binding, as docs/premium.md describes it, that buys from a store's stand-in.
 * `sheet()` is what happens in the store's sheet, and `held` is what the phone's store account has bought.
 */
export function createFakeBinding(server, store) {
  const present = async (purchase) => ({ id: store === "apple" ? purchase.transaction().transactionId : purchase.id, proof: await purchase.proof() });

  async function take(id) {
    const ids = (await Promise.all(binding.held.map(present))).map((purchase) => purchase.id);
    return binding.held.splice(ids.indexOf(id), 1)[0];
  }

  const binding = {
    store,
    held: [],
    sheet: () => "purchased",
    getProducts: async (productIds) => productIds.map((productId) => ({ productId, price: PRICES[productId] })),
    getPurchases: () => Promise.all(binding.held.map(present)),
    async purchase({ productId, accountToken, replaces }) {
      const outcome = await binding.sheet();
      if (outcome === "cancelled") return { outcome };
      const pending = outcome === "pending";
      const bought = replaces ? (await take(replaces)).changePlan(productId) : server[store].sell({ productId, accountToken, pending });
      binding.held.push(bought);
      return pending ? { outcome } : { outcome, purchase: await present(bought) };
    },
  };
  return binding;
}
