import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { roleProps } from '../../services/accessibility';
import { raiseShield } from '../../stores/tapShield';
import { PRESSED_SCALE, SPRINGS, spring } from '../../theme/motion';

/** Everything that can be pressed. `style` places the touch area; `surfaceStyle` is what squishes. */
export default function Squishy({
  role = 'button',
  onPress,
  disabled,
  shieldsUntilPause = false,
  surfaceStyle,
  children,
  ...props
}) {
  const scale = useSharedValue(1);
  const squish = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(event) {
    raiseShield(event, shieldsUntilPause);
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
      {...roleProps(role)}
      onKeyDown={handleKeyDown}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => scale.set(spring(PRESSED_SCALE, SPRINGS.press))}
      onPressOut={() => scale.set(spring(1, SPRINGS.press))}
      {...props}
    >
      <Animated.View style={[surfaceStyle, disabled && styles.disabled, squish]}>
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
