import { appendCopings } from './list';
import { DEFAULT_ICON } from '../../data/copingIcons';
import { COPING, checkedRow } from '../schema';

const PLACEHOLDER = { name: 'Unknown coping', icon: DEFAULT_ICON, guideType: 'generic' };

export const isPlaceholder = (coping) =>
  Object.entries(PLACEHOLDER).every(([field, value]) => coping[field] === value);

/** Adds an archived stand-in for each coping that a session names and the list lacks. */
export function withPlaceholders(copings, sessions) {
  const known = new Set(copings.map(({ id }) => id));
  const placeholders = [];
  sessions.forEach(({ copingIds, startedAt }) => {
    for (let index = 0; index < copingIds.length; index += 1) {
      const id = copingIds[index];
      if (known.has(id)) continue;
      known.add(id);
      placeholders.push(
        checkedRow(COPING, { id, ...PLACEHOLDER, order: 0, archived: true, createdAt: startedAt }),
      );
    }
  });
  return appendCopings(copings, placeholders);
}
