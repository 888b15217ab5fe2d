import { StyleSheet, View } from 'react-native';

import Note from './Note';
import Panel from './Panel';
import AppText from '../../../components/ui/AppText';
import useScreenFit from '../../../hooks/useScreenFit';
import { recentRows } from '../../../rules/stats/wording/recent';
import { averageText, numberText } from '../../../rules/wording';
import { SPACE } from '../../../theme/measures';

/** A table or, where its columns don't fit, a sentence for each row. */
export default function RecentPanel({ stats }) {
  const { isNarrow, textScale } = useScreenFit();
  const cells = (sessions, relief, props) => [
    <AppText key="sessions" style={[styles.cell, { width: 56 * textScale }]} {...props}>
      {sessions}
    </AppText>,
    <AppText key="relief" style={[styles.cell, { width: 92 * textScale }]} {...props}>
      {relief}
    </AppText>,
  ];
  const columns = !isNarrow && (
    <View aria-hidden style={styles.row}>
      {cells('sessions', 'average relief', { variant: 'caption', shade: 'muted' })}
    </View>
  );

  function renderRow({ name, label, dates, period, summary }, index) {
    // Each period is followed by the one that it is compared with.
    const look = index % 2 === 0 ? { variant: 'label' } : { variant: 'small', shade: 'muted' };
    return (
      <View
        key={name}
        accessible
        role="group"
        aria-label={`${label}, ${dates}. ${summary}.`}
        testID={`period-${name}`}
        style={[!isNarrow && styles.row, index % 2 === 1 && styles.compared]}
      >
        <AppText {...look} style={!isNarrow && styles.name}>
          {label}
        </AppText>
        {isNarrow ? (
          <Note>{summary}</Note>
        ) : (
          cells(numberText(period.sessions), averageText(period.averageRelief), look)
        )}
      </View>
    );
  }

  return (
    <Panel
      title="Recent change"
      aside={columns}
      emptyText={stats.totalSessions === 0 && 'Your weeks and months will sit side by side here'}
    >
      {recentRows(stats).map(renderRow)}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  compared: { marginTop: -SPACE.xs },
  name: { flex: 1 },
  cell: { textAlign: 'right' },
});
