import type * as ExpoIap from 'expo-iap';
import { withTimeLimit } from '../timeLimit';
import type { Billing, BillingFailure } from '../types/billing';
import type { Clock } from '../types/device';

/** A non-consumable product with this id must exist in App Store Connect and the Play Console. */
export const PREMIUM_PRODUCT = 'app.declutteringtracker.premium';

/** For calls that show nothing. A purchase or a restore takes as long as the user does. */
const TIMEOUT_MS = 20_000;

export type StoreLibrary = Pick<
  typeof ExpoIap,
  | 'initConnection'
  | 'purchaseUpdatedListener'
  | 'fetchProducts'
  | 'requestPurchase'
  | 'restorePurchases'
  | 'getAvailablePurchases'
  | 'getAllTransactionsIOS'
  | 'getPendingTransactionsIOS'
  | 'finishTransaction'
>;

const FAILURES: Partial<Record<`${ExpoIap.ErrorCode}`, BillingFailure>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'awaitingApproval',
  pending: 'awaitingApproval',
  'sku-not-found': 'missingProduct',
  'item-unavailable': 'missingProduct',
  'iap-not-available': 'restricted',
  'billing-unavailable': 'restricted',
  'network-error': 'unreachable',
  'init-connection': 'unreachable',
  'connection-closed': 'unreachable',
  'not-prepared': 'unreachable',
  'query-product': 'unreachable',
  'remote-error': 'unreachable',
  'service-disconnected': 'unreachable',
  'service-error': 'unreachable',
  'service-timeout': 'unreachable',
};

const codeOf = (error: unknown) => (error as { code?: `${ExpoIap.ErrorCode}` } | null)?.code;
const failureOf = (error: unknown) => FAILURES[codeOf(error) ?? 'unknown'];

const isPremium = ({ productId }: ExpoIap.Purchase) => productId === PREMIUM_PRODUCT;
const isRefunded = (purchase: ExpoIap.Purchase) =>
  isPremium(purchase) && 'revocationDateIOS' in purchase && !!purchase.revocationDateIOS;
const grants = (purchase: ExpoIap.Purchase) =>
  isPremium(purchase) && purchase.purchaseState === 'purchased' && !isRefunded(purchase);

/** The App Store or Google Play, through expo-iap. */
export function createStoreBilling(iap: StoreLibrary, onApple: boolean, clock: Clock): Billing {
  const listeners = new Set<() => void>();
  let listening = false;
  let connection: Promise<unknown> | undefined;

  const inTime = <T>(call: Promise<T>) =>
    withTimeLimit(clock, TIMEOUT_MS, call, () => ({ code: 'service-timeout' }));

  async function connect() {
    if (!listening) {
      iap.purchaseUpdatedListener((purchase) => {
        if (grants(purchase)) listeners.forEach((listener) => listener());
      });
      listening = true;
    }
    if (!(await inTime(iap.initConnection()))) throw { code: 'iap-not-available' };
  }

  /** Google Play drops its connection now and then, so a failed call is followed by a new one. */
  async function connected<T>(call: () => Promise<T>): Promise<T> {
    try {
      await (connection ??= connect());
      return await call();
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  const held = () => connected(() => inTime(iap.getAvailablePurchases()));

  async function currentEntitlement() {
    try {
      if ((await held()).some(grants)) return 'owned';
      // An owner's list may be empty offline, so only a recorded refund takes premium away.
      const history = onApple ? await inTime(iap.getAllTransactionsIOS()) : [];
      return history.some(isRefunded) && !history.some(grants) ? 'notOwned' : 'unknown';
    } catch {
      return 'unknown';
    }
  }

  return {
    currentEntitlement,
    onPurchase: (listener) => void listeners.add(listener),

    async getPrice() {
      try {
        const products = await connected(() =>
          inTime(iap.fetchProducts({ skus: [PREMIUM_PRODUCT], type: 'in-app' })),
        );
        const text = products?.[0]?.displayPrice;
        return text ? { ok: true, text } : { ok: false, failure: 'missingProduct' };
      } catch (error) {
        return { ok: false, failure: failureOf(error) ?? 'unreachable' };
      }
    },

    async buy() {
      try {
        const request = { apple: { sku: PREMIUM_PRODUCT }, google: { skus: [PREMIUM_PRODUCT] } };
        const result = await connected(() => iap.requestPurchase({ request, type: 'in-app' }));
        const purchases = [result ?? []].flat().filter(isPremium);
        if (purchases.some(grants)) return 'owned';
        if (purchases.some((one) => one.purchaseState === 'pending')) return 'awaitingApproval';
      } catch (error) {
        const failure = failureOf(error);
        if (failure) return failure;
      }
      // Google Play refuses to sell what the account owns, and a reply can be lost.
      return (await currentEntitlement()) === 'owned' ? 'owned' : 'refused';
    },

    async restore() {
      try {
        await connected(() => iap.restorePurchases());
        const purchases = (await held()).filter(isPremium);
        if (purchases.some(grants)) return 'owned';
        const waiting = purchases.some((one) => one.purchaseState === 'pending');
        return waiting ? 'awaitingApproval' : 'notOwned';
      } catch (error) {
        return failureOf(error) ?? 'unreachable';
      }
    },

    async finishPurchases() {
      try {
        const unfinished = onApple
          ? await connected(() => inTime(iap.getPendingTransactionsIOS()))
          : (await held()).filter((one) => !(one as ExpoIap.PurchaseAndroid).isAcknowledgedAndroid);
        for (const purchase of unfinished.filter(grants)) {
          await inTime(iap.finishTransaction({ purchase, isConsumable: false }));
        }
      } catch {
        // The store keeps listing them as unfinished, and the next check tries again.
      }
    },
  };
}
