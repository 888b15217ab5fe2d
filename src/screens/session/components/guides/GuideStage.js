import { StyleSheet, View } from 'react-native';

import Stage from '../../../../components/layout/Stage';
import AppText from '../../../../components/ui/AppText';
import { SPACE } from '../../../../theme/measures';
import useBlobSize from '../../useBlobSize';

// The stage is this many blobs across, which leaves room for what moves around the blob.
export const STAGE_SCALE = 1.7;

export const useGuideBlobSize = () => useBlobSize(425, 190);

/** A guide's animation over its cue. */
export default function GuideStage({ size, cue, children }) {
  return (
    <Stage style={styles.stage}>
      <View style={[styles.scene, { width: size * STAGE_SCALE, height: size * STAGE_SCALE }]}>
        {children}
      </View>
      <AppText testID="cue" aria-live="polite" variant="heading" centered>
        {cue}
      </AppText>
    </Stage>
  );
}

const styles = StyleSheet.create({
  stage: { gap: SPACE.xl },
  scene: { alignItems: 'center', justifyContent: 'center' },
});
