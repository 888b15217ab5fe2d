import { NO_VALUE, nounFor, numberText, percentText } from '../../wording';
import { RELIEF_PER_WORRY } from '../totals';

/** @typedef {{ id: string, value: string, label: string, unit?: string, caption?: string }} Figure */

const counted = (id, count, one, many) => ({
  id,
  value: numberText(count),
  label: nounFor(count, one, many),
});

/** @returns {Figure[]} Those of Result. A count that is not known is a dash. */
export const runningTotals = ({ totalSessions, totalDays, clearedWorries }) => [
  counted('sessions', totalSessions, 'session'),
  counted('days', totalDays, 'day'),
  counted('cleared', clearedWorries, 'worry cleared', 'worries cleared'),
];

const streak = (id, days, label) => ({
  id,
  value: numberText(days),
  label,
  unit: nounFor(days, 'day'),
});

/** @returns {Record<'main' | 'counts' | 'streaks', Figure[]>} The rows of figures on Stats. */
export function figuresOf(stats) {
  const { totalSessions, calmSessions } = stats;
  const [sessions, days, cleared] = runningTotals(stats);
  const shown = (...figures) =>
    totalSessions > 0 ? figures : figures.map(({ id, label }) => ({ id, label, value: NO_VALUE }));

  return {
    main: shown(
      {
        id: 'calm-rate',
        value: percentText(calmSessions, totalSessions),
        label: 'calm rate',
        caption: `${numberText(calmSessions)} of ${numberText(totalSessions)} eased`,
      },
      { ...cleared, caption: `${RELIEF_PER_WORRY} points each` },
    ),
    counts: shown(sessions, days, counted('taps', stats.totalTaps, 'tap')),
    streaks: shown(
      streak('current-streak', stats.currentStreak, 'current streak'),
      streak('longest-streak', stats.longestStreak, 'longest streak'),
    ),
  };
}
