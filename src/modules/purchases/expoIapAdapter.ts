import type * as Iap from 'expo-iap';
import type { EntitlementListener, PurchaseOutcome, PurchasesPort } from '../../interfaces/purchases';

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

type ErrorCode = `${Iap.ErrorCode}`;

const OUTCOMES: Partial<Record<ErrorCode, PurchaseOutcome>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'awaitingApproval',
  pending: 'awaitingApproval',
  'connection-closed': 'unreachable',
  'init-connection': 'unreachable',
  'network-error': 'unreachable',
  'not-prepared': 'unreachable',
  'service-disconnected': 'unreachable',
  'service-timeout': 'unreachable',
};

const codeOf = (error: unknown) => (error as { code?: ErrorCode } | null)?.code ?? 'unknown';
const outcomeOf = (error: unknown) => OUTCOMES[codeOf(error)] ?? 'error';
const isRevoked = (purchase: Iap.Purchase) => 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
const isPaid = (purchase: Iap.Purchase) => purchase.purchaseState === 'purchased' && !isRevoked(purchase);

export class ExpoIapAdapter implements PurchasesPort {
  private onEntitlement: EntitlementListener | null = null;
  private connection: Promise<void> | null = null;
  /** By transaction, as each one arrives through both the promise and the listener. */
  private readonly deliveries = new Map<string, Promise<void>>();
  private settleBuy: ((outcome: PurchaseOutcome) => void) | null = null;

  constructor(
    private readonly library: IapLibrary,
    private readonly productId: string,
  ) {}

  listen(onEntitlement: EntitlementListener): () => void {
    this.onEntitlement = onEntitlement;
    const subscriptions = [
      this.library.purchaseUpdatedListener((purchase) => void this.receive(purchase)),
      this.library.purchaseErrorListener((error) => void this.fail(error)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  async fetchPrice(): Promise<string | null> {
    try {
      await this.connect();
      const products = await this.library.fetchProducts({ skus: [this.productId], type: 'in-app' });
      return products?.find(({ id }) => id === this.productId)?.displayPrice ?? null;
    } catch {
      return null;
    }
  }

  buy(): Promise<PurchaseOutcome> {
    return new Promise((resolve) => {
      // Whichever of the promise and the listeners reports first settles it.
      this.settleBuy = resolve;
      this.connect()
        .then(() => this.library.requestPurchase({ type: 'in-app', request: { apple: { sku: this.productId } } }))
        .then((result) => Promise.all([result ?? []].flat().map((purchase) => this.receive(purchase))))
        .catch((error: unknown) => this.fail(error, resolve));
    });
  }

  async restore(): Promise<PurchaseOutcome> {
    try {
      await this.connect();
      await this.library.restorePurchases();
      return (await this.readEntitlement()) ? 'success' : 'nothingToRestore';
    } catch (error) {
      return outcomeOf(error);
    }
  }

  async checkEntitlement(): Promise<void> {
    await this.readEntitlement().catch(() => undefined);
  }

  private connect(): Promise<void> {
    this.connection ??= this.library
      .initConnection()
      .then((connected) => {
        if (!connected) throw Object.assign(new Error('No connection to the App Store.'), { code: 'init-connection' });
      })
      .catch((error: unknown) => {
        this.connection = null;
        throw error;
      });
    return this.connection;
  }

  /** An empty answer may be a signed-out account, so only a refund of every purchase locks. */
  private async readEntitlement(): Promise<boolean> {
    await this.connect();
    const deliveredBefore = this.deliveries.size;
    const all = await this.library.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
    const purchases = all.filter(({ productId }) => productId === this.productId);
    const owned = purchases.some(isPaid);
    // An answer that was under way during a new purchase knows only of the refund before it.
    const refunded = purchases.length > 0 && purchases.every(isRevoked) && this.deliveries.size === deliveredBefore;
    if (owned || refunded) await this.onEntitlement?.(owned).catch(() => undefined);
    return owned;
  }

  private async receive(purchase: Iap.Purchase): Promise<void> {
    if (purchase.productId !== this.productId) return;
    const settle = this.settleBuy;
    if (isRevoked(purchase)) return this.checkEntitlement();
    if (!isPaid(purchase)) return settle?.(purchase.purchaseState === 'pending' ? 'awaitingApproval' : 'error');
    if (!this.deliveries.has(purchase.id)) this.deliveries.set(purchase.id, this.deliver(purchase));
    await this.deliveries.get(purchase.id);
    settle?.('success');
  }

  /** Whatever fails here leaves the transaction unfinished, and the App Store brings it again at the next launch. */
  private async deliver(purchase: Iap.Purchase): Promise<void> {
    try {
      await this.onEntitlement?.(true);
    } catch {
      return;
    }
    this.library.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
  }

  private async fail(error: unknown, settle = this.settleBuy): Promise<void> {
    const owned = codeOf(error) === 'already-owned' && (await this.readEntitlement().catch(() => false));
    settle?.(owned ? 'success' : outcomeOf(error));
  }
}
