/** `askable`: not allowed yet, and the system will still put the question. */
export type NotifyPermission = 'granted' | 'askable' | 'refused';

export type NotificationChannel = 'daily' | 'sprint';

export interface LocalNotification {
  id: string;
  at: number;
  title: string;
  body: string;
  channel: NotificationChannel;
  /** Handed back when the notification is tapped. */
  data: Record<string, string>;
}

/** Notifications that the phone shows by itself, and only while the app is out of sight. */
export interface Notifier {
  permission(): Promise<NotifyPermission>;
  ask(): Promise<NotifyPermission>;
  /** Opens the system's settings for this app. */
  openSettings(): void;
  /** Makes these the only ones waiting. If one is refused it rejects, after trying the others. */
  schedule(notifications: readonly LocalNotification[]): Promise<void>;
  /** Takes away the ones that have been shown. */
  clearShown(): Promise<void>;
  /** Also reports the tap that started the app. The data may come from another release. */
  onTap(listener: (data: Record<string, unknown>) => void): void;
}
