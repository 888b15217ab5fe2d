// Android's back and the iOS swipe, with the events that react-native-screens sends for them.
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import wait from './wait';

/** The navigator's native screens, bottom first. */
export const nativeScreens = () =>
  screen.UNSAFE_root.findAll(({ type, props }) => type === 'RNSScreen' && props.screenId);

export async function hardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await wait();
}

/**
 * Starts a swipe on the screen that is in front now. Returns null if it takes none, and otherwise a
 * function that lands the swipe, whatever has been pushed since, and resolves to whether it bounced.
 */
export function beginSwipe() {
  const [under, swiped] = nativeScreens().slice(-2);
  if (!swiped || swiped.props.gestureEnabled === false) return null;
  act(() => {
    swiped.props.onWillDisappear();
    under.props.onWillAppear();
  });

  return async () => {
    const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } = swiped.props;
    const report = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
    act(() => report({ nativeEvent: { dismissCount: 1 } }));
    await wait();
    return Boolean(preventNativeDismiss);
  };
}

/** Resolves to whether the swipe bounced, or to undefined on a screen that takes none. */
export const swipeBack = async () => beginSwipe()?.();
