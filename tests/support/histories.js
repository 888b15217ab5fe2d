// Made-up copings and sessions, the same for the same seed.
import { EMOTION_IDS } from '../../src/data/emotions';
import { SUGGESTIONS } from '../../src/data/suggestions';
import { TRIGGER_IDS } from '../../src/data/triggers';
import { COPING, SESSION, checkedRow } from '../../src/rules/schema';

const DAY_MS = 86_400_000;
const NOTES = [null, null, null, 'Long meeting', 'Slept badly again', '会議が長すぎた'];

export const idOf = (number, kind = 0) =>
  `${number.toString(16).padStart(8, '0')}-0000-4000-8000-${kind.toString(16).padStart(12, '0')}`;

// Every row is built on one that the schema has read, and so has the default of any optional field.
const A_COPING = checkedRow(COPING, {
  id: idOf(0),
  name: 'Coping',
  icon: 'heart',
  guideType: 'generic',
  order: 0,
  archived: false,
  createdAt: '2021-01-01T09:00:00.000+00:00',
});

export const aCoping = (number, fields) => ({
  ...A_COPING,
  id: idOf(number, 0xc0),
  name: `Coping ${number}`,
  order: number,
  ...fields,
});

export const COPINGS = SUGGESTIONS.map(({ name, icon, guideType }, index) =>
  aCoping(index, { name, icon, guideType }),
);

const A_SESSION = checkedRow(SESSION, {
  id: idOf(0),
  startedAt: '2027-01-05T10:00:00.000+00:00',
  endedAt: '2027-01-05T10:01:30.000+00:00',
  emotionId: 'anger',
  before: 60,
  after: 30,
  tapCount: 12,
  copingIds: [COPINGS[0].id],
});

export const aSession = (number, fields) => ({ ...A_SESSION, id: idOf(number), ...fields });

/** The rows of a fixture as today's app holds them, with the default of any field that is newer. */
export const withDefaults = ({ copings, sessions }) => ({
  copings: copings.map((coping) => aCoping(0, coping)),
  sessions: sessions.map((session) => aSession(0, session)),
});

function seeded(seed) {
  let state = seed + 1;
  return (below) => (state = (state * 48271) % 2147483647) % below;
}

const inUtc = (ms) => new Date(ms).toISOString().replace('Z', '+00:00');

/** About 1,000 sessions a year, in the order saved, ending by `until`. */
export function aHistory(
  count,
  { seed = 1, until = Date.parse('2027-01-06T12:00:00Z'), fields } = {},
) {
  const random = seeded(seed);
  const oneOf = (list) => list[random(list.length)];
  const gap = (365 * DAY_MS) / 1000;

  return Array.from({ length: count }, (_, index) => {
    const start = until - (count - index) * gap + random(gap - 120_000);
    const tapCount = 4 + random(17);
    return aSession(seed * 1_000_000 + index, {
      startedAt: inUtc(start),
      endedAt: inUtc(start + 90_000),
      emotionId: oneOf(EMOTION_IDS),
      before: tapCount * 5,
      after: Math.min(100, random(tapCount * 6)),
      tapCount,
      copingIds: Array.from({ length: random(5) === 0 ? 2 : 1 }, () => oneOf(COPINGS).id),
      triggerId: random(2) ? oneOf(TRIGGER_IDS) : null,
      note: oneOf(NOTES),
      ...fields,
    });
  });
}

export const aBackup = (fields) => ({
  format: 'pofu-backup',
  version: 1,
  exportedAt: '2027-01-06T09:00:00.000+00:00',
  copings: COPINGS,
  sessions: [],
  ...fields,
});
