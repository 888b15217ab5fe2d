import { AccessibilityInfo } from 'react-native';

import { FADE_MS } from '../theme/motion';

/** Moves the screen reader to a view once it has faded in. Call the result when the view goes. */
export function takeFocus(view) {
  const timer = setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'), FADE_MS);
  return () => clearTimeout(timer);
}
