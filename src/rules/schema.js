// The one definition of a valid row, for stored and imported data alike.
import * as v from 'valibot';

import { hasLength, tidyNote } from './text';
import { EMOTION_IDS } from '../data/emotions';
import { GUIDE_IDS } from '../data/guides';
import {
  MAX_COPINGS_PER_SESSION,
  MAX_ICON_LENGTH,
  MAX_LEVEL,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../data/limits';
import { TRIGGER_IDS } from '../data/triggers';
import { readStamp } from './time/stamps';

/**
 * @typedef {object} Coping
 * @property {string} id A UUID.
 * @property {string} name
 * @property {string} icon A Lucide name, which may be one that the app can't draw.
 * @property {string} guideType An id from data/guides/.
 * @property {number} order Its place in the user's list.
 * @property {boolean} archived
 * @property {string} createdAt A stamp, as in time/stamps.js.
 */

/**
 * @typedef {object} Session
 * @property {string} id A UUID.
 * @property {string} startedAt A stamp. The day and hour written in it are the session's.
 * @property {string} endedAt A stamp.
 * @property {string} emotionId An id from data/emotions.js.
 * @property {number} before The level on Strength, 0 to 100.
 * @property {number} after The level on the last Recheck, 0 to 100.
 * @property {number} tapCount
 * @property {string[]} copingIds In the order tried. One may be there twice.
 * @property {string | null} triggerId An id from data/triggers.js.
 * @property {string | null} note
 */

/** @typedef {{ copings: Coping[], sessions: Session[] }} Data All that a user keeps. */

const STOP_AT_FIRST = { abortEarly: true };

const string = v.string('must be text');
const uuid = v.pipe(string, v.uuid('must be a UUID'));
const stamp = v.pipe(string, v.transform(readStamp), v.string('must be a real date and time'));
const oneOf = (ids) => v.picklist(ids, `must be one of ${ids.join(', ')}`);

const wholeNumber = v.pipe(v.number('must be a number'), v.safeInteger('must be a whole number'));
const level = v.pipe(
  wholeNumber,
  v.check((value) => value >= 0 && value <= MAX_LEVEL, `must be 0 to ${MAX_LEVEL}`),
);

const textOf = (min, max) =>
  v.check(
    (text) => hasLength(text, min, max),
    min > 0 ? `must have ${min} to ${max} characters` : `must have at most ${max} characters`,
  );

const row = (fields) => v.object(fields, 'is missing');

export const COPING = {
  noun: 'Coping',
  schema: row({
    id: uuid,
    name: v.pipe(string, textOf(1, MAX_NAME_LENGTH), v.trim()),
    icon: v.pipe(string, textOf(0, MAX_ICON_LENGTH), v.trim()),
    guideType: oneOf(GUIDE_IDS),
    order: wholeNumber,
    archived: v.boolean('must be true or false'),
    createdAt: stamp,
  }),
};

export const SESSION = {
  noun: 'Session',
  schema: row({
    id: uuid,
    startedAt: stamp,
    endedAt: stamp,
    emotionId: oneOf(EMOTION_IDS),
    before: level,
    after: level,
    tapCount: v.pipe(wholeNumber, v.minValue(0, 'must be 0 or more')),
    copingIds: v.pipe(
      v.array(uuid, 'must be a list'),
      v.minLength(1, 'must list at least one coping'),
      v.maxLength(MAX_COPINGS_PER_SESSION, `must list at most ${MAX_COPINGS_PER_SESSION} copings`),
    ),
    triggerId: v.optional(v.nullable(oneOf(TRIGGER_IDS)), null),
    note: v.optional(
      v.nullable(v.pipe(string, textOf(0, MAX_NOTE_LENGTH), v.transform(tidyNote))),
      null,
    ),
  }),
};

export const fieldsOf = ({ schema }) => Object.keys(schema.entries);

/** Tidies a COPING or a SESSION. Returns `{ row }`, or `{ problem }` in words for the user. */
export function readRow({ schema }, input) {
  const { issues, output } = v.safeParse(schema, input, STOP_AT_FIRST);
  if (!issues) return { row: output };
  const [{ path, message }] = issues;
  return { problem: path ? `${path[0].key} ${message}` : 'must be an object' };
}

/** The tidied row. Throws if a launch would refuse it, so that it is never written. */
export function checkedRow(kind, input) {
  const { row, problem } = readRow(kind, input);
  if (problem) throw new Error(`${kind.noun}: ${problem}`);
  return row;
}
