import { GUIDE_BY_ID } from './guides';

/** The ideas for a first list. `start` is what the button that starts one says. */
export const SUGGESTIONS = [
  { name: 'Deep breath', guideType: 'breathe', start: 'Breathe with Pofu now' },
  { name: 'Stretch', guideType: 'stretch', start: 'Stretch with Pofu now' },
  { name: 'Walk', guideType: 'walk', start: 'Walk now' },
  { name: 'Music', guideType: 'music', start: 'Put on music now' },
  { name: 'Warm drink', guideType: 'drink', start: 'Get a warm drink now' },
  { name: 'Bath', guideType: 'bath', start: 'Take a bath now' },
  { name: 'Write it out', guideType: 'write', start: 'Write it out now' },
].map((suggestion) => ({ ...suggestion, icon: GUIDE_BY_ID[suggestion.guideType].icon }));
