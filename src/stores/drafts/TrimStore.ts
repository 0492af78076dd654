import { action, computed, makeObservable } from 'mobx';
import { clamp, omit, range } from 'ramda';
import type { Outline, Profile, StoredDetail } from '../../interfaces/details';
import type { Run, TimedDistance } from '../../interfaces/run';
import { parseClock } from '../../modules/basics/input/numbers';
import { formatClock } from '../../modules/format/measures';
import { asRecorded } from '../../modules/oneRun/corrections/correctedRun';
import { distancesAtM } from '../../modules/oneRun/curve/readCurve';
import { profileInTime } from '../../modules/oneRun/splits/profile';
import { analyse } from '../../modules/oneRun/summary/analyse';
import { outlineOf } from '../../modules/oneRun/tracks/outline';
import { MIN_DISTANCE_M, MIN_DURATION_SEC } from '../../modules/oneRun/workout/limits';
import { lastMovementMs, movingMsAt } from '../../modules/oneRun/workout/movingTime';
import type { CorrectionsStore } from '../entries/CorrectionsStore';
import { DraftStore } from './DraftStore';

export type TrimEnd = 'from' | 'to';

/** One open trim. All that a drag needs is worked out once, so a step costs the same on any run. */
export class TrimStore extends DraftStore<Record<TrimEnd, string>> {
  readonly profile: Profile | null;
  readonly outline: Outline | null;
  readonly totalSec: number;
  private readonly metresBySecond: readonly number[];

  constructor(
    private readonly corrections: CorrectionsStore,
    private readonly run: Run,
    detail: StoredDetail,
  ) {
    const { correction = {} } = run;
    const whole = analyse({ ...asRecorded(run), correction: omit(['fromMs', 'toMs'], correction) }, detail);
    const totalSec = Math.round(movingMsAt(whole.run, lastMovementMs(whole.run)) / 1000);
    const { fromMs = 0, toMs = Infinity } = correction;
    super({ from: formatClock(fromMs / 1000), to: formatClock(Math.min(totalSec, toMs / 1000)) });
    this.totalSec = totalSec;
    this.profile = profileInTime(whole);
    this.outline = outlineOf(whole.detail.track, whole.run);
    const timesMs = range(0, totalSec + 1).map((second) => second * 1000);
    this.metresBySecond = typeof whole.curve === 'string' ? [] : distancesAtM(whole.curve, timesMs);
    makeObservable(this, { seconds: computed, left: computed, submit: action });
  }

  /** Where the handles stand. One whose text cannot be read stands at its end. */
  get seconds(): Record<TrimEnd, number> {
    const from = clamp(0, this.totalSec, parseClock(this.draft.from).value ?? 0);
    return { from, to: clamp(from, this.totalSec, parseClock(this.draft.to).value ?? this.totalSec) };
  }

  get left(): TimedDistance {
    const { from, to } = this.seconds;
    return { distanceM: this.metresBySecond[to] - this.metresBySecond[from] || 0, durationSec: to - from };
  }

  move(end: TrimEnd, atSec: number): void {
    const { from, to } = this.seconds;
    const [least, most] = end === 'from' ? [0, to] : [from, this.totalSec];
    this.change({ [end]: formatClock(clamp(least, most, Math.round(atSec))) });
  }

  async submit(): Promise<void> {
    const whyNot = (end: TrimEnd) => {
      const { value, error } = parseClock(this.draft[end]);
      return error ?? (value > this.totalSec ? ({ cause: 'pastTheEnd', endSec: this.totalSec } as const) : undefined);
    };
    const isEnough = this.left.distanceM >= MIN_DISTANCE_M && this.left.durationSec >= MIN_DURATION_SEC;
    const from = whyNot('from');
    this.errors = { from, to: whyNot('to') ?? (isEnough || from ? undefined : { cause: 'tooLittleLeft' }) };
    if (this.errors.from || this.errors.to) return;
    const { seconds } = this;
    const toMs = seconds.to < this.totalSec ? seconds.to * 1000 : null;
    await this.finish(() => this.corrections.save(this.run, { fromMs: seconds.from * 1000, toMs }));
  }
}
