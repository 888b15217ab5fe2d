import { changeSavedData, savedData } from './savedData';
import { SESSION, checkedRow } from '../rules/schema';

// From the newest, which is the likeliest.
const indexOf = (sessions, id) => sessions.findLastIndex((session) => session.id === id);

/** @returns {import('../rules/schema').Session | undefined} */
export function findSession(id) {
  const { sessions } = savedData.getState();
  return sessions[indexOf(sessions, id)];
}

/** Replaces the session that has this id with the rows that `change` makes of it. */
const changeSession = (id, change) =>
  changeSavedData(({ sessions }) => {
    const index = indexOf(sessions, id);
    if (index < 0) return {};
    return {
      sessions: sessions.slice(0, index).concat(change(sessions[index]), sessions.slice(index + 1)),
    };
  });

/** @param {import('../rules/schema').Session} session Saving it again makes no second record. */
export const saveSession = (session) =>
  changeSavedData(({ sessions }) =>
    indexOf(sessions, session.id) >= 0
      ? {}
      : { sessions: sessions.concat(checkedRow(SESSION, session)) },
  );

/** @param {Partial<import('../rules/schema').Session>} edits The schema drops any other field. */
export const annotateSession = (id, edits) =>
  changeSession(id, (session) => [checkedRow(SESSION, { ...session, ...edits, id })]);

export const removeSession = (id) => changeSession(id, () => []);
