import { hourSpanText } from '../../time/wording';
import { countOf } from '../../wording';

const TIES_TO_NAME = 2;
const LEAST_SCALE = 5;

/** How many sessions fill a bar. One or two never do. */
export const hoursScale = (hours) => Math.max(LEAST_SCALE, ...hours);

/** The busiest hours, if they stand out. */
export function peakHours(hours) {
  const most = Math.max(...hours);
  const peaks = hours.flatMap((count, hour) => (count === most ? hour : []));
  return most > 1 && peaks.length <= TIES_TO_NAME ? peaks : [];
}

export function busiestText(hours, is24Hour) {
  const spans = peakHours(hours).map((hour) => hourSpanText(hour, is24Hour));
  return spans.length > 0 ? `Most often ${spans.join(' and ')}` : 'No hour stands out';
}

/** The time-of-day chart, for a screen reader. */
export const hoursInWords = (hours, is24Hour) =>
  `Sessions by hour. ${hours.flatMap((count, hour) => (count > 0 ? `${hourSpanText(hour, is24Hour)}: ${countOf(count, 'session')}.` : [])).join(' ')}`;
