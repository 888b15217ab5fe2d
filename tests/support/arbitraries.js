import * as fc from 'fast-check';

import { aCoping, aSession, idOf } from './histories';
import { EMOTION_IDS } from '../../src/data/emotions';
import { GUIDE_IDS } from '../../src/data/guides';
import { TRIGGER_IDS } from '../../src/data/triggers';
import { withPlaceholders } from '../../src/rules/copings/placeholders';

export const SEEDED = { seed: 20270106 };

export const ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Apia',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const OFFSETS = ['+00:00', '+09:00', '-08:00', '+05:45', '+14:00', '-11:00'];
const COPING_IDS = Array.from({ length: 5 }, (_, number) => aCoping(number).id);

const text = (maxLength) =>
  fc
    .string({ unit: 'binary', minLength: 1, maxLength })
    .map((value) => value.trim())
    .filter(Boolean);

/** Stamps within 40 days of an instant, in several zones. */
export const stampsNear = (instant) =>
  fc
    .tuple(fc.integer({ min: -40 * 24 * 60, max: 3 * 24 * 60 }), fc.constantFrom(...OFFSETS))
    .map(([minutes, offset]) =>
      new Date(instant + minutes * 60_000).toISOString().replace('Z', offset),
    );

export function sessionsNear(instant) {
  const level = fc.integer({ min: 0, max: 100 });
  const session = fc
    .record({
      id: fc.integer({ min: 0, max: 200 }).map((number) => idOf(number)),
      startedAt: stampsNear(instant),
      endedAt: stampsNear(instant),
      emotionId: fc.constantFrom(...EMOTION_IDS),
      before: level,
      after: level,
      tapCount: fc.nat(60),
      copingIds: fc.array(fc.constantFrom(...COPING_IDS), { minLength: 1, maxLength: 4 }),
      triggerId: fc.option(fc.constantFrom(...TRIGGER_IDS), { freq: 2 }),
      note: fc.option(text(100)),
    })
    .map((fields) => aSession(0, fields));
  return fc.uniqueArray(session, { selector: ({ id }) => id, maxLength: 80, size: 'max' });
}

const copings = fc
  .tuple(
    ...COPING_IDS.map(() =>
      fc.record({
        name: text(20),
        icon: text(50),
        guideType: fc.constantFrom(...GUIDE_IDS),
        archived: fc.boolean(),
        order: fc.integer(),
      }),
    ),
  )
  .map((all) => all.map((fields, number) => aCoping(number, fields)));

export const anySavedData = fc.record(
  { copings, sessions: sessionsNear(Date.parse('2027-01-06T12:00:00Z')) },
  { noNullPrototype: true },
);

const FEW_IDS = Array.from({ length: 6 }, (_, number) => number);

/** Which of the six copings of `dataWithNamesakes` this is, under either of its two ids. */
export const slotOf = ({ id }) => parseInt(id, 16) % FEW_IDS.length;

/**
 * Drawn from so few ids and names that two of these share many. Some copings are placeholders, and
 * some have a second id, as after a Merge that joined them.
 */
export const dataWithNamesakes = fc
  .tuple(
    fc.uniqueArray(
      fc.record({
        slot: fc.constantFrom(...FEW_IDS),
        name: fc.constantFrom('Walk', 'walk', 'Tea', 'Bath'),
        guideType: fc.constantFrom('walk', 'generic'),
        archived: fc.boolean(),
      }),
      { selector: ({ slot }) => slot },
    ),
    fc.subarray([0, 1, 2, 3, 4, 5, 6, 7]),
    fc.subarray(FEW_IDS, { maxLength: 2 }),
  )
  .map(([named, numbers, joined]) => {
    const inSlot = (slot, fields) =>
      aCoping(joined.includes(slot) ? slot + FEW_IDS.length : slot, fields);
    const sessions = numbers.map((number) => {
      const slots = number in FEW_IDS ? [number] : [number - 6, number - 3];
      return aSession(number, { copingIds: slots.map((slot) => inSlot(slot).id) });
    });
    const listed = named.map(({ slot, ...fields }) => inSlot(slot, fields));
    return { copings: withPlaceholders(listed, sessions), sessions };
  });
