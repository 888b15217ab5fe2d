import { AccessibilityInfo } from 'react-native';

/** Moves the screen reader to a view. Returns what to call when the view goes away. */
export function takeFocus(view) {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  return () => {};
}
