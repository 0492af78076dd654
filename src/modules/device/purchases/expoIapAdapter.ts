import type * as Iap from 'expo-iap';
import type { Offer, PurchaseListener, PurchaseOutcome, PurchasesPort } from '../../../interfaces/purchases';
import { logFailure } from '../../basics/failures/failureOf';
import { codeOf, outcomeOf, problemOf } from './outcomes';

/** All that the app may call. The library's receipt service, a third party's, is left out. */
export type IapLibrary = Pick<
  typeof Iap,
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'initConnection'
  | 'purchaseErrorListener'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
  | 'restorePurchases'
>;

type Entitlement = 'owned' | 'refunded' | 'none';

const isRevoked = (purchase: Iap.Purchase) => 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
const isPaid = (purchase: Iap.Purchase) => purchase.purchaseState === 'purchased' && !isRevoked(purchase);

export class ExpoIapAdapter implements PurchasesPort {
  private listener: PurchaseListener | null = null;
  private isConnected = false;
  /** By transaction, as each one arrives through both the promise and the listener. */
  private readonly deliveries = new Map<string, Promise<void>>();
  /** Takes the outcome of the latest purchase, until it has one. */
  private settleBuy: ((outcome: PurchaseOutcome) => void) | null = null;

  constructor(
    private readonly library: IapLibrary,
    private readonly productId: string,
  ) {}

  listen(listener: PurchaseListener): () => void {
    this.listener = listener;
    const subscriptions = [
      this.library.purchaseUpdatedListener((purchase) => void this.receive(purchase)),
      this.library.purchaseErrorListener((error) => void this.fail(error)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  async fetchOffer(): Promise<Offer> {
    try {
      await this.connect();
      const products = await this.library.fetchProducts({ skus: [this.productId], type: 'in-app' });
      const price = products?.find(({ id }) => id === this.productId)?.displayPrice;
      return price === undefined ? { problem: 'notListed' } : { price };
    } catch (error) {
      logFailure('asking for the price', error);
      return { problem: problemOf(error) };
    }
  }

  buy(): Promise<PurchaseOutcome> {
    return new Promise((resolve) => {
      // Whichever of the promise and the listeners reports first settles it.
      let isSettled = false;
      let report: (outcome: PurchaseOutcome) => void = resolve;
      const settle = (outcome: PurchaseOutcome) => {
        if (isSettled) return;
        report(outcome);
        // The promise can end with nothing, and a listener still report afterwards.
        isSettled = outcome !== 'unconfirmed';
        report = (late) => this.listener?.onLateOutcome(late);
      };
      this.settleBuy = settle;
      this.connect()
        .then(() => this.library.requestPurchase({ type: 'in-app', request: { apple: { sku: this.productId } } }))
        .then((result) => Promise.all([result ?? []].flat().map((purchase) => this.receive(purchase, settle))))
        .then(() => settle('unconfirmed'))
        .catch((error: unknown) => this.fail(error, settle));
    });
  }

  async restore(): Promise<PurchaseOutcome> {
    try {
      await this.connect();
    } catch (error) {
      logFailure('connecting to the App Store', error);
      return problemOf(error);
    }
    let hasFinished = true;
    try {
      await this.library.restorePurchases();
    } catch (error) {
      // On iOS a cancelled sign-in and a lost connection reject alike, and the phone may know of the purchase anyway.
      logFailure('restoring purchases', error);
      hasFinished = false;
    }
    const entitlement = await this.readEntitlement();
    if (entitlement === 'owned') return 'success';
    if (!hasFinished || entitlement === null) return 'restoreUnfinished';
    return entitlement === 'refunded' ? 'refunded' : 'nothingToRestore';
  }

  async checkEntitlement(): Promise<void> {
    await this.readEntitlement();
  }

  /** An attempt that hangs is not remembered, so that it holds up no later one. */
  private async connect(): Promise<void> {
    this.isConnected ||= await this.library.initConnection();
    if (!this.isConnected) throw Object.assign(new Error('Payments are restricted.'), { code: 'iap-not-available' });
  }

  /** An empty answer may be a signed-out account, so only a refund of every purchase locks. Null when it cannot be read. */
  private async readEntitlement(): Promise<Entitlement | null> {
    try {
      await this.connect();
      const deliveredBefore = this.deliveries.size;
      const all = await this.library.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
      const purchases = all.filter(({ productId }) => productId === this.productId);
      const owned = purchases.some(isPaid);
      // An answer that was under way during a new purchase knows only of the refund before it.
      const refunded = purchases.length > 0 && purchases.every(isRevoked) && this.deliveries.size === deliveredBefore;
      if (owned || refunded) await this.report(owned);
      return owned ? 'owned' : refunded ? 'refunded' : 'none';
    } catch (error) {
      logFailure('reading the entitlement', error);
      return null;
    }
  }

  /** Resolves to whether it was saved. */
  private async report(owned: boolean): Promise<boolean> {
    try {
      await this.listener?.onEntitlement(owned);
      return true;
    } catch (error) {
      logFailure('saving the unlock', error);
      return false;
    }
  }

  private async receive(purchase: Iap.Purchase, settle = this.settleBuy): Promise<void> {
    if (purchase.productId !== this.productId) return;
    if (isRevoked(purchase)) return this.checkEntitlement();
    if (!isPaid(purchase)) return settle?.(purchase.purchaseState === 'pending' ? 'awaitingApproval' : 'error');
    if (!this.deliveries.has(purchase.id)) this.deliveries.set(purchase.id, this.deliver(purchase));
    await this.deliveries.get(purchase.id);
    settle?.('success');
  }

  /** Whatever fails here leaves the transaction unfinished, and the App Store brings it again at the next launch. */
  private async deliver(purchase: Iap.Purchase): Promise<void> {
    if (!(await this.report(true))) return;
    this.library
      .finishTransaction({ purchase, isConsumable: false })
      .catch((error: unknown) => logFailure('finishing a transaction', error));
  }

  private async fail(error: unknown, settle = this.settleBuy): Promise<void> {
    logFailure('buying', error);
    const owned = codeOf(error) === 'already-owned' && (await this.readEntitlement()) === 'owned';
    settle?.(owned ? 'success' : outcomeOf(error));
  }
}
