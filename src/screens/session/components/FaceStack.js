import { useAnimatedStyle } from 'react-native-reanimated';

import BlobLayer from '../../../components/blob/BlobLayer';

function Face({ drawing, index, shown }) {
  const style = useAnimatedStyle(() => ({ opacity: shown.get() === index ? 1 : 0 }));
  return <BlobLayer drawing={drawing} style={style} />;
}

/** Draws all the `faces`, and shows the one at the shared value `shown`, with no render. */
export default function FaceStack({ faces, shown }) {
  return faces.map((drawing, index) => (
    <Face key={index} drawing={drawing} index={index} shown={shown} />
  ));
}
