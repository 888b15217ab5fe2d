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

/** `hours` has at least one session. */
export function busiestText(hours, is24Hour) {
  const count = countOf(Math.max(...hours), 'session');
  const spans = peakHours(hours).map((hour) => hourSpanText(hour, is24Hour));
  if (spans.length > 0)
    return `Most often ${spans.join(', and ')}, with ${count}${spans.length > 1 ? ' each' : ''}.`;
  return hours.reduce((total, each) => total + each) === 1
    ? `Your one session began ${hourSpanText(hours.indexOf(1), is24Hour)}.`
    : `No single hour stands out. The tallest bars are ${count} each.`;
}

/** The time-of-day chart, for a screen reader. */
export const hoursInWords = (hours, is24Hour) =>
  `Sessions by hour. ${hours.flatMap((count, hour) => (count > 0 ? `${countOf(count, 'session')} ${hourSpanText(hour, is24Hour)}.` : [])).join(' ')}`;
