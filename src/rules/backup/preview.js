import { forEachPaced } from '../pacing';
import { indexById } from './ids';
import { planMerge, planReplace } from './plans';

// What a user can see of a row. A coping's `order` is left out: the numbers mean nothing alone.
const FIELDS = {
  copings: ['name', 'icon', 'guideType', 'archived'],
  sessions: [
    'startedAt',
    'endedAt',
    'emotionId',
    'before',
    'after',
    'tapCount',
    'copingIds',
    'triggerId',
    'note',
  ],
};

const isSame = (a, b) =>
  a === b || (Array.isArray(a) && a.join().toLowerCase() === b.join().toLowerCase());

/**
 * @typedef {Record<'added' | 'changed' | 'removed', { copings: number, sessions: number }>} Effect
 * @returns {Promise<Effect>} What storing the plan would do to the local data.
 */
async function effectOf(plan, local) {
  const effect = { added: {}, changed: {}, removed: {} };
  for (const [list, fields] of Object.entries(FIELDS)) {
    const planned = await indexById(plan[list]);
    const kept = new Set();
    let changed = 0;
    await forEachPaced(local[list], (row) => {
      const other = planned.find(row.id);
      if (!other || kept.has(other)) return;
      kept.add(other);
      if (other !== row && !fields.every((field) => isSame(row[field], other[field]))) changed += 1;
    });
    effect.added[list] = plan[list].length - kept.size;
    effect.changed[list] = changed;
    effect.removed[list] = local[list].length - kept.size;
  }
  return effect;
}

export const previewImport = async (local, backup) => ({
  merge: await effectOf(await planMerge(local, backup), local),
  replace: await effectOf(await planReplace(backup), local),
});
