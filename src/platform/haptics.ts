import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { Haptics } from './types';

// A phone that cannot vibrate has lost nothing.
const quietly = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics: Haptics = {
  tap: () => quietly(impactAsync(ImpactFeedbackStyle.Light)),
  success: () => quietly(notificationAsync(NotificationFeedbackType.Success)),
  failure: () => quietly(notificationAsync(NotificationFeedbackType.Error)),
};
