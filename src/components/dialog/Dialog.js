import { useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { takeFocus } from '../../services/focus';
import { SCRIM, WHITE } from '../../theme/colors';
import { RADIUS, SPACE } from '../../theme/measures';
import { FADE_MS, glide } from '../../theme/motion';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Heading from '../ui/Heading';

export default function Dialog({ title, message, choices, answer }) {
  const insets = useSafeAreaInsets();
  const words = useRef(null);
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const backOut = () => answer('cancel');

  useEffect(() => {
    const returnFocus = takeFocus(words.current);
    Keyboard.dismiss();
    opacity.set(glide(1, FADE_MS));
    return returnFocus;
  }, [opacity]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      answer('cancel');
      return true;
    });
    return () => subscription.remove();
  }, [answer]);

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
        fade,
      ]}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={backOut}
        onKeyDown={(event) => event.key === 'Escape' && backOut()}
        style={styles.card}
      >
        <ScrollView alwaysBounceVertical={false} style={styles.scroller}>
          <View ref={words} accessible tabIndex={0} style={styles.words}>
            <Heading level={2} variant="heading" centered>
              {title}{' '}
            </Heading>
            <AppText shade="muted" centered>
              {message}
            </AppText>
          </View>
        </ScrollView>
        {choices.map(({ id, label, kind }) => (
          <Button key={id} testID={id} label={label} kind={kind} onPress={() => answer(id)} />
        ))}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    backgroundColor: SCRIM,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xl,
  },
  card: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    marginVertical: SPACE.lg,
    padding: SPACE.xxl,
    gap: SPACE.sm,
    borderRadius: RADIUS.xl,
    backgroundColor: WHITE,
  },
  scroller: { flexGrow: 0 },
  words: { gap: SPACE.sm, marginBottom: SPACE.md, outlineWidth: 0, outlineStyle: 'solid' },
});
