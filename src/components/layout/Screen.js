import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';

import useScreenFit from '../../hooks/useScreenFit';
import { ToneContext } from '../../hooks/useTone';
import { DAY } from '../../theme/colors';
import { COLUMN_WIDTH, SPACE } from '../../theme/measures';
import { FADE_MS } from '../../theme/motion';
import Banner from '../ui/Banner';

/**
 * The frame of every screen. The `footer`, with any `error` over it, stays above the keyboard. A
 * `backdrop` lies behind all that, and may fill the window.
 * @param {{ error?: import('../../services/failures').Failure }} props
 */
export default function Screen({ testID, tone = DAY, backdrop, error, footer, children }) {
  const { insets, isShort } = useScreenFit();
  const paddingBottom = Math.max(insets.bottom + SPACE.sm, isShort ? SPACE.lg : SPACE.footer);
  const hasFooter = Boolean(footer || error);

  return (
    <ToneContext value={tone}>
      <LinearGradient
        testID={testID}
        colors={tone.ground}
        style={[styles.ground, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        {backdrop}
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the home bar, so it may cover the footer's room for it too.
          keyboardVerticalOffset={hasFooter ? SPACE.sm - paddingBottom : 0}
          style={[styles.column, { paddingTop: insets.top }]}
        >
          {children}
          {hasFooter && (
            <View style={[styles.footer, { paddingBottom }]}>
              <Banner {...error} />
              {footer}
            </View>
          )}
        </KeyboardAvoidingView>
      </LinearGradient>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  ground: {
    flex: 1,
    alignItems: 'center',
    // The navigator draws no transitions in a browser. This one plays each time a screen is shown.
    ...Platform.select({
      web: { animationKeyframes: [{ from: { opacity: 0 } }], animationDuration: `${FADE_MS}ms` },
    }),
  },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
  footer: { paddingHorizontal: SPACE.xxl, paddingTop: SPACE.sm, gap: SPACE.sm },
});
