import type { NoSplitsReason } from '../../interfaces/details';
import type { SyncFailure } from '../../interfaces/health';
import type { PurchaseOutcome } from '../../interfaces/purchases';

export const DISCLAIMER =
  'This app is not a substitute for medical advice. Talk to a doctor about your health, and before big changes to your training.';

export const NO_SPLITS_MESSAGES: Record<NoSplitsReason, string> = {
  typedIn: 'This run was typed in, so it has no splits.',
  noSamples: 'No splits, because Health has no distance samples or route for this run.',
  tooCoarse: 'No splits, because this run’s distance was saved in too few pieces.',
  distanceMismatch: 'No splits, because the distance recorded along the way does not add up to this run’s total.',
  timeMismatch: 'No splits, because the recorded start, end and pauses do not match this run’s duration.',
  tooFast: 'No splits, because the recorded distance jumps faster than anyone can run.',
  tooLarge: 'This run is too large to detail, so only its totals are shown.',
};

export const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  locked: 'Health can’t be read while the phone is locked.',
  storage: 'The app couldn’t use its storage. Check that the phone has free space and that the app is up to date.',
  health: 'Health didn’t answer.',
};

export const PURCHASE_MESSAGES: Record<PurchaseOutcome, string> = {
  success: 'Unlocked. Every run now counts.',
  cancelled: 'Cancelled. You were not charged.',
  awaitingApproval: 'Awaiting approval. Your runs unlock as soon as the purchase is approved.',
  nothingToRestore: 'Nothing to restore. This Apple Account has not bought the unlock.',
  unreachable: 'The App Store can’t be reached. Check your connection and try again.',
  error: 'The App Store reported an error. Try again in a moment.',
};
