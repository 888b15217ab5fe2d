import { COPINGS } from './histories';
import { EMOTION_IDS } from '../../src/data/emotions';
import { byId } from '../../src/rules/records';
import {
  bestCoping,
  bestCopingText,
  easedText,
  trackRecordText,
} from '../../src/rules/stats/helps';
import { busiestText, hoursInWords } from '../../src/rules/stats/wording/hours';
import {
  careText,
  chartEnds,
  levelsText,
  overviewOpening,
  trendText,
  weeksInWords,
} from '../../src/rules/stats/wording/overview';
import {
  noHelpText,
  rankingKey,
  rankingTitle,
  unrankedText,
} from '../../src/rules/stats/wording/ranking';
import { recentRows } from '../../src/rules/stats/wording/recent';
import { tileTexts } from '../../src/rules/stats/wording/tiles';
import { averageText } from '../../src/rules/wording';

/** The first is archived. */
export const SOME_COPINGS = COPINGS.map((coping, index) => ({ ...coping, archived: index === 0 }));
export const ACTIVE = SOME_COPINGS.slice(1);

const rankingSentences = (ranking, emotionId) => ({
  emotionId,
  rows: ranking.map((rank) => [rank.copingId, easedText(rank), averageText(rank.averageRelief)]),
  noHelp: noHelpText(ranking, emotionId),
  key: rankingKey(ranking),
});

function pickSentences(stats, emotionId) {
  const best = bestCoping(stats, ACTIVE, emotionId);
  return {
    emotionId,
    best: best ? bestCopingText(best, emotionId) : null,
    lines: ACTIVE.map(({ id }) => [id, trackRecordText(stats, id, emotionId)]),
  };
}

/** Every sentence that Stats and Coping pick make of these stats, which have at least one session. */
export default (stats, is24Hour = true) => ({
  overview: `${overviewOpening(stats)} ${levelsText(stats)}`,
  trend: trendText(stats),
  care: careText(stats),
  chart: stats.timeline && { ends: chartEnds(stats), spoken: weeksInWords(stats) },
  tiles: tileTexts(stats),
  rankingTitle: rankingTitle(stats.ranking),
  rankings: [
    rankingSentences(stats.ranking, null),
    ...EMOTION_IDS.map((id) => rankingSentences(stats.rankingByEmotion[id], id)),
  ],
  unranked: unrankedText(stats.unranked, byId(SOME_COPINGS)),
  recent: recentRows(stats).map(({ label, dates, summary }) => ({ label, dates, summary })),
  busiest: busiestText(stats.hours, is24Hour),
  spokenHours: hoursInWords(stats.hours, is24Hour),
  picks: EMOTION_IDS.map((id) => pickSentences(stats, id)),
});
