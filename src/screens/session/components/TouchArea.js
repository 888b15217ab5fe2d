import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

import { preventFling } from '../../../services/fling';
import useDraft from '../../../stores/draft';

// In a browser, Gesture Handler reports Enter and Space as touches. They count as clicks instead.
const KEY_PRESS = Platform.OS === 'web' ? PointerType.KEY : null;

function activationProps(onActivate) {
  return Platform.select({
    ios: { onAccessibilityTap: onActivate },
    // TalkBack, a switch and a keyboard each click the view. A finger's click has a pointer type.
    android: {
      focusable: true,
      onClick: ({ nativeEvent }) => !nativeEvent.pointerType && onActivate(),
    },
    // A click with no pointer behind it comes from a keyboard or a screen reader.
    web: { onClick: (event) => event.detail === 0 && onActivate() },
  });
}

/**
 * The fixed area around the blob. The worklets in `touches` get every finger as it comes down,
 * moves and when the last one lifts. To a screen reader it is a button that speaks a draft `field`.
 */
export default function TouchArea({ field, hint, area, touches, onActivate, children }) {
  const level = useDraft((draft) => draft[field]);

  // Gesture.Tap would drop a finger that overlaps another.
  const gesture = useMemo(() => {
    const { onDown, onMove, onRelease } = touches;
    return Gesture.Manual()
      .onTouchesDown((event, manager) => {
        'worklet';
        if (event.pointerType === KEY_PRESS) return;
        // An active gesture keeps the scroll view around it from taking the finger. Only the
        // first finger activates it: iOS would set a running gesture back to its beginning.
        if (event.numberOfTouches === event.changedTouches.length) manager.activate();
        for (const touch of event.changedTouches) onDown(touch);
      })
      .onTouchesMove((event) => {
        'worklet';
        onMove?.(event.allTouches[0]);
      })
      .onTouchesUp((event, manager) => {
        'worklet';
        if (event.numberOfTouches === 0) manager.end();
      })
      .onTouchesCancelled((event, manager) => {
        'worklet';
        // After a palm or a call, iOS would leave the gesture running.
        manager.end();
      })
      .onFinalize(() => {
        'worklet';
        onRelease?.();
      });
  }, [touches]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={preventFling}
        testID="blob"
        accessible
        role="button"
        aria-label={`Pofu, ${level}%. ${hint}`}
        collapsable={false}
        style={[styles.area, area]}
        {...activationProps(onActivate)}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center', cursor: 'pointer' },
});
