import type { ErrorCode, Product, Purchase, PurchaseIOS } from 'expo-iap';
import config from '../app.json';
import type { IapLibrary } from '../src/modules/device/purchases/expoIapAdapter';

const PRODUCT_ID = config.expo.extra.unlockProductId;

export const STORE_ANSWERS = [
  'success',
  'cancelled',
  'awaiting approval',
  'unreachable',
  'error',
  'nothing',
  'never',
  'payments restricted',
  'product not listed',
] as const;
export type StoreAnswer = (typeof STORE_ANSWERS)[number];

const ERROR_CODES: Partial<Record<StoreAnswer, `${ErrorCode}`>> = {
  cancelled: 'user-cancelled',
  'awaiting approval': 'deferred-payment',
  unreachable: 'network-error',
  'payments restricted': 'iap-not-available',
  'product not listed': 'sku-not-found',
};

/** Plain data, so that the preview can keep it across a reload. */
export interface AppStoreAccount {
  purchases: PurchaseIOS[];
  unfinishedIds: string[];
  /** False when the phone sees none of the account's purchases until they are restored. */
  isKnownToPhone: boolean;
}

const errorWith = (code: `${ErrorCode}`) => Object.assign(new Error(code), { code: code as ErrorCode });

/** Takes the place of expo-iap, and of the App Store behind it. */
export class IapStandIn {
  answer: StoreAnswer = 'success';
  displayPrice = '€9.99';
  account: AppStoreAccount = { purchases: [], unfinishedIds: [], isKnownToPhone: true };
  /** Runs before each call, and may delay or fail it. */
  beforeCall: ((call: keyof IapLibrary) => void | Promise<void>) | null = null;
  readonly calls: (keyof IapLibrary)[] = [];

  private readonly purchaseListeners = new Set<(purchase: Purchase) => void>();
  private readonly errorListeners = new Set<Parameters<IapLibrary['purchaseErrorListener']>[0]>();

  /** A payment goes through, also outside the app, as when a parent approves it. */
  pay(overrides: Partial<PurchaseIOS> = {}): PurchaseIOS {
    const id = String(this.account.purchases.length + 1);
    const purchase: PurchaseIOS = {
      id,
      transactionId: id,
      productId: PRODUCT_ID,
      purchaseState: 'purchased',
      quantity: 1,
      isAutoRenewing: false,
      store: 'apple',
      transactionDate: 0,
      ...overrides,
    };
    this.account.purchases.push(purchase);
    this.account.unfinishedIds.push(id);
    this.account.isKnownToPhone = true;
    this.emit(purchase);
    return purchase;
  }

  /** Reports a failure through the listener alone. */
  failLate(code: `${ErrorCode}`): void {
    this.errorListeners.forEach((listener) => listener(errorWith(code)));
  }

  /** No event tells the app. */
  refund(): void {
    this.account.purchases = this.account.purchases.map((purchase) => ({ ...purchase, revocationDateIOS: 1 }));
  }

  readonly library: IapLibrary = {
    purchaseUpdatedListener: (listener) => {
      // The library tells a listener of each transaction once, so a refund of one that it has heard of is dropped.
      const heardIds = new Set<string>();
      return this.subscribe('purchaseUpdatedListener', this.purchaseListeners, (purchase: Purchase) => {
        if (heardIds.has(purchase.id)) return;
        heardIds.add(purchase.id);
        listener(purchase);
      });
    },
    purchaseErrorListener: (listener) => this.subscribe('purchaseErrorListener', this.errorListeners, listener),

    initConnection: async () => {
      await this.begin('initConnection');
      if (this.answer === 'payments restricted') return false;
      const { purchases, unfinishedIds } = this.account;
      purchases.filter(({ id }) => unfinishedIds.includes(id)).forEach((purchase) => this.emit(purchase));
      return true;
    },

    fetchProducts: async ({ skus }) => {
      await this.begin('fetchProducts', true);
      if (this.answer === 'product not listed' || !skus.includes(PRODUCT_ID)) return [];
      const names = { title: 'Unlock', displayNameIOS: 'Unlock', description: '', jsonRepresentationIOS: '{}' };
      const product: Product = {
        ...names,
        id: PRODUCT_ID,
        displayPrice: this.displayPrice,
        currency: 'EUR',
        platform: 'ios',
        type: 'in-app',
        typeIOS: 'non-consumable',
        isFamilyShareableIOS: false,
      };
      return [product];
    },

    // Like the library, reports through both its promise and the listeners.
    requestPurchase: async () => {
      await this.begin('requestPurchase');
      if (this.answer === 'nothing') return null;
      if (this.answer === 'never') return new Promise(() => undefined);
      const isOwned = this.account.purchases.some((purchase) => !purchase.revocationDateIOS);
      if (this.answer === 'success' && !isOwned) return this.pay();
      if (this.answer === 'success') this.account.isKnownToPhone = true;
      const code = this.answer === 'success' ? 'already-owned' : (ERROR_CODES[this.answer] ?? 'purchase-error');
      this.failLate(code);
      throw errorWith(code);
    },

    finishTransaction: async ({ purchase, isConsumable }) => {
      await this.begin('finishTransaction');
      if (isConsumable) throw errorWith('developer-error');
      this.account.unfinishedIds = this.account.unfinishedIds.filter((id) => id !== purchase.id);
    },

    restorePurchases: async () => {
      await this.begin('restorePurchases');
      if (this.answer === 'never') await new Promise(() => undefined);
      // On iOS the library does not wrap these errors, so a cancelled sign-in and a lost connection look alike.
      if (['cancelled', 'unreachable', 'error'].includes(this.answer))
        throw Object.assign(new Error('syncIOS'), { code: 'ERR_UNEXPECTED' });
      this.account.isKnownToPhone = true;
    },

    getAvailablePurchases: async (options) => {
      const { purchases, isKnownToPhone } = this.account;
      const withRefunded = options?.onlyIncludeActiveItemsIOS === false;
      const answer = isKnownToPhone ? purchases.filter((purchase) => withRefunded || !purchase.revocationDateIOS) : [];
      await this.begin('getAvailablePurchases', true);
      return answer;
    },
  };

  private async begin(call: keyof IapLibrary, needsNetwork = false): Promise<void> {
    this.calls.push(call);
    await this.beforeCall?.(call);
    if (needsNetwork && this.answer === 'unreachable') throw errorWith('network-error');
  }

  private subscribe<Listener>(call: keyof IapLibrary, listeners: Set<Listener>, listener: Listener) {
    this.calls.push(call);
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  }

  private emit(purchase: Purchase): void {
    this.purchaseListeners.forEach((listener) => listener(purchase));
  }
}
