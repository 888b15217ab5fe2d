import Slider from '@react-native-community/slider';
import { Platform, StyleSheet, View } from 'react-native';

import sliderAccess from './sliderAccess';
import AppText from '../../../../components/ui/AppText';
import { MAX_LEVEL } from '../../../../data/limits';
import { preventFling } from '../../../../services/fling';
import useDraft, { dispatch } from '../../../../stores/draft';
import { NIGHT, WHITE } from '../../../../theme/colors';
import { SPACE, TARGET } from '../../../../theme/measures';

// How far the thumb's centre stays from each end of the slider.
const TRACK_INSET = Platform.select({ ios: 14, android: 16, web: 10 });
const WEB_LOOK = Platform.select({
  web: { trackHeight: 8, thumbStyle: { boxShadow: `0 0 0 5px ${WHITE}` } },
});

const slideTo = (level) => dispatch({ type: 'slide', level });

export default function LevelSlider() {
  const before = useDraft((draft) => draft.before);
  const after = useDraft((draft) => draft.after);
  const access = sliderAccess({ before, after }, slideTo);

  return (
    <View>
      <View ref={preventFling} testID="slider" {...access.frame}>
        <View style={styles.track}>
          <View style={[styles.startMark, { left: `${before}%` }]} />
        </View>
        <Slider
          testID="slider-track"
          {...access.slider}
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
