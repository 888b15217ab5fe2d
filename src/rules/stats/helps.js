// What the records say of each coping, for someone who is choosing one for a feeling.
import { usuallyEased } from './ranking';
import { EMOTION_BY_ID } from '../../data/emotions';
import { shownName } from '../copings/names';
import { numberText } from '../wording';

const rowOf = (rows, id) => rows.find(({ copingId }) => copingId === id);

export const feelingName = (emotionId) => EMOTION_BY_ID[emotionId].label.toLowerCase();

/** "eased 4 of 5 times". @param {import('./ranking').Rank} rank */
export const easedText = ({ eased, uses }) =>
  `eased ${numberText(eased)} of ${numberText(uses)} times`;

/** The line under a coping on Coping pick, or null if it has never been tried. */
export function trackRecordText({ rankingByEmotion, ranking, unranked }, copingId, emotionId) {
  const forFeeling = rowOf(rankingByEmotion[emotionId], copingId);
  if (forFeeling) return `${EMOTION_BY_ID[emotionId].label} ${easedText(forFeeling)}`;
  const overall = rowOf(ranking, copingId);
  if (overall) return `Feelings ${easedText(overall)}`;
  const tried = rowOf(unranked, copingId);
  return tried ? `Tried ${tried.uses === 1 ? 'once' : 'twice'}` : null;
}

/** The first active coping in a feeling's ranking that eased it more often than not, if any. */
export const bestCoping = ({ rankingByEmotion }, activeCopings, emotionId) =>
  rankingByEmotion[emotionId]
    .filter(usuallyEased)
    .map(({ copingId }) => activeCopings.find(({ id }) => id === copingId))
    .find(Boolean);

/** It does not say "most": a row beside it may have eased the feeling more often, by less. */
export const bestCopingText = (coping, emotionId) =>
  `${shownName(coping)} has usually eased your ${feelingName(emotionId)}.`;
