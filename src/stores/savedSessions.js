import { changeSavedData, savedData } from './savedData';
import { tidyNote } from '../rules/text';

const changeSessions = (change) =>
  changeSavedData(({ sessions }) => ({ sessions: change(sessions) }));

/** The search starts from the newest, which is the likeliest. */
export const findSession = (id) =>
  savedData.getState().sessions.findLast((session) => session.id === id);

export const saveSession = (session) =>
  changeSessions((sessions) =>
    sessions.some(({ id }) => id === session.id) ? sessions : [...sessions, session],
  );

export const annotateSession = (id, { triggerId, note }) =>
  changeSessions((sessions) =>
    sessions.map((session) =>
      session.id === id ? { ...session, triggerId, note: tidyNote(note) } : session,
    ),
  );

export const removeSession = (id) =>
  changeSessions((sessions) => sessions.filter((session) => session.id !== id));
