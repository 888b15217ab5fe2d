// What an import would do. A plan is `{ copings, sessions, archivedOverLimit }`.
import { MAX_ACTIVE_COPINGS, MAX_EXPORT_BYTES, MAX_VALUE_BYTES, MB } from '../../data/limits';
import { activeCopings, appendCopings, inOrder, withPlaceholders } from '../copings/list';
import { utf8Size } from '../text';
import { writeBackup } from './file';
import { UnreadableFile } from '../errors';

// Every stamp is as long as this one.
const ANY_STAMP = '2027-01-01T00:00:00.000+00:00';

function missingFrom(rows, candidates) {
  const ids = new Set(rows.map(({ id }) => id));
  return candidates.filter(({ id }) => !ids.has(id));
}

function toPlan(copings, sessions) {
  const overLimit = new Set(activeCopings(copings).slice(MAX_ACTIVE_COPINGS));
  const capped = copings.map((coping) =>
    overLimit.has(coping) ? { ...coping, archived: true } : coping,
  );
  return {
    copings: withPlaceholders(capped, sessions),
    sessions,
    archivedOverLimit: overLimit.size,
  };
}

export const planMerge = (local, backup) =>
  toPlan(appendCopings(local.copings, inOrder(missingFrom(local.copings, backup.copings))), [
    ...local.sessions,
    ...missingFrom(local.sessions, backup.sessions),
  ]);

export const planReplace = (backup) => toPlan(backup.copings, backup.sessions);

const notIn = (from, to) => ({
  copings: missingFrom(from.copings, to.copings),
  sessions: missingFrom(from.sessions, to.sessions),
});

export const previewImport = (local, backup) => ({
  mergeAdds: notIn(local, planMerge(local, backup)),
  replaceRemoves: notIn(planReplace(backup), local),
});

export function requireWithinLimits(plan) {
  if (utf8Size(JSON.stringify(plan.copings)) > MAX_VALUE_BYTES) {
    throw new UnreadableFile(`It would bring your copings past ${MAX_VALUE_BYTES / MB} MB`);
  }
  if (utf8Size(writeBackup(plan, ANY_STAMP)) > MAX_EXPORT_BYTES) {
    throw new UnreadableFile(`It would bring your data past ${MAX_EXPORT_BYTES / MB} MB`);
  }
}
