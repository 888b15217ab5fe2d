import Slider from '@react-native-community/slider';
import { Platform, StyleSheet, View } from 'react-native';

import AppText from '../../../../components/ui/AppText';
import { MAX_LEVEL } from '../../../../data/limits';
import { roleProps } from '../../../../services/accessibility';
import { preventFling } from '../../../../services/fling';
import useDraft, { dispatch } from '../../../../stores/draft';
import { NIGHT, WHITE } from '../../../../theme/colors';
import { SPACE, TARGET } from '../../../../theme/measures';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = {
  increment: 5,
  decrement: -5,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: MAX_LEVEL,
  Home: -MAX_LEVEL,
};
// How far the thumb's centre stays from each end of the slider.
const TRACK_INSET = Platform.select({ ios: 14, android: 16, web: 10 });
const WEB_LOOK = Platform.select({
  web: { trackHeight: 8, thumbStyle: { boxShadow: `0 0 0 5px ${WHITE}` } },
});

const slideTo = (level) => dispatch({ type: 'slide', level });

export default function LevelSlider() {
  const before = useDraft((draft) => draft.before);
  const after = useDraft((draft) => draft.after);

  function handleStep(name, event) {
    if (!STEPS[name]) return;
    event?.preventDefault();
    slideTo(after + STEPS[name]);
  }

  return (
    <View>
      {/* The library's slider tells a browser no value and takes no keys, so this view does both. */}
      <View
        ref={preventFling}
        testID="slider"
        accessible
        {...roleProps('slider')}
        tabIndex={0}
        aria-label="How strong it is now"
        aria-valuemin={0}
        aria-valuemax={MAX_LEVEL}
        aria-valuenow={after}
        aria-valuetext={`${after}%, was ${before}%`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={(event) => handleStep(event.nativeEvent.actionName)}
        onKeyDown={(event) => handleStep(event.key, event)}
      >
        <View style={styles.track}>
          <View style={[styles.startMark, { left: `${before}%` }]} />
        </View>
        <Slider
          testID="slider-track"
          aria-hidden
          accessibilityRole="none"
          importantForAccessibility="no-hide-descendants"
          style={styles.slider}
          minimumValue={0}
          maximumValue={MAX_LEVEL}
          step={1}
          tapToSeek
          value={after}
          onValueChange={slideTo}
          minimumTrackTintColor={NIGHT.accent}
          maximumTrackTintColor={NIGHT.line}
          thumbTintColor={WHITE}
          {...WEB_LOOK}
        />
      </View>
      <View style={styles.caption}>
        <View style={{ flexGrow: before }} />
        <AppText variant="small" shade="muted">
          was {before}%
        </AppText>
        <View style={{ flexGrow: MAX_LEVEL - before }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The style reaches only a wrapper. In a row, Android's own thin view stretches to its height.
  slider: { height: TARGET, ...Platform.select({ android: { flexDirection: 'row' } }) },
  track: { position: 'absolute', top: 0, bottom: 0, left: TRACK_INSET, right: TRACK_INSET },
  startMark: {
    top: SPACE.md,
    width: 3,
    height: TARGET - SPACE.lg,
    marginLeft: -1.5,
    borderRadius: 2,
    backgroundColor: NIGHT.muted,
  },
  caption: { flexDirection: 'row', marginHorizontal: -SPACE.md, marginBottom: SPACE.xs },
});
