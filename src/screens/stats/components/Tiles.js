import { StyleSheet, View } from 'react-native';

import Tile from './Tile';
import { RELIEF_PER_WORRY } from '../../../rules/stats/totals';
import { NO_VALUE, countOf, nounFor, percentText } from '../../../rules/wording';
import { PASTELS } from '../../../theme/colors';
import { SPACE } from '../../../theme/measures';

// `detail` says what the number counts; `emptyText` stands in for it before the first session.
const tilesOf = (stats) => [
  {
    id: 'sessions',
    icon: 'heart',
    color: PASTELS.coral,
    value: stats.totalSessions,
    label: nounFor(stats.totalSessions, 'session'),
    detail: 'Every one that you saved',
    emptyText: 'One is enough to begin',
  },
  {
    id: 'days',
    icon: 'calendar',
    color: PASTELS.sky,
    value: stats.totalDays,
    label: nounFor(stats.totalDays, 'day'),
    detail: 'With at least one session',
    emptyText: 'Any day can be the first',
  },
  {
    id: 'cleared',
    icon: 'sparkles',
    color: PASTELS.apricot,
    value: stats.clearedWorries,
    label: `${nounFor(stats.clearedWorries, 'worry', 'worries')} cleared`,
    detail: `One per ${RELIEF_PER_WORRY} of your ${countOf(stats.totalRelief, 'relief point')}`,
    emptyText: 'Small reliefs add up',
  },
  {
    id: 'calm-rate',
    icon: 'face-slightly-smiling',
    color: PASTELS.mint,
    value: percentText(stats.calmSessions, stats.totalSessions),
    label: 'calm rate',
    detail: `The feeling went down in ${stats.calmSessions} of ${stats.totalSessions}`,
    emptyText: 'Every answer is welcome',
  },
  {
    id: 'current-streak',
    icon: 'calendar-check',
    color: PASTELS.lilac,
    value: stats.currentStreak,
    label: 'current streak',
    detail: 'Days in a row, up to today or yesterday',
    emptyText: 'Come only when you need to',
  },
  {
    id: 'longest-streak',
    icon: 'calendar-range',
    color: PASTELS.orchid,
    value: stats.longestStreak,
    label: 'longest streak',
    detail: 'Your most days in a row',
    emptyText: 'There is nothing to keep up',
  },
  {
    id: 'taps',
    icon: 'pointer',
    color: PASTELS.olive,
    value: stats.totalTaps,
    label: nounFor(stats.totalTaps, 'tap'),
    detail: `On Pofu, in ${countOf(stats.totalSessions, 'session')}`,
    emptyText: 'Pofu is ready for the first one',
  },
];

export default function Tiles({ stats }) {
  const isEmpty = stats.totalSessions === 0;

  return (
    <View style={styles.tiles}>
      {tilesOf(stats).map(({ emptyText, ...tile }) => (
        <Tile key={tile.id} {...tile} {...(isEmpty && { value: NO_VALUE, detail: emptyText })} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
