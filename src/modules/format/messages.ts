import type { DetailKind } from '../../interfaces/details';
import type { Failure } from '../../interfaces/health';
import type { PurchaseOutcome } from '../../interfaces/purchases';

export const DISCLAIMER =
  'This app is not a substitute for medical advice. Talk to a doctor about your health, and before big changes to your training.';

export const SAVE_FAILED = 'This couldn’t be saved. Check that the phone has free space, and try again.';

export const NOTIFICATIONS_FAILED = 'The phone didn’t answer the request to notify. Try again.';

export const healthSettingsPath = (appName: string): string =>
  `In Settings, go to Privacy & Security, then Health, then ${appName}, and turn on all categories.`;

const KIND_NAMES: Record<DetailKind, string> = {
  distance: 'distance along the way',
  heartRate: 'heart rate along the way',
  steps: 'cadence',
  strideLength: 'stride length',
  groundContactTime: 'ground contact time',
  power: 'power',
  track: 'the GPS track',
};

export const skippedMessage = (kinds: readonly DetailKind[]): string =>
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
  unanswered: 'The App Store has not answered yet. You can try again, and are never charged twice.',
  nothingToRestore: 'Nothing to restore. This Apple Account has not bought the unlock.',
  refunded: 'Nothing to restore. The purchase was refunded.',
  restoreUnfinished: 'Restore didn’t finish. Try again when you are online and signed in.',
  unreachable: 'The App Store can’t be reached. Check your connection and try again.',
  restricted: 'Payments are restricted on this phone. Allow in-app purchases in Settings, under Screen Time.',
  notListed: 'The App Store does not list the unlock at the moment. Try again later.',
  error: 'The App Store reported an error. Try again in a moment.',
};
