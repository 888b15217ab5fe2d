import { MAX_FILE_BYTES, MB } from '../../data/limits';
import { UnreadableFile } from '../errors';
import { COPING, SESSION, createRowReader, isTime } from '../schema';

const FORMAT = 'pofu-backup';
const VERSION = 1;
const NOT_A_BACKUP = 'It is not a backup from this app';

export const writeBackup = ({ copings, sessions }, exportedAt) =>
  JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, copings, sessions });

export function requireFileSize(bytes) {
  if (bytes > MAX_FILE_BYTES)
    throw new UnreadableFile(`It is larger than ${MAX_FILE_BYTES / MB} MB`);
}

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFile(`${NOT_A_BACKUP}, or it is no longer saved as UTF-8 text`);
  }
}

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    if (text.trim() === '') throw new UnreadableFile('It is empty');
    throw new UnreadableFile(
      text.includes(FORMAT)
        ? 'It is no longer valid JSON: it was cut short or edited'
        : NOT_A_BACKUP,
    );
  }
}

async function readRows(kind, inputs, forEach) {
  if (!Array.isArray(inputs))
    throw new UnreadableFile(`Its list of ${kind.noun.toLowerCase()}s is missing`);

  const read = createRowReader(kind);
  const rows = [];
  await forEach(inputs, (input) => {
    const { row, problem } = read(input);
    if (problem) throw new UnreadableFile(problem);
    rows.push(row);
  });
  return rows;
}

/**
 * A file's copings and sessions, tidied. Throws an UnreadableFile that names the first fault.
 * `forEach(items, visit)` walks the rows, and may rest between them.
 */
export async function readBackup(bytes, forEach) {
  const file = parse(decode(bytes));
  if (file?.format !== FORMAT) throw new UnreadableFile(NOT_A_BACKUP);
  if (file.version !== VERSION) {
    const isNewer = typeof file.version === 'number' && file.version > VERSION;
    throw new UnreadableFile(
      isNewer ? 'It was made by a newer version' : `Its version must be the number ${VERSION}`,
    );
  }
  if (!isTime(file.exportedAt))
    throw new UnreadableFile('Its exportedAt must be a real date and time');

  return {
    copings: await readRows(COPING, file.copings, forEach),
    sessions: await readRows(SESSION, file.sessions, forEach),
  };
}
