import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/ui/AppText';
import useScreenFit from '../../../hooks/useScreenFit';
import { levelsText, overviewOpening } from '../../../rules/stats/wording/overview';
import { levelText } from '../../../rules/wording';
import { SPACE } from '../../../theme/measures';

/** In pieces, since a phone gives a Text inside another no view, and so no test id, of its own. */
export default function OverviewTitle({ stats }) {
  const columnGap = SPACE.xs * useScreenFit().textScale;
  const opening = overviewOpening(stats);
  const isEmpty = stats.totalSessions === 0;

  const level = (word, name, average) => (
    <View style={styles.words}>
      <AppText variant="strong" style={{ marginRight: columnGap }}>
        {word}
      </AppText>
      <AppText testID={`stat-${name}`} variant="strong">
        {levelText(average)}
      </AppText>
      {!isEmpty && <AppText variant="strong">%</AppText>}
    </View>
  );

  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={isEmpty ? 'Before and after' : `${opening} ${levelsText(stats)}`}
      style={[styles.words, styles.title, { columnGap }]}
    >
      <AppText variant="strong">{opening}</AppText>
      {level('from', 'before', stats.averageBefore)}
      {level('to', 'after', stats.averageAfter)}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexWrap: 'wrap' },
  words: { flexDirection: 'row' },
});
