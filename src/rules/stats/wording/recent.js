import { monthName, rangeText } from '../../time/wording';
import { averageText, countOf } from '../../wording';

/** The four rows of Recent change. `summary` is a row's figures as a sentence. */
export function recentRows(stats) {
  const { windows } = stats;
  const labels = {
    last7Days: 'Last 7 days',
    previous7Days: 'The 7 before',
    thisMonth: `${monthName(windows.thisMonth.from)} so far`,
    lastMonth: monthName(windows.lastMonth.from),
  };
  return Object.entries(labels).map(([name, label]) => {
    const period = stats[name];
    const summary =
      period.sessions > 0
        ? `${countOf(period.sessions, 'session')}, average relief ${averageText(period.averageRelief)}`
        : 'No sessions';
    return { name, label, dates: rangeText(windows[name]), period, summary };
  });
}
