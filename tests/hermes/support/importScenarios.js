// Each export runs on both engines, with JSON in and JSON out.
import { previewImport } from '../../../src/rules/backup/preview';
import { previewText } from '../../../src/rules/backup/wording';
import { SESSION, readRow } from '../../../src/rules/schema';
import { openBackup } from '../../../src/stores/backups';
import { aBackup, aSession } from '../../support/histories';
import { fileOf } from '../../support/memoryFiles';

export async function previews(pairs) {
  const results = [];
  for (const [local, data] of pairs) {
    const backup = aBackup(data);
    const preview = await previewImport(local, backup);
    results.push([preview, previewText(backup, preview)]);
  }
  return results;
}

export const refusal = (bytes) =>
  openBackup(fileOf(new Uint8Array(bytes))).catch(({ message }) => message);

/** What is wrong with a row that has 45 million of a character in one field. */
export function hugeRefusal({ field, start = '', character }) {
  const huge = start + character.repeat(45_000_000);
  return readRow(SESSION, aSession(1, { [field]: huge })).problem;
}
