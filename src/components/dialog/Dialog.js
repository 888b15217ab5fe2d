import { useEffect, useRef } from 'react';
import { ActivityIndicator, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import useScreenFit from '../../hooks/useScreenFit';
import { MODAL } from '../../services/accessibility';
import { takeFocus } from '../../services/focus';
import { backOutOfDialog } from '../../stores/dialogs';
import { DAY, FAINT_SCRIM, SCRIM, WHITE } from '../../theme/colors';
import { RADIUS, SPACE } from '../../theme/measures';
import { FADE_MS } from '../../theme/motion';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Heading from '../ui/Heading';

// Only the start is given, so a dialog is visible even if its animation is lost.
const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: FADE_MS };

/** A question or, with no `choices`, a sign that the app is busy. */
export default function Dialog({ title, message, isLow, renderOptions, choices, answer }) {
  const { insets } = useScreenFit();
  const margin = isLow ? SPACE.sm : SPACE.xl;
  const words = useRef(null);

  useEffect(() => {
    const returnFocus = takeFocus(words.current);
    Keyboard.dismiss();
    return returnFocus;
  }, []);

  const buttons = choices?.map(({ id, label, kind }) => (
    <Button key={id} testID={id} label={label} kind={kind} onPress={() => answer(id)} />
  ));
  // In a short window, a button that destroys something comes into view only after the words.
  const firstPinned = choices && choices.findLastIndex(({ kind }) => kind === 'danger') + 1;

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        isLow && styles.low,
        {
          paddingTop: insets.top,
          paddingRight: insets.right + margin,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left + margin,
        },
        FADE_IN,
      ]}
    >
      <View
        role="dialog"
        {...MODAL}
        aria-label={title}
        onAccessibilityEscape={backOutOfDialog}
        onKeyDown={(event) => event.key === 'Escape' && backOutOfDialog()}
        style={[styles.card, isLow && styles.lowCard]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          <View ref={words} accessible tabIndex={0} style={styles.words}>
            <Heading level={2} variant="heading" centered>
              {title}{' '}
            </Heading>
            {message && (
              <AppText variant={isLow ? 'small' : 'body'} shade="muted" centered>
                {message}
              </AppText>
            )}
            {!choices && <ActivityIndicator aria-label={title} color={DAY.accent} />}
          </View>
          {buttons?.slice(0, firstPinned)}
        </ScrollView>
        {renderOptions?.(answer)}
        {buttons?.slice(firstPinned)}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    backgroundColor: SCRIM,
    alignItems: 'center',
    justifyContent: 'center',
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
  low: { justifyContent: 'flex-end', backgroundColor: FAINT_SCRIM },
  lowCard: { marginVertical: SPACE.xs, paddingVertical: SPACE.md },
  // As wide as the card, so that it does not cut off a button's shadow.
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.xxl },
  content: { paddingHorizontal: SPACE.xxl, gap: SPACE.sm },
  words: { gap: SPACE.sm, marginBottom: SPACE.md, outlineWidth: 0, outlineStyle: 'solid' },
});
