import { StyleSheet, View } from 'react-native';

import CourseChart from './CourseChart';
import Note from './Note';
import Panel from './Panel';
import RunFigure from './RunFigure';
import usePhrase from '../../../hooks/usePhrase';
import { needText, runsOf, verdictText } from '../../../rules/stats/wording/trend';
import { SPACE } from '../../../theme/measures';

const SUPPORT = "You don't have to carry this alone: it may help to talk to someone you trust.";
const LATER_IDS = { before: 'stat-before', after: 'stat-after' };
const EARLIER_IDS = { before: 'stat-earlier-before' };

export default function TrendPanel({ stats }) {
  const encouragement = usePhrase('empty');
  const head = { title: verdictText(stats), titleID: 'trend' };
  if (stats.totalSessions === 0) return <Panel {...head} emptyText={encouragement} />;

  const runs = runsOf(stats);
  return (
    <Panel {...head}>
      <Note>{needText(stats)}</Note>
      <Note testID="support" shade="text">
        {stats.needsSupport && SUPPORT}
      </Note>
      {stats.past && <CourseChart stats={stats} />}
      <View style={styles.runs}>
        {runs.map((run) => (
          <RunFigure key={run.label} {...run} ids={run === runs.at(-1) ? LATER_IDS : EARLIER_IDS} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  runs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: SPACE.sm },
});
