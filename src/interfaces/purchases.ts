export type PurchaseOutcome =
  'success' | 'cancelled' | 'awaitingApproval' | 'nothingToRestore' | 'unreachable' | 'error';

/** Saves what the App Store says. A transaction is finished only after this has resolved. */
export type EntitlementListener = (owned: boolean) => Promise<void>;

/** Nothing here rejects: a failure is an outcome, or leaves the entitlement as it was. */
export interface PurchasesPort {
  /** Call before the others. Returns the function that stops listening. */
  listen(onEntitlement: EntitlementListener): () => void;
  /** The localised price, or null when the App Store gives none. */
  fetchPrice(): Promise<string | null>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  checkEntitlement(): Promise<void>;
}
