// The sentences of a session that depend on its numbers.
import { STILL_STRONG } from '../../data/limits';
import { bestCopingText, trackRecordText } from '../stats/helps';

function levelSentence({ before, after }) {
  if (after === before) return `You are still at ${after}%.`;
  return `You are at ${after}%, ${after < before ? 'down' : 'up'} from ${before}%.`;
}

/** The title and line of Coping pick, after `round` copings. It names the `best` one, if any. */
export function pickPrompt(draft, round, best) {
  const advice = best && bestCopingText(best, draft.emotionId);
  if (round === 0)
    return { title: 'What will you try?', line: advice ?? 'One small thing is enough.' };
  return {
    title: 'What will you try next?',
    line: [levelSentence(draft), advice].filter(Boolean).join('\n'),
  };
}

/** The line under a coping's name on Coping pick, or null. */
export function copingDetail(stats, id, emotionId, triedIds) {
  const parts = [
    triedIds.includes(id) && (triedIds.at(-1) === id ? 'Just tried' : 'Tried in this session'),
    trackRecordText(stats, id, emotionId),
  ];
  return parts.filter(Boolean).join('\n') || null;
}

/** What Result says to someone who ends still strong or worse, or null. */
export function supportText({ before, after }) {
  if (after >= STILL_STRONG)
    return 'If it stays this strong, it may help to talk to someone you trust, or to a professional.';
  return after > before ? 'If it keeps growing, it may help to talk to someone you trust.' : null;
}
