export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** When it appears, in milliseconds since the epoch. */
  triggerTime: number;
  /** The appointment that a tap opens. */
  appointmentId: string;
}

export interface LocalNotifications {
  /** Prompts if the system still allows it. Resolves to whether notifications may appear. */
  requestPermission(): Promise<boolean>;
  listScheduledIds(): Promise<string[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes the scheduled notifications, and those that are already in the tray. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including one that started the app. Returns the unsubscribe function. */
  onTap(handler: (appointmentId: string) => void): () => void;
}
