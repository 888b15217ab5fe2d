import { useRef, useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet } from 'react-native';

import { roleProps } from '../../services/accessibility';
import { raiseShield } from '../../stores/tapShield';
import { PRESSED_SCALE, SPRINGS } from '../../theme/motion';

// React Native's own Animated: a screen has many buttons, and a worklet for each is slow to mount.
const SPRING = { ...SPRINGS.press, useNativeDriver: Platform.OS !== 'web', isInteraction: false };

/** Everything that can be pressed. `style` places the touch area; `surfaceStyle` is what squishes. */
export default function Squishy({
  role = 'button',
  onPress,
  disabled,
  shieldsUntilPause,
  surfaceStyle,
  children,
  ...props
}) {
  const target = useRef(null);
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue) => Animated.spring(scale, { ...SPRING, toValue }).start();

  function handlePress(event) {
    raiseShield(event, shieldsUntilPause ? target.current : null);
    onPress();
  }

  // In a browser, Pressable takes Space only as a button. A checkbox, radio or tab needs it too.
  function handleKeyDown(event) {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      ref={target}
      {...roleProps(role)}
      onKeyDown={handleKeyDown}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => springTo(PRESSED_SCALE)}
      onPressOut={() => springTo(1)}
      {...props}
    >
      <Animated.View
        style={[surfaceStyle, disabled && styles.disabled, { transform: [{ scale }] }]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
