import { StyleSheet, View } from 'react-native';

import ManageButton from './ManageButton';
import { pickCoping } from './useChoices';
import CopingDisc from '../../../../components/CopingDisc';
import AppText from '../../../../components/ui/AppText';
import Squishy from '../../../../components/ui/Squishy';
import useScreenFit from '../../../../hooks/useScreenFit';
import { shownName } from '../../../../rules/copings/names';
import { DAY } from '../../../../theme/colors';
import { RADIUS, SPACE } from '../../../../theme/measures';

/**
 * The user's copings in their order, and the way to edit them: two to a row, or one with large
 * text.
 */
export default function CopingTiles({ copings }) {
  const { isShort, isLargeText } = useScreenFit();
  const cell = [styles.cell, !isLargeText && styles.half];

  return (
    <View style={styles.grid}>
      {copings.map((coping) => (
        <Squishy
          key={coping.id}
          testID={`coping-${coping.id}`}
          style={cell}
          surfaceStyle={[styles.tile, !isShort && styles.tall]}
          onPress={() => pickCoping(coping)}
        >
          <CopingDisc coping={coping} size={isShort ? 32 : 36} />
          <AppText variant="label" style={styles.name}>
            {shownName(coping)}
          </AppText>
        </Squishy>
      ))}
      <ManageButton style={copings.length % 2 === 0 ? styles.cell : cell} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '100%', padding: SPACE.xs, justifyContent: 'center' },
  half: { width: '50%' },
  tile: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
    backgroundColor: DAY.surface,
    boxShadow: DAY.shadow,
  },
  tall: { minHeight: 64 },
  name: { flex: 1 },
});
