import { COPINGS } from './histories';
import { byId } from '../../src/rules/records';
import {
  busiestText,
  hoursInWords,
  monthChangeText,
  overviewText,
  rankingHeading,
  unrankedText,
  weekChangeText,
} from '../../src/rules/stats/wording';

/** Every sentence that Stats shows for these stats, which have at least one session. */
export default (stats, is24Hour = true) => ({
  overview: overviewText(stats),
  week: weekChangeText(stats),
  month: monthChangeText(stats),
  ranking: rankingHeading(stats.ranking),
  unranked: unrankedText(stats.unranked, byId(COPINGS)),
  busiest: busiestText(stats.hours, is24Hour),
  spoken: hoursInWords(stats.hours, is24Hour),
});
