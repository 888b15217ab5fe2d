import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import CueWords from './CueWords';
import GuideScene from './GuideScene';
import useCues from './useCues';
import WritingBox from './WritingBox';
import { useIsAppActive } from '../../../../hooks/useAppState';
import useIsInView from '../../../../hooks/useIsInView';
import useScreenFit from '../../../../hooks/useScreenFit';
import { keepScreenOn } from '../../../../services/display';
import BlobStage from '../BlobStage';
import Showcase from '../Showcase';

// The height that a scene needs, in blob widths, and the blob's own limits.
const STAGE = { scale: 1.7, smallest: 52, largest: 200 };
const STAGE_OVER_BOX = { scale: 1.05, smallest: 52, largest: 150 };

/** @param {{ guide: import('../../../../data/guides').Guide }} props */
export default function Guide({ guide, coping, color }) {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isRunning = useIsInView() && isAppActive;
  const { cue, swing } = useCues(guide.cues, isRunning);
  // Large text fills a small screen, and the cue and the box matter more than the picture.
  const { isCramped, isLargeText } = useScreenFit();
  const hasScene = !(isLargeText && guide.hasWritingBox);

  useEffect(
    () => (isRunning && guide.keepsScreenOn ? keepScreenOn() : undefined),
    [isRunning, guide],
  );

  return (
    <>
      <Showcase style={isLargeText && styles.cueFirst}>
        {hasScene && (
          <BlobStage isSnug={!isCramped} {...(guide.hasWritingBox ? STAGE_OVER_BOX : STAGE)}>
            {(size) => <GuideScene {...{ guide, cue, swing, coping, color, size }} />}
          </BlobStage>
        )}
        <CueWords cue={cue} isRunning={isRunning} />
      </Showcase>
      {/* Leaving the screen throws the box away, and with it whatever was written. */}
      {guide.hasWritingBox && isFocused && <WritingBox />}
    </>
  );
}

const styles = StyleSheet.create({
  cueFirst: { flexDirection: 'column-reverse' },
});
