import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import BlobFace from '../../../../components/blob/BlobFace';

export const WINCE_MS = 320;

/** The face that Strength's blob makes: a wince when hit, and otherwise one to suit the level. */
export default function HitFaces({ wince, burst, level }) {
  const face = useDerivedValue(() => {
    if (wince.get() < 1 || burst.get() < 0.8) return 'hit';
    return level.get() >= 0.5 ? 'upset' : 'uneasy';
  });
  const hit = useAnimatedStyle(() => ({ opacity: face.get() === 'hit' ? 1 : 0 }));
  const upset = useAnimatedStyle(() => ({ opacity: face.get() === 'upset' ? 1 : 0 }));
  const uneasy = useAnimatedStyle(() => ({ opacity: face.get() === 'uneasy' ? 1 : 0 }));

  return (
    <>
      <BlobFace face="uneasy" style={uneasy} />
      <BlobFace face="upset" style={upset} />
      <BlobFace face="hit" style={hit} />
    </>
  );
}
