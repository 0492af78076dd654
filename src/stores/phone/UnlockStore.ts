import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { Ports } from '../../interfaces/ports';
import type { Offer, PurchaseOutcome } from '../../interfaces/purchases';
import { DAY_MS } from '../../modules/basics/calendar/days';
import type { NoticeStore } from './NoticeStore';
import type { SettingsStore } from './SettingsStore';

/** Apple drops a request that no parent has answered in this time, and tells the app nothing. */
const APPROVAL_LIFE_MS = DAY_MS;

/** The App Store may still answer after this, but the runner need not wait for it. */
const PATIENCE_MS = 30_000;

export class UnlockStore {
  unlocked = false;
  /** Null while the App Store is being asked. */
  offer: Offer | null = null;
  private attempt: { readonly action: 'buy' | 'restore' } | null = null;
  private lastOutcome: PurchaseOutcome | null = null;
  private saved = false;
  private watchers = 0;

  constructor(
    private readonly ports: Pick<Ports, 'purchases' | 'settings' | 'clock'>,
    private readonly settings: SettingsStore,
    private readonly notices: NoticeStore,
  ) {
    makeAutoObservable<this, 'ports' | 'settings' | 'notices' | 'attempt' | 'saved' | 'watchers'>(this, {
      ports: false,
      settings: false,
      notices: false,
      saved: false,
      watchers: false,
      offer: observableRef,
      attempt: observableRef,
    });
  }

  get busyWith(): 'buy' | 'restore' | null {
    return this.attempt?.action ?? null;
  }

  /** How the last attempt ended. A request that is waiting for approval stands until something else is to be said. */
  get outcome(): PurchaseOutcome | null {
    const askedAtMs = this.settings.approvalAskedAtMs;
    const isWaiting = !this.unlocked && askedAtMs !== null && this.ports.clock.nowMs() < askedAtMs + APPROVAL_LIFE_MS;
    return isWaiting && [null, 'nothingToRestore'].includes(this.lastOutcome) ? 'awaitingApproval' : this.lastOutcome;
  }

  async load(): Promise<void> {
    this.saved = await this.ports.settings.loadUnlocked();
    runInAction(() => (this.unlocked = this.saved));
  }

  /** Returns the function that stops listening. */
  listen(): () => void {
    return this.ports.purchases.listen({
      onEntitlement: (owned) => this.setOwned(owned),
      onLateOutcome: (outcome) => void this.conclude(outcome),
    });
  }

  /** For a screen that shows the outcome. Leaving it frees the buttons, and a late answer is told in a notice. */
  watch(): () => void {
    this.watchers++;
    this.lastOutcome = null;
    return () =>
      runInAction(() => {
        this.watchers--;
        this.attempt = this.lastOutcome = null;
      });
  }

  checkEntitlement(): Promise<void> {
    return this.ports.purchases.checkEntitlement();
  }

  async loadOffer(): Promise<void> {
    this.offer = this.lastOutcome = null;
    const stopWaiting = this.ports.clock.after(PATIENCE_MS, () => this.showOffer({ problem: 'unreachable' }));
    this.showOffer(await this.ports.purchases.fetchOffer());
    stopWaiting();
  }

  buy(): Promise<void> {
    return this.transact('buy');
  }

  restore(): Promise<void> {
    return this.transact('restore');
  }

  private async transact(action: 'buy' | 'restore'): Promise<void> {
    if (this.attempt) return;
    const attempt = (this.attempt = { action });
    this.lastOutcome = null;
    const stopWaiting = this.ports.clock.after(PATIENCE_MS, () => this.giveUpOn(attempt));
    await this.conclude(await this.ports.purchases[action]());
    stopWaiting();
    runInAction(() => this.attempt === attempt && (this.attempt = null));
  }

  private giveUpOn(attempt: object): void {
    if (this.attempt !== attempt) return;
    this.attempt = null;
    this.lastOutcome = 'unanswered';
  }

  /** An older question that fails late must not take a price away. */
  private showOffer(offer: Offer): void {
    if (!this.offer?.price) this.offer = offer;
  }

  private async conclude(outcome: PurchaseOutcome): Promise<void> {
    // Nothing that went wrong earlier matters once the runs are unlocked by another attempt.
    if (this.unlocked && outcome !== 'success' && !this.attempt) return;
    this.lastOutcome = outcome;
    const { unlocked } = this;
    if (this.watchers === 0 && outcome !== 'cancelled')
      this.notices.show({ cause: 'purchase', outcome }, () => this.unlocked === unlocked);
    if (outcome === 'awaitingApproval') await this.settings.save({ approvalAskedAtMs: this.ports.clock.nowMs() });
  }

  /** A buyer gets the runs even if saving fails; the rejection keeps the transaction open. */
  private async setOwned(owned: boolean): Promise<void> {
    if (owned !== this.unlocked) this.lastOutcome = null;
    this.unlocked = owned;
    if (owned === this.saved) return;
    await this.ports.settings.saveUnlocked(owned);
    this.saved = owned;
    if (owned && this.settings.approvalAskedAtMs !== null) await this.settings.save({ approvalAskedAtMs: null });
  }
}
