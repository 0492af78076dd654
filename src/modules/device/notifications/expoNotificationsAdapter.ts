import type * as Notifications from 'expo-notifications';
import type { NotificationPermission, NotificationsPort } from '../../../interfaces/notifications';

/** All that the app may call. Nothing here asks for a push token, so nothing uses the network. */
export type NotificationsLibrary = Pick<
  typeof Notifications,
  | 'addNotificationResponseReceivedListener'
  | 'clearLastNotificationResponse'
  | 'getLastNotificationResponse'
  | 'getPermissionsAsync'
  | 'requestPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationHandler'
>;

/** By `ios.status`, as a provisional permission reads as undetermined in the general one. */
const PERMISSIONS: readonly NotificationPermission[] = ['undetermined', 'denied', 'granted', 'granted', 'granted'];

const permissionOf = ({ ios }: Notifications.NotificationPermissionsStatus) => PERMISSIONS[ios?.status ?? 0];

export const createNotificationsAdapter = (library: NotificationsLibrary): NotificationsPort => ({
  permission: async () => permissionOf(await library.getPermissionsAsync()),

  requestPermission: async () =>
    permissionOf(await library.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),

  async show(text, runId) {
    await library.scheduleNotificationAsync({ content: { body: text, data: { runId } }, trigger: null });
  },

  listen(onTap) {
    // The library's own handler would also play a sound and set a badge while the app is in the foreground.
    library.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    function receive(response: Notifications.NotificationResponse | null) {
      const runId = response?.notification.request.content.data?.runId;
      if (typeof runId !== 'string') return;
      library.clearLastNotificationResponse();
      onTap(runId);
    }
    const subscription = library.addNotificationResponseReceivedListener(receive);
    receive(library.getLastNotificationResponse());
    return () => subscription.remove();
  },
});
