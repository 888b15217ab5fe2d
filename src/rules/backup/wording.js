import { MAX_ACTIVE_COPINGS } from '../../data/limits';
import { UNREADABLE } from '../../data/messages';
import { dayOf } from '../time/stamps';
import { dateText } from '../time/wording';
import { countOf, listText, nounFor } from '../wording';

const totalsOf = ({ sessions, copings }) =>
  `${countOf(sessions.length, 'record')} and ${countOf(copings.length, 'coping')}`;

/** "2 records and 1 coping", without what there is none of. */
const someOf = ({ sessions, copings }) =>
  listText(
    [sessions > 0 && countOf(sessions, 'record'), copings > 0 && countOf(copings, 'coping')].filter(
      Boolean,
    ),
  );

function mergeText({ added, changed }) {
  const named = ` It would bring back the ${nounFor(changed.copings, 'name')} of ${countOf(changed.copings, 'coping')}.`;
  return `Merge would add ${someOf(added) || 'nothing'}.${changed.copings > 0 ? named : ''}`;
}

function replaceText({ removed, changed }) {
  const losses = [
    someOf(removed) && `remove ${someOf(removed)}`,
    someOf(changed) && `change ${someOf(changed)} to match the file`,
  ];
  return `Replace keeps only what is in the file. It would ${losses.filter(Boolean).join(', and ') || 'remove or change nothing'}.`;
}

/** `preview` is from previewImport(), or null if the stored data could not be read. */
export function previewText(backup, preview) {
  const effects = preview
    ? [mergeText(preview.merge), replaceText(preview.replace)]
    : [
        "Your saved data can't be read right now, so Merge won't work, and Replace would remove all of it.",
      ];
  return [
    `The file is from ${dateText(dayOf(backup.exportedAt))}, and has ${totalsOf(backup)}.`,
    ...effects,
  ].join('\n\n');
}

export function importedText(plan) {
  const over = plan.archivedOverLimit;
  const archived = ` ${countOf(over, 'coping')} over the limit of ${MAX_ACTIVE_COPINGS} ${nounFor(over, 'was', 'were')} archived.`;
  return `You now have ${totalsOf(plan)}.${over > 0 ? archived : ''}`;
}

/** What the storage banner says, or nothing if all is well. */
export function storageProblemText({ problem, hasSetAside, recordCount }) {
  if (problem === 'unreadable') return { title: UNREADABLE };
  if (problem !== 'damaged') return {};
  const showing =
    recordCount === 0
      ? 'No records are showing.'
      : `${countOf(recordCount, 'record')} ${nounFor(recordCount, 'is', 'are')} showing.`;
  const kept = hasSetAside ? ', or export the damaged text' : '';
  return {
    title: "Some saved data couldn't be read",
    detail: `${showing} If anything is missing, go to About to import a backup${kept}.`,
  };
}
