import { MAX_ACTIVE_COPINGS } from '../../data/limits';
import { UNREADABLE } from '../../data/messages';
import { dayOf } from '../time/stamps';
import { dateText } from '../time/wording';
import { countOf, listText, nounFor } from '../wording';

const totalsOf = ({ sessions, copings }) =>
  `${countOf(sessions.length, 'record')} and ${countOf(copings.length, 'coping')}`;

/** "2 records and 1 coping" that an Effect has added, changed or removed, without any 0. */
const someOf = ({ sessions, copings }, how) =>
  listText(
    [
      sessions[how] > 0 && countOf(sessions[how], 'record'),
      copings[how] > 0 && countOf(copings[how], 'coping'),
    ].filter(Boolean),
  );

const sentences = (...all) => all.filter(Boolean).join(' ');

const archivingText = ({ archivedOverLimit: over }) =>
  over > 0 &&
  `It would archive ${countOf(over, 'coping')} over the limit of ${MAX_ACTIVE_COPINGS}.`;

const tooLargeText = (way, { tooLarge }) =>
  tooLarge && `${way} isn't possible: it would bring ${tooLarge}.`;

function mergeText(effect) {
  const { joined, namesakes } = effect.plan;
  // All that Merge changes or removes are placeholders.
  const named = effect.copings.changed + effect.copings.removed;
  return sentences(
    `Merge keeps what you have. It would add ${someOf(effect, 'added') || 'nothing'}.`,
    named > 0 &&
      `It would bring back the ${nounFor(named, 'name')} of ${countOf(named, 'coping')}.`,
    joined > 0 && `It would join ${countOf(joined, 'coping')} to yours of the same name.`,
    namesakes > 0 && `It would archive ${countOf(namesakes, 'coping')} whose name is in use.`,
    archivingText(effect.plan),
  );
}

function lossText(effect) {
  const [removed, changed] = [someOf(effect, 'removed'), someOf(effect, 'changed')];
  const losses = [
    effect.isReordered && "put your copings in the file's order",
    changed && `change ${changed} to match the file`,
    removed && `remove ${removed}`,
  ];
  return `It would ${losses.filter(Boolean).join(', and ') || 'remove or change nothing'}.`;
}

/** What previewImport() found. Replace's worst loss comes last, next to the buttons. */
export function previewText(backup, { merge, replace }) {
  return [
    `The file is from ${dateText(dayOf(backup.exportedAt))}, and has ${totalsOf(backup)}.`,
    merge
      ? (tooLargeText('Merge', merge.plan) ?? mergeText(merge))
      : "Your saved data can't be read right now, so Merge won't work.",
    tooLargeText('Replace', replace.plan) ??
      sentences(
        'Replace keeps only what is in the file.',
        archivingText(replace.plan),
        merge ? lossText(replace) : 'It would remove all your saved data.',
      ),
  ].join('\n\n');
}

export function importedText(plan) {
  const over = plan.archivedOverLimit;
  const archived = ` ${countOf(over, 'coping')} over the limit of ${MAX_ACTIVE_COPINGS} ${nounFor(over, 'was', 'were')} archived.`;
  return `You now have ${totalsOf(plan)}.${over > 0 ? archived : ''}`;
}

/** What the storage banner says, or nothing if all is well. */
export function storageProblemText({ problem, hasSetAside, recordCount, isOnAbout }) {
  if (problem === 'unreadable') return { title: UNREADABLE };
  if (problem !== 'damaged') return {};
  const showing =
    recordCount === 0
      ? 'No records are showing.'
      : `${countOf(recordCount, 'record')} ${nounFor(recordCount, 'is', 'are')} showing.`;
  const kept = hasSetAside ? ', or export the damaged data' : '';
  return {
    title: "Some saved data couldn't be read",
    detail: `${showing} If anything is missing, ${isOnAbout ? '' : 'go to About to '}import a backup${kept}.`,
  };
}
