// The copings and sessions in memory. They change only after storage has taken the change.
import { createStore } from 'zustand/vanilla';

import { STORAGE_PROBLEMS } from '../data/messages';
import { Refusal } from '../rules/errors';
import { NOTHING_STORED, UNKNOWN_CONTENTS, load } from '../services/storage/load';
import { readNoticeSeen, writeNoticeSeen } from '../services/storage/medicalNotice';
import { readSetAside } from '../services/storage/setAside';
import { wipe } from '../services/storage/wipe';
import { createWriter } from '../services/storage/writer';

const EMPTY = { copings: [], sessions: [], problem: null, hasSetAside: false };
const UNREAD = { ...EMPTY, isOpen: false, isLoaded: false, isMedicalNoticeDue: false };

export const savedData = createStore(() => UNREAD);

// Null after a read has thrown: on iOS, any write would then make the loss permanent.
let writer = null;
let queue = Promise.resolve();

function enqueue(task) {
  const result = queue.then(task);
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
  } catch {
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

/** The data once earlier changes are in. Refuses if it may be only part of what is stored. */
export const readSavedData = () =>
  enqueue(() => {
    if (!writer) throw new Refusal(STORAGE_PROBLEMS.unreadable);
    return currentData();
  });

/** Stores what `change(data)` returns: new `copings`, new `sessions` or both. Resolves to it. */
export const changeSavedData = (change) =>
  enqueue(async () => {
    if (!writer) throw new Error('Storage could not be read.');
    const data = currentData();
    const changed = change(data);
    const { copings = data.copings, sessions = data.sessions } = changed;
    await writer.write({ copings, sessions });
    savedData.setState({ copings, sessions });
    return changed;
  });

export const replaceSavedData = ({ copings, sessions }) =>
  enqueue(async () => {
    const replacing = writer ?? createWriter(UNKNOWN_CONTENTS);
    await replacing.write({ copings, sessions });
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

export const readSetAsideText = () =>
  enqueue(() => readSetAside(writer?.unwrittenSetAside() ?? []));

export async function dismissMedicalNotice() {
  savedData.setState({ isMedicalNoticeDue: false });
  try {
    // Like any write, this one waits until damaged text is set aside, and never follows a failed read.
    await changeSavedData((data) => data);
    await enqueue(writeNoticeSeen);
  } catch {
    // The notice shows again at the next launch.
  }
}
