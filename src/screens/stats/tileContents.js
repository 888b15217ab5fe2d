import { RELIEF_PER_WORRY } from '../../rules/stats/totals';
import { nounFor, numberText, percentText } from '../../rules/wording';
import { PASTELS } from '../../theme/colors';

export const mainTiles = ({ totalSessions, totalDays, clearedWorries, calmSessions }) => [
  {
    id: 'sessions',
    icon: 'heart',
    color: PASTELS.coral,
    value: numberText(totalSessions),
    label: nounFor(totalSessions, 'session'),
    emptyText: 'One is enough to begin',
  },
  {
    id: 'days',
    icon: 'calendar',
    color: PASTELS.sky,
    value: numberText(totalDays),
    label: `${nounFor(totalDays, 'day')} recorded`,
    emptyText: 'Any day can be the first',
  },
  {
    id: 'cleared',
    icon: 'sparkles',
    color: PASTELS.apricot,
    value: numberText(clearedWorries),
    label: `${nounFor(clearedWorries, 'worry', 'worries')} cleared`,
    detail: `${RELIEF_PER_WORRY} points of relief clear one`,
    emptyText: 'Small reliefs add up',
  },
  {
    id: 'calm-rate',
    icon: 'face-slightly-smiling',
    color: PASTELS.mint,
    value: percentText(calmSessions, totalSessions),
    label: 'calm rate',
    detail: `${numberText(calmSessions)} of ${numberText(totalSessions)} ended lighter`,
    emptyText: 'Every answer is welcome',
  },
];

export const lesserTiles = ({ currentStreak, longestStreak, totalTaps }) => [
  {
    id: 'current-streak',
    icon: 'calendar-check',
    color: PASTELS.lilac,
    value: numberText(currentStreak),
    label: 'current streak',
    detail: `${nounFor(currentStreak, 'day')} in a row`,
    emptyText: 'Come only when you need to',
  },
  {
    id: 'longest-streak',
    icon: 'calendar-range',
    color: PASTELS.orchid,
    value: numberText(longestStreak),
    label: 'longest streak',
    detail: `${nounFor(longestStreak, 'day')} in a row`,
    emptyText: 'There is nothing to keep up',
  },
  {
    id: 'taps',
    icon: 'pointer',
    color: PASTELS.olive,
    value: numberText(totalTaps),
    label: `${nounFor(totalTaps, 'tap')} on Pofu`,
    emptyText: 'Pofu is ready for the first one',
  },
];
