import { useEffect } from 'react';
import { View } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import Blob from '../../../../components/blob/Blob';
import BlobLayer from '../../../../components/blob/BlobLayer';
import { BLOB_BODY } from '../../../../data/drawings/body';
import { line } from '../../../../data/drawings/parts';
import { EMOTION_BY_ID } from '../../../../data/emotions';
import { faceOnResult, sizeOnResult } from '../../../../rules/session/faces';
import useReduceMotion from '../../../../stores/reduceMotion';
import { NIGHT } from '../../../../theme/colors';
import { SLIDE_MS, glide, later } from '../../../../theme/motion';

const SHRINK_MS = 1300;
const OUTLINE = [{ ...line(BLOB_BODY, NIGHT.muted, 1.5), strokeDasharray: '3 6' }];

/** Pofu shrinks with the relief, and the outline of its old size stays. Without relief it has none. */
export default function ShrinkingBlob({ session, size }) {
  const share = sizeOnResult(session);
  const reduceMotion = useReduceMotion();
  const scale = useSharedValue(reduceMotion ? share : 1);
  const pose = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => scale.set(later(2 * SLIDE_MS, glide(share, SHRINK_MS))), [scale, share]);

  const label = share < 1 ? 'Pofu, smaller than it was' : 'Pofu, still with you';
  return (
    <View testID="result-blob" accessible role="img" aria-label={label}>
      <Blob
        size={size}
        color={EMOTION_BY_ID[session.emotionId].color}
        face={faceOnResult(session)}
        pose={pose}
        around={share < 1 && <BlobLayer testID="outline" drawing={OUTLINE} />}
        hasShadow={false}
      />
    </View>
  );
}
