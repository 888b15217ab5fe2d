import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import IconDisc from '../../../components/ui/IconDisc';
import useScreenFit from '../../../hooks/useScreenFit';
import { NO_VALUE } from '../../../rules/wording';
import { SPACE } from '../../../theme/measures';

/** Two columns of tiles, from tileContents.js. While `isEmpty`, each has a dash and its `emptyText`. */
export default function Tiles({ tiles, isEmpty }) {
  const { isNarrow, isLargeText } = useScreenFit();

  return (
    <View style={styles.tiles}>
      {tiles.map(({ id, icon, color, value, label, detail, emptyText }) => (
        <Card key={id} accessible style={[styles.tile, isLargeText && styles.whole]}>
          {!isNarrow && <IconDisc icon={icon} color={color} size={36} />}
          <View style={styles.words}>
            <AppText testID={`stat-${id}`} variant="title">
              {isEmpty ? NO_VALUE : value}
            </AppText>
            <AppText variant="tag">{label}</AppText>
            {(isEmpty || detail) && (
              <AppText variant="caption" shade="muted">
                {isEmpty ? emptyText : detail}
              </AppText>
            )}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: { flexGrow: 1, flexBasis: '40%', flexDirection: 'row', padding: SPACE.md, gap: SPACE.sm },
  whole: { flexBasis: '100%' },
  words: { flex: 1 },
});
