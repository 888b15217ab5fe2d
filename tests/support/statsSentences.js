import { COPINGS } from './histories';
import { EMOTION_IDS } from '../../src/data/emotions';
import { byId } from '../../src/rules/records';
import { suggestedCoping } from '../../src/rules/session/suggested';
import { trackRecordText } from '../../src/rules/session/wording';
import { statsAt } from '../../src/rules/stats';
import { tally } from '../../src/rules/stats/tally';
import { countingNotes } from '../../src/rules/stats/wording/counting';
import { busiestText, hoursInWords } from '../../src/rules/stats/wording/hours';
import { easedText, rankingNote, rankingTitle } from '../../src/rules/stats/wording/ranking';
import { recentRows } from '../../src/rules/stats/wording/recent';
import { figuresOf } from '../../src/rules/stats/wording/totals';
import {
  chartDates,
  courseInWords,
  needText,
  runsOf,
  verdictText,
} from '../../src/rules/stats/wording/trend';
import { averageText, changeText } from '../../src/rules/wording';

/** The fifth is archived. */
export const SOME_COPINGS = COPINGS.map((coping, index) => ({ ...coping, archived: index === 4 }));
export const ACTIVE = SOME_COPINGS.filter(({ archived }) => !archived);

const rankingSentences = (ranking, emotionId) => ({
  emotionId,
  rows: ranking.map((rank) => [rank.copingId, easedText(rank), averageText(rank.averageRelief)]),
  note: rankingNote(ranking, emotionId),
});

function pickSentences(counts, emotionId) {
  const { coping, rank } = suggestedCoping(counts, emotionId, ACTIVE) ?? {};
  return { emotionId, id: coping?.id, line: rank && trackRecordText(rank, emotionId) };
}

/** Every sentence that Stats and Coping pick make of one or more sessions. */
export default function sentencesOf(sessions, now, is24Hour = true) {
  const counts = tally(sessions);
  const stats = statsAt(counts, now);
  return {
    verdict: verdictText(stats),
    need: needText(stats),
    runs: runsOf(stats).map(({ label, period }) => [
      label,
      changeText(period.averageBefore, period.averageAfter),
    ]),
    chart: stats.past && { dates: chartDates(stats), spoken: courseInWords(stats) },
    figures: Object.values(figuresOf(stats)).flat(),
    rankingTitle: rankingTitle(stats.ranking),
    rankings: [
      rankingSentences(stats.ranking, null),
      ...EMOTION_IDS.map((id) => rankingSentences(stats.rankingByEmotion[id], id)),
    ],
    notes: countingNotes(stats, byId(SOME_COPINGS)).join(' '),
    recent: recentRows(stats).map(({ label, dates, summary }) => ({ label, dates, summary })),
    busiest: busiestText(stats.hours, is24Hour),
    spokenHours: hoursInWords(stats.hours, is24Hour),
    picks: EMOTION_IDS.map((id) => pickSentences(counts, id)),
  };
}
