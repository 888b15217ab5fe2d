import { MAX_ACTIVE_COPINGS } from '../../data/limits';
import { countOf, nounFor } from '../wording';

const countsOf = ({ sessions, copings }) =>
  `${countOf(sessions.length, 'record')} and ${countOf(copings.length, 'coping')}`;

/** `preview` is from previewImport(), or null if the stored data could not be read. */
export function previewText(backup, preview) {
  const effects = preview
    ? [
        `Merge would add ${countsOf(preview.mergeAdds)}.`,
        `Replace keeps only what is in the file, and would remove ${countsOf(preview.replaceRemoves)}.`,
      ]
    : [
        "Your saved data can't be read right now, so Merge won't work, and Replace would remove all of it.",
      ];
  return [`The file has ${countsOf(backup)}.`, ...effects].join('\n\n');
}

export function importedText(plan) {
  const over = plan.archivedOverLimit;
  const archived = ` ${countOf(over, 'coping')} over the limit of ${MAX_ACTIVE_COPINGS} ${nounFor(over, 'was', 'were')} archived.`;
  return `You now have ${countsOf(plan)}.${over > 0 ? archived : ''}`;
}
