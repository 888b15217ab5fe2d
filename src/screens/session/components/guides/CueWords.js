import { StyleSheet, View } from 'react-native';

import BreathCount from './BreathCount';
import AppText from '../../../../components/ui/AppText';
import useScreenFit from '../../../../hooks/useScreenFit';
import { LIVE_TEXT } from '../../../../services/accessibility';
import { SPACE } from '../../../../theme/measures';
import { FIXED_TYPE } from '../../../../theme/type';

// Two lines, so that Pofu stays where it is when a cue wraps.
const ROOM = { title: 68, heading: 50, body: 44 };

/**
 * A cue's text or, if it has a `word`, that word and a count over its text.
 * @param {{ cue: import('../../../../data/guides').Cue }} props
 */
export default function CueWords({ cue: { text, word, breath, ms }, isRunning }) {
  const { textScale, isCramped, isLargeText } = useScreenFit();
  const leading = isLargeText || isCramped ? 'heading' : 'title';
  const variant = word ? 'body' : leading;
  const minHeight = ROOM[variant] * textScale;

  return (
    <View style={[styles.words, isCramped && styles.besideBlob]}>
      {word && (
        <>
          <AppText
            testID={breath && 'breath'}
            allowFontScaling={false}
            style={FIXED_TYPE.shortNumber}
          >
            {word}
          </AppText>
          <BreathCount key={text} ms={breath ? ms : 0} isRunning={isRunning} />
        </>
      )}
      <View style={[!word && styles.middle, { minHeight }]}>
        <AppText
          testID="cue"
          {...LIVE_TEXT}
          variant={variant}
          shade={word ? 'muted' : 'text'}
          centered
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  besideBlob: { width: '55%' },
  middle: { justifyContent: 'center' },
});
