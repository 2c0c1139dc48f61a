import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A device with no motor simply stays still. */
export function buzzSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
