import type {
  NotificationHandler,
  NotificationPermissionsStatus,
  NotificationRequestInput,
  NotificationResponse,
} from 'expo-notifications';
import type { NotificationsLibrary } from '../src/modules/device/notifications/expoNotificationsAdapter';

/** In the order of `IosAuthorizationStatus`. */
export const PERMISSION_STATES = ['not determined', 'denied', 'allowed', 'provisional'] as const;
export type PermissionState = (typeof PERMISSION_STATES)[number];

export type ShownNotification = NotificationRequestInput['content'];

function statusOf(state: PermissionState) {
  // As in the library, a provisional permission is "undetermined" and not granted.
  const status = state === 'allowed' ? 'granted' : state === 'denied' ? 'denied' : 'undetermined';
  const ios = { status: PERMISSION_STATES.indexOf(state) };
  return {
    status,
    granted: state === 'allowed',
    canAskAgain: state !== 'denied',
    expires: 'never',
    ios,
  } as NotificationPermissionsStatus;
}

const responseTo = (content: ShownNotification) =>
  ({
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { request: { content } },
  }) as NotificationResponse;

/** Takes the place of expo-notifications, and of the system behind it. */
export class NotificationsStandIn {
  permission: PermissionState = 'not determined';
  /** What the runner does at the prompt. */
  answer: PermissionState = 'allowed';
  prompts = 0;
  readonly shown: ShownNotification[] = [];

  private onShow: ((notification: ShownNotification) => void) | null = null;
  /** The library starts with one that shows everything. */
  private handler: NotificationHandler | null = {
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: true,
    }),
  };
  private lastResponse: NotificationResponse | null = null;
  private readonly listeners = new Set<(response: NotificationResponse) => void>();

  constructor(private readonly isForeground: () => boolean) {}

  watch(onShow: (notification: ShownNotification) => void): void {
    this.onShow = onShow;
  }

  /** With no app listening, this is the tap that launches it. */
  tap(notification: ShownNotification): void {
    const response = (this.lastResponse = responseTo(notification));
    this.listeners.forEach((listener) => listener(response));
  }

  readonly library: NotificationsLibrary = {
    getPermissionsAsync: async () => statusOf(this.permission),

    requestPermissionsAsync: async () => {
      if (this.permission === 'not determined') {
        this.prompts++;
        this.permission = this.answer;
      }
      return statusOf(this.permission);
    },

    setNotificationHandler: (handler) => void (this.handler = handler),

    // Without permission, or in the foreground without a handler that asks for a banner, it resolves and shows nothing.
    scheduleNotificationAsync: async ({ content, trigger }) => {
      if (trigger !== null) throw new Error('The stand-in shows only immediate notifications.');
      const isLetThrough =
        !this.isForeground() ||
        (await this.handler?.handleNotification(responseTo(content).notification))?.shouldShowBanner;
      if (isLetThrough && (this.permission === 'allowed' || this.permission === 'provisional')) {
        this.shown.push(content);
        this.onShow?.(content);
      }
      return String(this.shown.length);
    },

    addNotificationResponseReceivedListener: (listener) => {
      this.listeners.add(listener);
      return { remove: () => void this.listeners.delete(listener) };
    },

    getLastNotificationResponse: () => this.lastResponse,
    clearLastNotificationResponse: () => void (this.lastResponse = null),
  };
}
