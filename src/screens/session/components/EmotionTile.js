import { StyleSheet } from 'react-native';

import FeelingFace from '../../../components/FeelingFace';
import AppText from '../../../components/ui/AppText';
import Squishy from '../../../components/ui/Squishy';
import useScreenFit from '../../../hooks/useScreenFit';
import { startSession } from '../../../stores/sessionFlow';
import { DAY, INK } from '../../../theme/colors';
import { RADIUS, SPACE } from '../../../theme/measures';

export default function EmotionTile({ emotion: { id, label, color }, isChosen }) {
  const { isShort, isNarrow, isLargeText } = useScreenFit();

  return (
    <Squishy
      testID={`emotion-${id}`}
      aria-pressed={isChosen}
      accessibilityState={{ selected: isChosen }}
      style={[styles.cell, isNarrow && styles.tight, isLargeText && styles.half]}
      surfaceStyle={[
        styles.tile,
        !isShort && styles.tall,
        { backgroundColor: color, borderColor: isChosen ? INK : color },
      ]}
      onPress={() => startSession(id)}
    >
      <FeelingFace emotionId={id} size={isShort ? 52 : 64} />
      <AppText variant="tag" centered>
        {label}
      </AppText>
    </Squishy>
  );
}

const styles = StyleSheet.create({
  cell: { width: '25%', padding: SPACE.xs },
  tight: { padding: SPACE.xs / 2 },
  half: { width: '50%' },
  tile: {
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    boxShadow: DAY.shadow,
  },
  tall: { minHeight: 104 },
});
