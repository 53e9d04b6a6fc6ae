/**
 * A fake of the `billing` interface. Safardesk sells no subscription, so it has no offers unless a
 * caller passes some, and no shipped code uses it.
 * @param {Array<{id: string}>} offers
 */
export default function createFakeBilling(offers = []) {
  const purchases = [];

  return {
    getOffers: async () => offers,
    async purchase(offerId) {
      if (!offers.some(offer => offer.id === offerId)) {
        throw new Error(`No offer has id=${offerId}`);
      }
      const purchase = { offerId };
      purchases.push(purchase);
      return purchase;
    },
    restore: async () => [...purchases],
  };
}
