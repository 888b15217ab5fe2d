import { GUIDE_BY_ID } from './guides';

/** The ideas for a first list. The first is the one that a first visit can start with one touch. */
export const SUGGESTIONS = [
  { name: 'Deep breath', guideType: 'breathe' },
  { name: 'Stretch', guideType: 'stretch' },
  { name: 'Walk', guideType: 'walk' },
  { name: 'Music', guideType: 'music' },
  { name: 'Warm drink', guideType: 'drink' },
  { name: 'Bath', guideType: 'bath' },
  { name: 'Write it out', guideType: 'write' },
].map((suggestion) => ({ ...suggestion, icon: GUIDE_BY_ID[suggestion.guideType].icon }));
