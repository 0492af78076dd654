/** Why nothing can be bought. */
export type StoreProblem = 'unreachable' | 'restricted' | 'notListed' | 'error';

export type PurchaseOutcome =
  | StoreProblem
  | 'success'
  | 'cancelled'
  | 'awaitingApproval'
  | 'unconfirmed'
  | 'unanswered'
  | 'nothingToRestore'
  | 'refunded'
  | 'restoreUnfinished';

export type Offer =
  | { readonly price: string; readonly problem?: undefined }
  | { readonly price?: undefined; readonly problem: StoreProblem };

export interface PurchaseListener {
  /** Saves what the App Store says. A transaction is finished only after this has resolved. */
  onEntitlement(owned: boolean): Promise<void>;
  /** A purchase has ended badly after `buy` stopped waiting for it. */
  onLateOutcome(outcome: PurchaseOutcome): void;
}

/** Nothing here rejects: a failure is an outcome, or leaves the entitlement as it was. */
export interface PurchasesPort {
  /** Call before the others. Returns the function that stops listening. */
  listen(listener: PurchaseListener): () => void;
  /** The price is localised. */
  fetchOffer(): Promise<Offer>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  checkEntitlement(): Promise<void>;
}
