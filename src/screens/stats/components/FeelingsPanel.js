import { StyleSheet, View } from 'react-native';

import Panel from './Panel';
import useShortList from './useShortList';
import FeelingFace from '../../../components/FeelingFace';
import AppText from '../../../components/ui/AppText';
import { EMOTION_BY_ID } from '../../../data/emotions';
import useScreenFit from '../../../hooks/useScreenFit';
import { numberText } from '../../../rules/wording';
import { SPACE } from '../../../theme/measures';

const TITLE = 'Frequent feelings';

export default function FeelingsPanel({ rows }) {
  const { shown, toggle } = useShortList(TITLE, rows, 3);
  const { isLargeText } = useScreenFit();

  return (
    <Panel
      title={TITLE}
      aside={toggle}
      emptyText={rows.length === 0 && 'All eight are welcome here'}
    >
      <View style={styles.grid}>
        {shown.map(({ emotionId, count }) => (
          <View key={emotionId} accessible style={isLargeText ? styles.line : styles.cell}>
            <FeelingFace emotionId={emotionId} size={52} />
            <AppText variant="label">{EMOTION_BY_ID[emotionId].label}</AppText>
            <AppText variant="small">{numberText(count)}</AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  cell: { width: '33.3%', alignItems: 'center' },
  line: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
});
