// The copings and sessions in memory. They change only after storage has taken the change.
import { createStore } from 'zustand/vanilla';

import { UNREACHABLE } from '../data/messages';
import { DeviceFailure, WritesStopped } from '../rules/errors';
import { reportIfFault } from '../services/failures';
import { NOTHING_STORED, UNKNOWN_CONTENTS, load } from '../services/storage/load';
import { readNoticeSeen, writeNoticeSeen } from '../services/storage/medicalNotice';
import { setAsideAsText } from '../services/storage/setAside';
import { wipe } from '../services/storage/wipe';
import { createWriter } from '../services/storage/writer';

/** @typedef {import('../rules/schema').Data} Data */

/**
 * @typedef {object} SavedState
 * @property {Data['copings']} copings
 * @property {Data['sessions']} sessions In the order saved. Rows are never changed in place.
 * @property {boolean} isOpen Whether the launch read has begun.
 * @property {boolean} isLoaded Whether it has ended.
 * @property {null | 'damaged' | 'unreadable'} problem Part of the data was corrupt, or a read threw.
 * @property {boolean} hasSetAside Whether there is damaged text to export.
 * @property {boolean} isMedicalNoticeDue
 */

const EMPTY = { copings: [], sessions: [], problem: null, hasSetAside: false };
/** @type {SavedState} */
const UNREAD = { ...EMPTY, isOpen: false, isLoaded: false, isMedicalNoticeDue: false };

export const savedData = createStore(() => UNREAD);

// Null after a read has thrown: on iOS, any write would then make the loss permanent.
let writer = null;
let queue = Promise.resolve();

/** Runs the task once every earlier one has ended. */
function enqueue(task) {
  const result = queue.then(task);
  // Its caller gets any error.
  queue = result.catch(() => {});
  return result;
}

function adopt(found) {
  const { data, isDamaged, hasSetAside } = found;
  writer = createWriter(found);
  savedData.setState({
    ...data,
    hasSetAside,
    problem: isDamaged ? 'damaged' : null,
    isLoaded: true,
  });
}

async function read() {
  writer = null;
  try {
    savedData.setState({ isMedicalNoticeDue: !(await readNoticeSeen()) });
    const found = await load();
    adopt(found);
    if (!found.isDamaged) await writer.tidy();
  } catch (error) {
    reportIfFault(error);
    savedData.setState({ ...EMPTY, problem: 'unreadable', isLoaded: true });
  }
}

/** When Android mounts the app afresh, the data is still in memory. A failed read is tried again. */
export function needsOpening() {
  const { isOpen, problem } = savedData.getState();
  return !isOpen || problem === 'unreadable';
}

export function openSavedData() {
  savedData.setState({ ...UNREAD, isOpen: true });
  queue = Promise.resolve();
  return enqueue(read);
}

function currentData() {
  const { copings, sessions } = savedData.getState();
  return { copings, sessions };
}

/**
 * Refuses if it may be only part of what is stored.
 * @returns {Promise<Data & { pages: import('../services/storage/pages').Page[] }>} The data once
 *   earlier changes are in. `pages` has the sessions as text.
 */
export const readSavedData = () =>
  enqueue(() => {
    if (!writer) throw new WritesStopped();
    return { ...currentData(), pages: writer.currentPages() };
  });

/**
 * Stores what `change` gives, and resolves to it.
 * @param {(data: Data) => Partial<Data> | Promise<Partial<Data>>} change
 */
export const changeSavedData = (change) =>
  enqueue(async () => {
    if (!writer) throw new WritesStopped();
    const data = currentData();
    const changed = await change(data);
    const { copings = data.copings, sessions = data.sessions } = changed;
    await writer.write({ copings, sessions });
    savedData.setState({ copings, sessions });
    return changed;
  });

// The database that a launch could not read may not open at all.
function asUnreachable(error) {
  throw error instanceof DeviceFailure
    ? new DeviceFailure(UNREACHABLE, { cause: error.cause })
    : error;
}

export const replaceSavedData = ({ copings, sessions }) =>
  enqueue(async () => {
    const replacing = writer ?? createWriter(UNKNOWN_CONTENTS);
    const written = replacing.write({ copings, sessions });
    await (writer ? written : written.catch(asUnreachable));
    writer = replacing;
    savedData.setState({ copings, sessions, problem: null });
  });

export const wipeSavedData = () =>
  enqueue(async () => {
    try {
      await wipe();
    } catch (error) {
      // Show what is really left.
      if (writer) await read();
      throw error;
    }
    adopt(NOTHING_STORED);
  });

export const endDamageNotice = () => savedData.setState({ problem: null });

export const readSetAsideText = () => enqueue(() => setAsideAsText(writer?.toSetAside ?? []));

export async function dismissMedicalNotice() {
  savedData.setState({ isMedicalNoticeDue: false });
  try {
    // Like any write, this one waits until damaged text is set aside, and never follows a failed read.
    await changeSavedData((data) => data);
    await enqueue(writeNoticeSeen);
  } catch (error) {
    // The notice shows again at the next launch.
    reportIfFault(error);
  }
}
