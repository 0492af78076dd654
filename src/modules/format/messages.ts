import type { DetailKind } from '../../interfaces/details';
import type { Failure } from '../../interfaces/health';
import type { PurchaseOutcome } from '../../interfaces/purchases';
import { formatList, t } from './words';

export const disclaimer = (): string =>
  t(
    'This app is not a substitute for medical advice. Talk to a doctor about your health, and before big changes to your training.',
  );

export const healthSettingsPath = (app: string): string =>
  t('In Settings, go to Privacy & Security, then Health, then {app}, and turn on all categories.', { app });

export function skippedMessage(kinds: readonly DetailKind[]): string {
  const names = {
    distance: t('distance along the way'),
    heartRate: t('heart rate along the way'),
    steps: t('cadence'),
    strideLength: t('stride length'),
    groundContactTime: t('ground contact time'),
    power: t('power'),
    track: t('the GPS track'),
  };
  return t('Too large or unreadable, so left out: {kinds}.', { kinds: formatList(kinds.map((kind) => names[kind])) });
}

export const formatFailure = (failure: Failure): string =>
  ({
    locked: t('Health can’t be read while the phone is locked.'),
    timeout: t('Health didn’t answer.'),
    health: t('Health reported an error.'),
    storage: t('Check that the phone has free space and the app is up to date.'),
    app: t('Something went wrong in the app itself.'),
  })[failure];

export const formatPurchase = (outcome: PurchaseOutcome): string =>
  ({
    success: t('Unlocked. Every run now counts.'),
    cancelled: t('Cancelled. You were not charged.'),
    awaitingApproval: t('Your request is waiting for approval. Your runs unlock as soon as it is approved.'),
    unconfirmed: t('The App Store has not confirmed a purchase. If you paid, your runs unlock as soon as it does.'),
    unanswered: t('The App Store has not answered yet. You can try again, and are never charged twice.'),
    nothingToRestore: t('Nothing to restore. This Apple Account has not bought the unlock.'),
    refunded: t('Nothing to restore. The purchase was refunded.'),
    restoreUnfinished: t('Restore didn’t finish. Try again when you are online and signed in.'),
    unreachable: t('The App Store can’t be reached. Check your connection and try again.'),
    restricted: t('Payments are restricted on this phone. Allow in-app purchases in Settings, under Screen Time.'),
    notListed: t('The App Store does not list the unlock at the moment. Try again later.'),
    error: t('The App Store reported an error. Try again in a moment.'),
  })[outcome];
