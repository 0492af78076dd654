export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface NotificationsPort {
  permission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, unless it has been answered. */
  requestPermission(): Promise<NotificationPermission>;
  show(text: string, runId: string): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that stops listening. */
  listen(onTap: (runId: string) => void): () => void;
}
