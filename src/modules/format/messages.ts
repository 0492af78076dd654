import type { CurveBasis, DetailKind, NoCurveReason } from '../../interfaces/details';
import type { Failure } from '../../interfaces/health';
import type { PurchaseOutcome } from '../../interfaces/purchases';

export const DISCLAIMER =
  'This app is not a substitute for medical advice. Talk to a doctor about your health, and before big changes to your training.';

export const SAVE_FAILED = 'This couldn’t be saved. Check that the phone has free space, and try again.';

export const NOTIFICATIONS_FAILED = 'The phone didn’t answer the request to notify. Try again.';

export const healthSettingsPath = (appName: string): string =>
  `In Settings, go to Privacy & Security, then Health, then ${appName}, and turn on all categories.`;

export const NO_SPLITS_MESSAGES: Record<NoCurveReason, string> = {
  typedIn: 'This run was typed in, so it has no splits.',
  noSamples: 'No splits, because Health has no distance samples or track for this run.',
  leftOut: 'No splits, because what they are made from is left out.',
  tooCoarse: 'No splits, because this run’s distance was saved in too few pieces.',
  distanceMismatch: 'No splits, because the distance recorded along the way does not add up to this run’s total.',
  tooManyHoles: 'No splits, because too much of this run has no recorded distance.',
  timeMismatch: 'No splits, because the recorded start, end and pauses do not match this run’s duration.',
  tooFast: 'No splits, because the recorded distance jumps faster than anyone can run.',
};

export const ESTIMATED_SPLITS_MESSAGES: Record<CurveBasis, string | null> = {
  samples: null,
  minutes: 'These are estimates, from distance by the minute.',
  track: 'These are estimates, from the GPS track.',
};

const KIND_NAMES: Record<DetailKind, string> = {
  distance: 'distance along the way',
  heartRate: 'heart rate along the way',
  steps: 'cadence',
  strideLength: 'stride length',
  groundContactTime: 'ground contact time',
  power: 'power',
  track: 'the GPS track',
};

export const leftOutMessage = (kinds: readonly DetailKind[]): string =>
  `Left out, as it is too large or couldn’t be read: ${kinds.map((kind) => KIND_NAMES[kind]).join(', ')}.`;

export const FAILURE_MESSAGES: Record<Failure, string> = {
  locked: 'Health can’t be read while the phone is locked.',
  timeout: 'Health didn’t answer.',
  health: 'Health reported an error.',
  storage: 'The app couldn’t use its storage. Check that the phone has free space and that the app is up to date.',
  app: 'Something went wrong in the app itself.',
};

export const PURCHASE_MESSAGES: Record<PurchaseOutcome, string> = {
  success: 'Unlocked. Every run now counts.',
  cancelled: 'Cancelled. You were not charged.',
  awaitingApproval: 'Your request is waiting for approval. Your runs unlock as soon as it is approved.',
  unconfirmed: 'The App Store has not confirmed a purchase. If you paid, your runs unlock as soon as it does.',
  nothingToRestore: 'Nothing to restore. This Apple Account has not bought the unlock.',
  refunded: 'Nothing to restore. The purchase was refunded.',
  restoreUnfinished: 'Restore didn’t finish. Try again when you are online and signed in.',
  unreachable: 'The App Store can’t be reached. Check your connection and try again.',
  restricted: 'Payments are restricted on this phone. Allow in-app purchases in Settings, under Screen Time.',
  notListed: 'The App Store does not list the unlock at the moment. Try again later.',
  error: 'The App Store reported an error. Try again in a moment.',
};
