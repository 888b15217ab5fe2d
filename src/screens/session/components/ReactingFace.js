import { useMemo } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';

import BlobLayer from '../../../components/blob/BlobLayer';
import { FACE_BOX, withCheeks } from '../../../data/drawings/body';
import useDraft from '../../../stores/draft';

function Face({ face, isReaction, isReacting }) {
  const drawing = useMemo(() => withCheeks(face), [face]);
  const style = useAnimatedStyle(() => ({ opacity: isReacting.get() === isReaction ? 1 : 0 }));
  return (
    <BlobLayer
      testID={isReaction ? 'reaction' : 'face'}
      box={FACE_BOX}
      drawing={drawing}
      style={style}
    />
  );
}

/**
 * The face that `faceOf` gives for the draft. While the shared value `isReacting` is true, the
 * `reaction` takes its place, with no render.
 */
export default function ReactingFace({ faceOf, reaction, isReacting }) {
  return (
    <>
      <Face face={useDraft(faceOf)} isReaction={false} isReacting={isReacting} />
      <Face face={reaction} isReaction isReacting={isReacting} />
    </>
  );
}
