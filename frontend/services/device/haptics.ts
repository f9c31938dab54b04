import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device that cannot vibrate is no reason to fail.
const ignore = (): void => undefined;

export function feelSelection(): void {
  selectionAsync().catch(ignore);
}

export function feelSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}
