// Each export runs on both engines, with JSON in and JSON out.
import { previewImport } from '../../../src/rules/backup/preview';
import { previewText } from '../../../src/rules/backup/wording';
import { openBackup } from '../../../src/stores/backups';
import { aBackup } from '../../support/histories';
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
