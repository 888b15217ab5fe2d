import { Platform } from 'react-native';

// VoiceOver gets no trait from these roles, only from the older prop's names for them.
const IOS_ROLES = { slider: 'adjustable', tab: 'button', tablist: 'tabbar' };

export const roleProps = (role) =>
  Platform.OS === 'ios' && IOS_ROLES[role] ? { accessibilityRole: IOS_ROLES[role] } : { role };

/** Has a Text spoken when it changes. On Android, only View understands `aria-live`. */
export const LIVE_TEXT = Platform.select({
  web: { 'aria-live': 'polite' },
  default: { accessibilityLiveRegion: 'polite' },
});

/** Keeps a screen reader inside a View. On a phone, View ignores `aria-modal`. */
export const MODAL = Platform.select({
  web: { 'aria-modal': true },
  default: { accessibilityViewIsModal: true },
});
