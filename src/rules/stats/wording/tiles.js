import { NO_VALUE, nounFor, numberText, percentText } from '../../wording';
import { RELIEF_PER_WORRY } from '../totals';

/** @typedef {{ value: string, label: string, caption?: string }} TileText */

const EMPTY_CAPTIONS = {
  sessions: 'One is enough to begin',
  days: 'Any day can be the first',
  cleared: 'Small reliefs add up',
  'calm-rate': 'Any answer is welcome',
  'current-streak': 'Come when you need to',
  'longest-streak': 'Nothing to keep up',
  taps: 'Pofu is ready for the first one',
};

const counted = (count, one, many, caption) => ({
  value: numberText(count),
  label: nounFor(count, one, many),
  caption,
});

const streak = (days, label) => ({
  value: numberText(days),
  label,
  caption: days > 0 ? `${nounFor(days, 'day')} in a row` : EMPTY_CAPTIONS['current-streak'],
});

/** @param {import('..').Stats} stats @returns {Record<string, TileText>} */
export function tileTexts(stats) {
  const { totalSessions, calmSessions } = stats;
  const tiles = {
    sessions: counted(totalSessions, 'session'),
    days: counted(stats.totalDays, 'day recorded', 'days recorded'),
    cleared: counted(
      stats.clearedWorries,
      'worry cleared',
      'worries cleared',
      `${RELIEF_PER_WORRY} points of relief each`,
    ),
    'calm-rate': {
      value: percentText(calmSessions, totalSessions),
      label: 'calm rate',
      caption: `${numberText(calmSessions)} of ${numberText(totalSessions)} ended lighter`,
    },
    'current-streak': streak(stats.currentStreak, 'current streak'),
    'longest-streak': streak(stats.longestStreak, 'longest streak'),
    taps: counted(stats.totalTaps, 'tap on Pofu', 'taps on Pofu'),
  };
  if (totalSessions > 0) return tiles;
  return Object.fromEntries(
    Object.entries(tiles).map(([id, { label }]) => [
      id,
      { value: NO_VALUE, label, caption: EMPTY_CAPTIONS[id] },
    ]),
  );
}
