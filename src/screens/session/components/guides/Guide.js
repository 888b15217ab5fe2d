import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/ui/AppText';
import { useIsAppActive } from '../../../../hooks/useAppState';
import useIsInView from '../../../../hooks/useIsInView';
import useScreenFit from '../../../../hooks/useScreenFit';
import useTextScale from '../../../../hooks/useTextScale';
import { LIVE_TEXT } from '../../../../services/accessibility';
import { keepScreenOn } from '../../../../services/display';
import BlobStage from '../BlobStage';
import GuideScene from './GuideScene';
import useCues from './useCues';
import WritingBox from './WritingBox';

// The height that a scene needs, in blob widths, and the blob's own limits.
const STAGE = { scale: 1.7, smallest: 84, largest: 200 };
const STAGE_OVER_BOX = { scale: 1.05, smallest: 60, largest: 150 };
// Two lines, so that Pofu stays where it is when a cue wraps.
const CUE_HEIGHT = 68;

/** @param {{ guide: import('../../../../data/guides').Guide }} props */
export default function Guide({ guide, coping, color }) {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isRunning = useIsInView() && isAppActive;
  const { cue, swing } = useCues(guide.cues, isRunning);
  // Large text fills a small screen, and the cue matters more than the picture.
  const { isLargeText } = useScreenFit();
  const minHeight = CUE_HEIGHT * useTextScale();

  useEffect(
    () => (isRunning && guide.keepsScreenOn ? keepScreenOn() : undefined),
    [isRunning, guide],
  );

  return (
    <>
      <View style={[styles.guide, isLargeText && styles.cueFirst]}>
        <BlobStage isSnug {...(guide.hasWritingBox ? STAGE_OVER_BOX : STAGE)}>
          {(size) => <GuideScene {...{ guide, cue, swing, coping, color, size }} />}
        </BlobStage>
        <View style={[styles.cue, { minHeight }]}>
          <AppText testID="cue" {...LIVE_TEXT} variant={isLargeText ? 'heading' : 'title'} centered>
            {cue.text}
          </AppText>
        </View>
      </View>
      {/* Leaving the screen throws the box away, and with it whatever was written. */}
      {guide.hasWritingBox && isFocused && <WritingBox />}
    </>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, justifyContent: 'center' },
  cueFirst: { flexDirection: 'column-reverse' },
  cue: { justifyContent: 'center' },
});
