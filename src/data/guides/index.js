import { PASTELS } from '../theme/colors';

export const GUIDES = [
  { id: 'breathe', label: 'Breathe', icon: 'wind', color: PASTELS.mint },
  { id: 'stretch', label: 'Stretch', icon: 'person-standing', color: PASTELS.apricot },
  { id: 'walk', label: 'Walk', icon: 'footprints', color: PASTELS.olive },
  { id: 'music', label: 'Music', icon: 'music', color: PASTELS.orchid },
  { id: 'drink', label: 'Drink', icon: 'coffee', color: PASTELS.coral },
  { id: 'bath', label: 'Bath', icon: 'bath', color: PASTELS.sky },
  { id: 'write', label: 'Write', icon: 'pen-line', color: PASTELS.lilac },
  { id: 'generic', label: 'Anything else', icon: 'heart', color: PASTELS.periwinkle },
];

export const GUIDE_IDS = GUIDES.map(({ id }) => id);
export const GUIDE_BY_ID = Object.fromEntries(GUIDES.map((guide) => [guide.id, guide]));
