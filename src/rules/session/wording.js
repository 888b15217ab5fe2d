// The sentences of a session that depend on its numbers.
import { RELIEF_PER_WORRY, worriesCleared } from '../stats/totals';
import { averageText, hasHelped } from '../wording';

const STILL_STRONG = 80;

function levelSentence({ before, after }) {
  if (after === before) return `You are still at ${after}%.`;
  return `You are at ${after}%, ${after < before ? 'down' : 'up'} from ${before}%.`;
}

/** The title and line of Coping pick. */
export function pickPrompt({ before, after, round, isEmpty }) {
  if (isEmpty)
    return {
      title: 'What will you try?',
      line: 'No copings yet. One small thing is enough.',
    };
  if (round === 0)
    return { title: 'What will you try?', line: 'Pick one. One small thing is enough.' };
  return { title: 'What will you try next?', line: levelSentence({ before, after }) };
}

/** The line under a coping's name on Coping pick, or null. */
export function copingDetail(id, ranking, triedIds) {
  const average = ranking.find(({ copingId }) => copingId === id)?.averageRelief;
  const parts = [
    triedIds.includes(id) && (triedIds.at(-1) === id ? 'Just tried' : 'Tried in this session'),
    hasHelped(average) && `${averageText(average)} points lighter on average`,
  ];
  return parts.filter(Boolean).join('\n') || null;
}

export const supportText = ({ after }) =>
  after >= STILL_STRONG
    ? 'If it stays this strong, it may help to talk to someone you trust, or to a professional.'
    : null;

/** The line under Result's totals. `totalRelief` includes this session's `relief`. */
export function clearedText(totalRelief, relief) {
  const [earlier, now] = [totalRelief - relief, totalRelief].map(worriesCleared);
  const rule = `Every ${RELIEF_PER_WORRY} points of relief clear one worry.`;
  if (now === earlier) return { text: rule, isNews: false };
  return {
    text: earlier === 0 ? `That cleared your first worry. ${rule}` : 'That cleared another worry.',
    isNews: true,
  };
}
