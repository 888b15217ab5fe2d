import { useEffect, useRef } from 'react';
import { ActivityIndicator, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MODAL } from '../../services/accessibility';
import { takeFocus } from '../../services/focus';
import { backOutOfDialog } from '../../stores/dialogs';
import { DAY, SCRIM, WHITE } from '../../theme/colors';
import { RADIUS, SPACE } from '../../theme/measures';
import { FADE_MS, glide } from '../../theme/motion';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Heading from '../ui/Heading';

/** A question or, with no `choices`, a sign that the app is busy. */
export default function Dialog({ title, message, renderOptions, choices, answer }) {
  const insets = useSafeAreaInsets();
  const words = useRef(null);
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const returnFocus = takeFocus(words.current);
    Keyboard.dismiss();
    opacity.set(glide(1, FADE_MS));
    return returnFocus;
  }, [opacity]);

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
        {...MODAL}
        aria-label={title}
        onAccessibilityEscape={backOutOfDialog}
        onKeyDown={(event) => event.key === 'Escape' && backOutOfDialog()}
        style={styles.card}
      >
        <ScrollView alwaysBounceVertical={false} style={styles.scroller}>
          <View ref={words} accessible tabIndex={0} style={styles.words}>
            <Heading level={2} variant="heading" centered>
              {title}{' '}
            </Heading>
            {message && (
              <AppText shade="muted" centered>
                {message}
              </AppText>
            )}
            {!choices && <ActivityIndicator aria-label={title} color={DAY.accent} />}
          </View>
        </ScrollView>
        {renderOptions?.(answer)}
        {choices?.map(({ id, label, kind }) => (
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
