import { StyleSheet, View } from 'react-native';

import Sheet from './blob/Sheet';
import { FEELING_FACES } from '../data/drawings/faces';
import { EMOTION_BY_ID } from '../data/emotions';
import { RADIUS } from '../theme/measures';

const BOX = { x: 32, y: 28, width: 136, height: 136 };

/** A feeling's icon: Pofu's face for it, on a disc of its colour. */
export default function FeelingFace({ emotionId, size }) {
  const disc = { width: size, height: size, backgroundColor: EMOTION_BY_ID[emotionId].color };
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      <Sheet box={BOX} drawing={FEELING_FACES[emotionId].at(-1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill },
});
