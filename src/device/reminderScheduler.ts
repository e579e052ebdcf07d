export interface Reminder {
  notificationId: string;
  taskId: string;
  title: string;
  body: string;
  /** An ISO datetime in the future. */
  dueAt: string;
}

export interface ReminderScheduler {
  /** Prompts if the user has not decided yet. Resolves to whether notifications can be shown. */
  requestPermission(): Promise<boolean>;
  /** Resolves to whether notifications can be shown. Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Replaces a pending reminder that has the same `notificationId`. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Removes a pending or a delivered reminder. An unknown id is not an error. */
  cancelReminder(notificationId: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Reports each tapped reminder, including the one that launched the app. Returns an unsubscribe function. */
  subscribeToPresses(listener: (taskId: string) => void): () => void;
}
