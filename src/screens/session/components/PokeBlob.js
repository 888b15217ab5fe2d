import { View } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import Blob from '../../../components/blob/Blob';
import { feelStroke } from '../../../services/haptics';
import useReduceMotion from '../../../stores/reduceMotion';
import { SPRINGS, spring } from '../../../theme/motion';

/** A blob that squishes when it is poked, and does nothing else. */
export default function PokeBlob(props) {
  const force = useReduceMotion() ? 0.25 : 1;
  const squash = useSharedValue(0);
  const pose = useAnimatedStyle(() => ({
    transform: [
      { scaleX: 1 + 0.14 * force * squash.get() },
      { scaleY: 1 - 0.2 * force * squash.get() },
    ],
  }));

  function handlePoke() {
    squash.set(1);
    squash.set(spring(0, SPRINGS.jelly));
    feelStroke();
  }

  return (
    <View testID="pofu" onStartShouldSetResponder={() => true} onResponderGrant={handlePoke}>
      <Blob {...props} pose={pose} />
    </View>
  );
}
