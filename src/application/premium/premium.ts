import { createQueue } from '@/domain/queue';
import type { Billing, BillingFailure, Ownership, Price } from '@/services/types/billing';
import { type App, saveSettings } from '../app';

/** Keeps `settings.entitlement` in step with the store. A call rejects only if it cannot be saved. */
export interface Premium {
  getPrice(): Promise<Price>;
  buy(): Promise<'owned' | BillingFailure>;
  restore(): Promise<Ownership | BillingFailure>;
  /** Asks the store quietly. If it cannot say, the stored entitlement stands. */
  check(): Promise<void>;
  /** Present only where nothing is charged: returns to the free tier, as a refund would. */
  giveBack?(): Promise<void>;
}

export function createPremium(app: App, billing: Billing): Premium {
  /** Counts answers, so that a slow check cannot undo a purchase made while it ran. */
  let answers = 0;
  const enqueue = createQueue();

  function record(ownership: Ownership) {
    answers++;
    const premium = ownership === 'owned';
    const saved = saveSettings(app, { entitlement: { premium, verifiedAt: app.clock.now() } });
    // One at a time, since a purchase is reported twice and should be finished once.
    const finish = () => void enqueue(billing.finishPurchases);
    return premium ? saved.then(finish) : saved;
  }

  async function recorded<T extends Ownership | BillingFailure>(answer: T) {
    if (answer === 'owned' || answer === 'notOwned') await record(answer);
    return answer;
  }

  async function check() {
    const asked = answers;
    const answer = await billing.currentEntitlement();
    if (answer !== 'unknown' && asked === answers) await record(answer);
  }

  function deliver() {
    record('owned').catch((error: unknown) =>
      app.notices.show({ kind: 'failed', error, retry: deliver }),
    );
  }
  billing.onPurchase(deliver);

  const { giveBack } = billing;
  return {
    check,
    getPrice: billing.getPrice,
    buy: () => billing.buy().then(recorded),
    restore: () => billing.restore().then(recorded),
    giveBack:
      giveBack &&
      (async () => {
        giveBack();
        await check();
      }),
  };
}
