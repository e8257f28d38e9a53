import { PREMIUM_PRODUCT } from '@/services/device/storeBilling';

const refusal = (code) => Object.assign(new Error(code), { code });

/** One store account behind expo-iap's functions, as Apple or Google would answer. */
export function fakeStore(platform: 'apple' | 'google') {
  const apple = platform === 'apple';
  let listeners = [];
  const purchases = [];

  const store = {
    apple,
    purchases,
    /** What the purchase sheet does: `pay`, `defer`, or an error code. */
    sheet: 'pay',
    /** An error code that every call fails with, or `hang`. */
    outage: null,
    listed: true,
    /** The device has not heard of the account's purchases, until a restore. */
    forgetful: false,
    restores: 0,

    /** A purchase that the app is not told of. */
    pay(purchaseState = 'purchased') {
      const id = String(purchases.length);
      purchases.push({ id, productId: PREMIUM_PRODUCT, purchaseState, finishes: 0 });
      return purchases.at(-1);
    },
    approve() {
      const purchase = purchases.find((one) => one.purchaseState === 'pending') ?? store.pay();
      purchase.purchaseState = 'purchased';
      deliver(purchase);
    },
    refund: () => purchases.forEach((one) => (one.revocationDateIOS = 1)),

    /** The library, for a new run of the app. */
    library() {
      listeners = [];
      let connected = false;
      const call =
        (answer, { needsConnection = true, appleOnly = false } = {}) =>
        async (...args) => {
          if (store.outage === 'hang') await new Promise(() => {});
          if (store.outage) connected = false;
          if (store.outage) throw refusal(store.outage);
          if (appleOnly && !apple) throw new Error('iOS only');
          if (needsConnection && !connected) throw refusal('not-prepared');
          return answer(...args);
        };
      return {
        purchaseUpdatedListener: (listener) => listeners.push(listener),
        initConnection: call(() => (connected = true), { needsConnection: false }),
        fetchProducts: call(({ skus }) =>
          store.listed && skus.includes(PREMIUM_PRODUCT) ? [{ displayPrice: '£4.99' }] : [],
        ),
        requestPurchase: call(requestPurchase),
        restorePurchases: call(() => {
          store.restores++;
          store.forgetful = false;
        }),
        getAvailablePurchases: call(() => active().map(view)),
        getAllTransactionsIOS: call(() => known().map(view), { appleOnly: true }),
        getPendingTransactionsIOS: call(
          () =>
            known()
              .filter(({ finishes }) => !finishes)
              .map(view),
          { appleOnly: true },
        ),
        finishTransaction: call(({ purchase, isConsumable }) => {
          if (isConsumable) throw new Error('Premium would be used up');
          purchases[Number(purchase.id)].finishes++;
        }),
      };
    },
  };

  const known = () => (store.forgetful ? [] : purchases);
  const active = () => known().filter((one) => !one.revocationDateIOS);
  const view = ({ finishes, ...purchase }) =>
    apple ? purchase : { ...purchase, isAcknowledgedAndroid: finishes > 0 };
  const deliver = (purchase) => listeners.forEach((listener) => listener(view(purchase)));

  function requestPurchase({ request }) {
    const sku = apple ? request.apple.sku : request.google.skus[0];
    if (!store.listed || sku !== PREMIUM_PRODUCT) throw refusal('sku-not-found');
    if (!apple && active().length) throw refusal('already-owned');
    if (store.sheet === 'defer' && apple) throw refusal('deferred-payment');
    if (store.sheet !== 'pay' && store.sheet !== 'defer') throw refusal(store.sheet);
    const purchase = store.pay(store.sheet === 'pay' ? 'purchased' : 'pending');
    deliver(purchase);
    return apple ? view(purchase) : [view(purchase)];
  }

  return store;
}
