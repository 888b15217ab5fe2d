import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import IconDisc from '../../../components/ui/IconDisc';
import useScreenFit from '../../../hooks/useScreenFit';
import { PASTELS } from '../../../theme/colors';
import { SPACE } from '../../../theme/measures';

export const MAIN_TILES = [
  { id: 'sessions', icon: 'heart', color: PASTELS.coral },
  { id: 'days', icon: 'calendar', color: PASTELS.sky },
  { id: 'cleared', icon: 'sparkles', color: PASTELS.apricot },
  { id: 'calm-rate', icon: 'leaf', color: PASTELS.mint },
];

export const LESSER_TILES = [
  { id: 'current-streak', icon: 'calendar-check', color: PASTELS.lilac },
  { id: 'longest-streak', icon: 'calendar-range', color: PASTELS.orchid },
  { id: 'taps', icon: 'pointer', color: PASTELS.olive },
];

/** Two columns of tiles. `texts` are from tileTexts. */
export default function Tiles({ tiles, texts }) {
  const { isNarrow, isLargeText } = useScreenFit();

  return (
    <View style={styles.tiles}>
      {tiles.map(({ id, icon, color }) => (
        <Card key={id} accessible style={[styles.tile, isLargeText && styles.whole]}>
          <View style={styles.top}>
            {!isNarrow && <IconDisc icon={icon} color={color} size={32} />}
            <View style={styles.words}>
              <AppText testID={`stat-${id}`} variant="title">
                {texts[id].value}
              </AppText>
              <AppText variant="tag">{texts[id].label}</AppText>
            </View>
          </View>
          {texts[id].caption && (
            <AppText variant="caption" shade="muted">
              {texts[id].caption}
            </AppText>
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: 10,
    paddingVertical: SPACE.sm,
    gap: 2,
  },
  whole: { flexBasis: '100%' },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
