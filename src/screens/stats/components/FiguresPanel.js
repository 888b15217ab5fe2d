import { StyleSheet, View } from 'react-native';

import Note from './Note';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import useScreenFit from '../../../hooks/useScreenFit';
import { SPACE } from '../../../theme/measures';

/** @param {{ figure: import('../../../rules/stats/wording/totals').Figure }} props */
function Figure({ figure: { id, value, unit, label, caption }, style }) {
  const number = (
    <AppText testID={`stat-${id}`} variant={caption ? 'title' : 'heading'}>
      {value}
    </AppText>
  );

  return (
    <View accessible style={[styles.figure, style]}>
      {unit ? (
        <View style={styles.withUnit}>
          {number}
          <AppText variant="label">{unit}</AppText>
        </View>
      ) : (
        number
      )}
      <AppText variant={caption ? 'label' : 'small'} shade={caption ? 'text' : 'muted'} centered>
        {label}
      </AppText>
      <Note variant="caption">{caption}</Note>
    </View>
  );
}

/** A card of rows of figures. With large text, each figure has a row of its own. */
export default function FiguresPanel({ rows, note }) {
  const { isLargeText } = useScreenFit();

  return (
    <Card style={styles.card}>
      {rows.map((row) => (
        <View key={row[0].id} style={isLargeText ? styles.column : styles.row}>
          {row.map((figure) => (
            <Figure key={figure.id} figure={figure} style={!isLargeText && styles.even} />
          ))}
        </View>
      ))}
      <Note centered>{note}</Note>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  row: { flexDirection: 'row' },
  column: { gap: SPACE.sm },
  figure: { alignItems: 'center' },
  even: { flex: 1 },
  withUnit: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
});
