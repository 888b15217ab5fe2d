import { indexById } from './ids';
import { planMerge, planReplace } from './plans';
import { inOrder } from '../copings/list';
import { UnreadableFile } from '../errors';
import { forEachPaced } from '../pacing';
import { COPING, SESSION, fieldsOf } from '../schema';

/**
 * @typedef {{ added: number, changed: number, removed: number }} Counts
 * @typedef {object} Effect What storing a plan would do to the local data.
 * @property {Counts} copings
 * @property {Counts} sessions
 * @property {boolean} isReordered Whether the copings that stay would change places.
 * @property {import('./plans').Plan} plan
 * @property {import('../schema').Data} local What it was planned for.
 */

// Rows are paired by `id`, and a coping's `order` means nothing alone.
const comparedFields = (kind) => fieldsOf(kind).filter((field) => !['id', 'order'].includes(field));

function isSame(field, a, b) {
  if (a === b) return true;
  if (field === 'copingIds') return a.join().toLowerCase() === b.join().toLowerCase();
  return JSON.stringify(a) === JSON.stringify(b);
}

/** The Counts for one list, and the planned rows that are `kept`, in the order of the local ones. */
async function compare(kind, local, planned) {
  const fields = comparedFields(kind);
  const index = await indexById(planned);
  const kept = new Set();
  let changed = 0;
  await forEachPaced(local, (row) => {
    const other = index.find(row.id);
    if (!other || kept.has(other)) return;
    kept.add(other);
    if (other !== row && !fields.every((field) => isSame(field, row[field], other[field])))
      changed += 1;
  });
  return { kept, added: planned.length - kept.size, changed, removed: local.length - kept.size };
}

/** @returns {Promise<Effect>} */
async function effectOf(plan, local) {
  const { kept, ...copings } = await compare(COPING, inOrder(local.copings), plan.copings);
  const { kept: _, ...sessions } = await compare(SESSION, local.sessions, plan.sessions);
  const newOrder = inOrder(plan.copings).filter((coping) => kept.has(coping));
  const isReordered = [...kept].some((coping, place) => coping !== newOrder[place]);
  return { copings, sessions, isReordered, plan, local };
}

/**
 * Both plans, with what each would do. Throws an UnreadableFile if the size limits leave no
 * way to import the file.
 * @param {import('../schema').Data | null} local Null if it could not be read.
 * @returns {Promise<{ merge: Effect | null, replace: Effect }>} With no `local` there is no Merge.
 */
export async function previewImport(local, backup) {
  const merge = local && (await effectOf(await planMerge(local, backup), local));
  const replace = await effectOf(await planReplace(backup), local ?? { copings: [], sessions: [] });
  if (replace.plan.tooLarge && (!merge || merge.plan.tooLarge))
    throw new UnreadableFile(`It would bring ${replace.plan.tooLarge}`);
  return { merge, replace };
}
