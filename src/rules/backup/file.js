import { MAX_FILE_BYTES, MB } from '../../data/limits';
import { UnreadableFile } from '../errors';
import { forEachPaced } from '../pacing';
import { COPING, SESSION, readRow } from '../schema';
import { isBadJson } from '../text';
import { readStamp } from '../time/stamps';

const FORMAT = 'pofu-backup';
const VERSION = 1;
const NOT_A_BACKUP = 'It is not a backup from this app';
// A phone decodes text in JavaScript, so a large file is done in pieces.
const PIECE_BYTES = 8192;

/** @typedef {import('../schema').Data & { exportedAt: string }} Backup */

const END = ']}';

export const emptyBackup = (copings, exportedAt) =>
  JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, copings, sessions: [] });

/**
 * The file's text, in pieces.
 * @param {{ copings: object[], sessionRuns: string[], exportedAt: string }} contents Each run is a
 *   JSON array of sessions.
 */
export const backupPieces = ({ copings, sessionRuns, exportedAt }) => [
  emptyBackup(copings, exportedAt).slice(0, -END.length),
  ...sessionRuns
    .filter((run) => run !== '[]')
    .map((run, index) => (index > 0 ? ',' : '') + run.slice(1, -1)),
  END,
];

export function requireFileSize(bytes) {
  if (bytes > MAX_FILE_BYTES)
    throw new UnreadableFile(`It is larger than ${MAX_FILE_BYTES / MB} MB`);
}

async function decode(bytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces = new Array(Math.ceil(bytes.length / PIECE_BYTES)).fill('');
  const decodePiece = (_, index) => {
    const piece = bytes.subarray(index * PIECE_BYTES, (index + 1) * PIECE_BYTES);
    try {
      // The stream is never ended, so a file cut inside a character fails as JSON that is cut short.
      pieces[index] = decoder.decode(piece, { stream: true });
    } catch (cause) {
      throw new UnreadableFile(`${NOT_A_BACKUP}, or it is no longer saved as UTF-8 text`, {
        cause,
      });
    }
  };
  await forEachPaced(pieces, decodePiece, 1);
  return pieces.join('');
}

function parse(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    if (!isBadJson(cause)) throw cause;
    if (text.trim() === '') throw new UnreadableFile('It is empty', { cause });
    throw new UnreadableFile(
      text.includes(FORMAT)
        ? 'It is no longer valid JSON: it was cut short or edited'
        : NOT_A_BACKUP,
      { cause },
    );
  }
}

async function readRows(kind, inputs) {
  const noun = kind.noun.toLowerCase();
  if (!Array.isArray(inputs)) throw new UnreadableFile(`Its list of ${noun}s is missing`);

  const numberOfId = new Map();
  const rows = [];
  await forEachPaced(inputs, (input, index) => {
    const { row, problem } = readRow(kind, input);
    const first = numberOfId.get(row?.id);
    if (problem || first) {
      throw new UnreadableFile(
        `${kind.noun} ${index + 1}: ${problem ?? `id is the same as that of ${noun} ${first}`}`,
      );
    }
    numberOfId.set(row.id, index + 1);
    rows.push(row);
  });
  return rows;
}

/**
 * Throws an UnreadableFile that names the first fault.
 * @param {Uint8Array} bytes
 * @returns {Promise<Backup>} With its rows tidied.
 */
export async function readBackup(bytes) {
  const file = parse(await decode(bytes));
  if (file?.format !== FORMAT) throw new UnreadableFile(NOT_A_BACKUP);
  if (file.version !== VERSION) {
    const isNewer = typeof file.version === 'number' && file.version > VERSION;
    throw new UnreadableFile(
      isNewer ? 'It was made by a newer version' : `Its version must be the number ${VERSION}`,
    );
  }
  const exportedAt = typeof file.exportedAt === 'string' && readStamp(file.exportedAt);
  if (!exportedAt) throw new UnreadableFile('Its exportedAt must be a real date and time');

  return {
    exportedAt,
    copings: await readRows(COPING, file.copings),
    sessions: await readRows(SESSION, file.sessions),
  };
}
