import { PASTELS } from '../theme/colors';

export const EMOTIONS = [
  { id: 'irritation', label: 'Irritation', color: PASTELS.apricot, icon: 'zap' },
  { id: 'anxiety', label: 'Anxiety', color: PASTELS.lilac, icon: 'activity' },
  { id: 'anger', label: 'Anger', color: PASTELS.coral, icon: 'flame' },
  { id: 'fear', label: 'Fear', color: PASTELS.periwinkle, icon: 'ghost' },
  { id: 'sadness', label: 'Sadness', color: PASTELS.sky, icon: 'cloud-rain' },
  { id: 'loneliness', label: 'Loneliness', color: PASTELS.orchid, icon: 'moon' },
  { id: 'tiredness', label: 'Tiredness', color: PASTELS.olive, icon: 'battery-low' },
  { id: 'worry', label: 'Worry', color: PASTELS.mint, icon: 'tornado' },
];

export const EMOTION_IDS = EMOTIONS.map(({ id }) => id);
export const EMOTION_BY_ID = Object.fromEntries(EMOTIONS.map((emotion) => [emotion.id, emotion]));
