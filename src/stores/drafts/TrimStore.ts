import { action, computed, makeObservable } from 'mobx';
import { clamp, omit, range } from 'ramda';
import type { RunAnalysis } from '../../interfaces/curve';
import type { Outline, Profile, StoredDetail } from '../../interfaces/details';
import type { Parsed } from '../../interfaces/problems';
import type { Run, TimedDistance } from '../../interfaces/run';
import { parseClock } from '../../modules/basics/input/numbers';
import { formatClock } from '../../modules/format/measures';
import { parseTrimEnd, trimEndText } from '../../modules/manyRuns/counting/runDraft';
import { onClockOf } from '../../modules/oneRun/corrections/applyCorrections';
import { distancesAtM } from '../../modules/oneRun/curve/readCurve';
import { profileInTime } from '../../modules/oneRun/splits/profile';
import { analyse } from '../../modules/oneRun/summary/analyse';
import { outlineOf } from '../../modules/oneRun/tracks/outline';
import { isLongEnough } from '../../modules/oneRun/workout/pace';
import type { CorrectionsStore } from '../entries/CorrectionsStore';
import { DraftStore } from './DraftStore';

export type TrimEnd = 'from' | 'to';

/** One open trim. All that a drag needs is worked out once, so a step costs the same on any run. */
export class TrimStore extends DraftStore<Record<TrimEnd, string>> {
  readonly profile: Profile | null;
  readonly outline: Outline | null;
  readonly totalSec: number;
  private readonly whole: RunAnalysis;
  private readonly metresBySecond: readonly number[];

  constructor(
    private readonly corrections: CorrectionsStore,
    private readonly run: Run,
    detail: StoredDetail,
  ) {
    const whole = analyse(run.recording, omit(['fromMs', 'toMs'], run.correction), detail);
    const totalSec = Math.round(whole.run.durationSec);
    const { fromMs = 0, toMs = Infinity } = run.correction;
    super(() => ({ from: formatClock(fromMs / 1000), to: trimEndText(Math.min(totalSec, toMs / 1000), totalSec) }));
    this.whole = whole;
    this.totalSec = totalSec;
    this.profile = profileInTime(whole);
    this.outline = outlineOf(whole.detail.track, whole.run);
    const timesMs = range(0, totalSec + 1).map((second) => this.movingMsAt(second));
    this.metresBySecond = typeof whole.curve === 'string' ? [] : distancesAtM(whole.curve, timesMs);
    makeObservable(this, { seconds: computed, left: computed, submit: action });
  }

  /** Where the handles stand. One whose text cannot be read stands at its end. */
  get seconds(): Record<TrimEnd, number> {
    const from = clamp(0, this.totalSec, this.parsed.from.value ?? 0);
    return { from, to: clamp(from, this.totalSec, this.parsed.to.value ?? this.totalSec) };
  }

  get left(): TimedDistance {
    const { from, to } = this.seconds;
    if (!this.isTrimmed) return this.whole.run;
    const endSec = to < this.totalSec ? to : this.whole.run.durationSec;
    return {
      distanceM: this.metresBySecond[to] - this.metresBySecond[from] || 0,
      durationSec: Math.max(0, endSec - from),
    };
  }

  /** What jumps have added goes with any trim. */
  get lostM(): number {
    return this.isTrimmed ? this.whole.lostM : 0;
  }

  private get parsed(): Record<TrimEnd, Parsed<number | null>> {
    return { from: parseClock(this.draft.from), to: parseTrimEnd(this.draft.to, this.totalSec) };
  }

  private get isTrimmed(): boolean {
    return this.seconds.from > 0 || this.seconds.to < this.totalSec;
  }

  /** A handle's place on the moving clock. */
  movingMsAt(atSec: number): number {
    return onClockOf(this.whole.run, 0, atSec < this.totalSec ? atSec * 1000 : Infinity).endMs;
  }

  move(end: TrimEnd, atSec: number): void {
    const { from, to } = this.seconds;
    const [least, most] = end === 'from' ? [0, to] : [from, this.totalSec];
    const sec = clamp(least, most, Math.round(atSec));
    this.change(end === 'from' ? { from: formatClock(sec) } : { to: trimEndText(sec, this.totalSec) });
  }

  async submit(): Promise<void> {
    const whyNot = (end: TrimEnd) => {
      const { value, error } = this.parsed[end];
      return (
        error ?? ((value ?? 0) > this.totalSec ? ({ cause: 'pastTheEnd', endSec: this.totalSec } as const) : undefined)
      );
    };
    const { seconds } = this;
    const isEnough = isLongEnough(this.left);
    const cause = (this.parsed.to.value ?? Infinity) < seconds.from ? 'endsBeforeStart' : 'tooLittleLeft';
    const from = whyNot('from');
    this.errors = { from, to: whyNot('to') ?? (isEnough || from ? undefined : { cause }) };
    if (this.errors.from || this.errors.to) return;
    const toMs = seconds.to < this.totalSec ? seconds.to * 1000 : null;
    await this.finish(() => this.corrections.save(this.run.recording, { fromMs: seconds.from * 1000, toMs }));
  }
}
