import { makeAutoObservable, runInAction } from 'mobx';
import type { Ports } from '../interfaces/ports';
import type { PurchaseOutcome } from '../interfaces/purchases';

export class UnlockStore {
  unlocked = false;
  /** Null until the App Store has given one. */
  price: string | null = null;
  isLoadingPrice = true;
  busyWith: 'buy' | 'restore' | null = null;
  outcome: PurchaseOutcome | null = null;
  private saved = false;

  constructor(private readonly ports: Pick<Ports, 'purchases' | 'settings'>) {
    makeAutoObservable<this, 'ports' | 'saved'>(this, { ports: false, saved: false });
  }

  async load(): Promise<void> {
    this.saved = await this.ports.settings.loadUnlocked();
    runInAction(() => (this.unlocked = this.saved));
  }

  /** Returns the function that stops listening. */
  listen(): () => void {
    return this.ports.purchases.listen((owned) => this.setOwned(owned));
  }

  checkEntitlement(): Promise<void> {
    return this.ports.purchases.checkEntitlement();
  }

  async loadPrice(): Promise<void> {
    this.isLoadingPrice = true;
    const price = await this.ports.purchases.fetchPrice();
    runInAction(() => {
      this.price = price;
      this.isLoadingPrice = false;
    });
  }

  buy(): Promise<void> {
    return this.transact('buy');
  }

  restore(): Promise<void> {
    return this.transact('restore');
  }

  clearOutcome(): void {
    this.outcome = null;
  }

  private async transact(action: 'buy' | 'restore'): Promise<void> {
    if (this.busyWith) return;
    this.busyWith = action;
    this.outcome = null;
    const outcome = await this.ports.purchases[action]();
    runInAction(() => {
      this.busyWith = null;
      this.outcome = outcome;
    });
  }

  /** A buyer gets the runs even if saving fails; the rejection keeps the transaction open. */
  private async setOwned(owned: boolean): Promise<void> {
    if (owned !== this.unlocked) this.outcome = null;
    this.unlocked = owned;
    if (owned === this.saved) return;
    await this.ports.settings.saveUnlocked(owned);
    this.saved = owned;
  }
}
