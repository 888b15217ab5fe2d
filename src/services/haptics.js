import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

// A device without haptics rejects the call. The visuals play all the same.
const skip = () => {};

export const feelTap = () => impactAsync(ImpactFeedbackStyle.Medium).catch(skip);
export const feelBurst = () => notificationAsync(NotificationFeedbackType.Success).catch(skip);
export const feelStroke = () => impactAsync(ImpactFeedbackStyle.Soft).catch(skip);
