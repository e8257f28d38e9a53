/** Why the store did not do what was asked. None of these changes the entitlement. */
export type BillingFailure =
  | 'cancelled'
  /** Ask to Buy, or a payment that has not cleared. `onPurchase` reports it if it goes through. */
  | 'awaitingApproval'
  | 'missingProduct'
  | 'restricted'
  | 'unreachable'
  | 'refused';

export type Ownership = 'owned' | 'notOwned';

export type Price = { ok: true; text: string } | { ok: false; failure: BillingFailure };

/** The one-time premium unlock. No call rejects: each reports its failure instead. */
export interface Billing {
  getPrice(): Promise<Price>;
  buy(): Promise<'owned' | BillingFailure>;
  /** May ask the user to sign in, so it is only ever called for a tap. */
  restore(): Promise<Ownership | BillingFailure>;
  /** Never prompts. `unknown` means that the last known entitlement stands. */
  currentEntitlement(): Promise<Ownership | 'unknown'>;
  /** Hears of purchases as they arrive, which can be long after `buy` and more than once. */
  onPurchase(listener: () => void): void;
  /** Tells the store that premium has been delivered. Call it once the entitlement is stored. */
  finishPurchases(): Promise<void>;
  /** Only a version that charges nothing has this. */
  giveBack?(): void;
}
