import { StyleSheet, View } from 'react-native';

import Note from './Note';
import Panel from './Panel';
import LevelChange from '../../../components/LevelChange';
import AppText from '../../../components/ui/AppText';
import useScreenFit from '../../../hooks/useScreenFit';
import { recentRows } from '../../../rules/stats/wording/recent';
import { NO_VALUE, averageText, levelText, numberText } from '../../../rules/wording';
import { CHART } from '../../../theme/colors';
import { SPACE } from '../../../theme/measures';

const COLUMNS = [
  { title: 'sessions', flex: 5 },
  { title: 'before, after', flex: 8 },
  { title: 'relief', flex: 4 },
];

const figure = (text) => <AppText variant="small">{text}</AppText>;

const figuresOf = ({ sessions, averageBefore, averageAfter, averageRelief }) => [
  figure(numberText(sessions)),
  sessions > 0 ? (
    <LevelChange
      session={{ before: levelText(averageBefore), after: levelText(averageAfter) }}
      variant="small"
      isInRow
    />
  ) : (
    figure(NO_VALUE)
  ),
  figure(averageText(averageRelief)),
];

const cells = (contents) =>
  COLUMNS.map(({ title, flex }, index) => (
    <View key={title} style={[styles.cell, { flex }]}>
      {contents[index]}
    </View>
  ));

/** A table or, where four columns don't fit, a sentence for each row. */
export default function RecentPanel({ stats }) {
  const isTable = !useScreenFit().isNarrow;

  return (
    <Panel
      title="Recent change"
      isEmpty={stats.totalSessions === 0}
      emptyText="Your weeks and months will sit side by side here"
    >
      <View style={styles.table}>
        {isTable && (
          <View aria-hidden style={styles.row}>
            <View style={styles.name} />
            {cells(
              COLUMNS.map(({ title }) => (
                <Note key={title} variant="caption">
                  {title}
                </Note>
              )),
            )}
          </View>
        )}
        {recentRows(stats).map(({ name, label, dates, period, summary }) => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${label}, ${dates}. ${summary}.`}
            testID={`period-${name}`}
            style={[isTable && styles.row, name === 'thisMonth' && styles.divided]}
          >
            <View style={isTable && styles.name}>
              <AppText variant="label">{label}</AppText>
              <Note variant="caption">{dates}</Note>
            </View>
            {isTable ? cells(figuresOf(period)) : figure(summary)}
          </View>
        ))}
      </View>
      <Note variant="caption">
        Before, after and relief are averages. Relief counts only the points that fell.
      </Note>
    </Panel>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 11 },
  cell: { alignItems: 'flex-end' },
  divided: { paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: CHART.empty },
});
