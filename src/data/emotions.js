import { PASTELS } from '../theme/colors';

/** A feeling's icon is its strongest face in drawings/faces.js. */
export const EMOTIONS = [
  { id: 'irritation', label: 'Irritation', color: PASTELS.apricot },
  { id: 'anxiety', label: 'Anxiety', color: PASTELS.lilac },
  { id: 'anger', label: 'Anger', color: PASTELS.coral },
  { id: 'fear', label: 'Fear', color: PASTELS.periwinkle },
  { id: 'sadness', label: 'Sadness', color: PASTELS.sky },
  { id: 'loneliness', label: 'Loneliness', color: PASTELS.orchid },
  { id: 'tiredness', label: 'Tiredness', color: PASTELS.olive },
  { id: 'worry', label: 'Worry', color: PASTELS.mint },
];

export const EMOTION_IDS = EMOTIONS.map(({ id }) => id);
export const EMOTION_BY_ID = Object.fromEntries(EMOTIONS.map((emotion) => [emotion.id, emotion]));
