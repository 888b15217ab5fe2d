// Each field of the schema must reach storage, and be seen by Replace's preview.
import { previewImport } from '../../src/rules/backup/preview';
import { COPING, SESSION, fieldsOf } from '../../src/rules/schema';
import { toSession } from '../../src/rules/session/draft';
import { annotateSession, saveSession } from '../../src/stores/savedSessions';
import { COPINGS, aSession } from '../support/histories';
import { launchWith, relaunch } from '../support/launch';

const LATER = '2027-01-06T08:00:00.000+09:00';
// For each field, a valid value that the rows below don't have. A new field needs one here.
const OTHER_SESSION = {
  startedAt: LATER,
  endedAt: LATER,
  emotionId: 'fear',
  before: 65,
  after: 5,
  tapCount: 13,
  copingIds: [COPINGS[1].id],
  triggerId: 'work',
  note: 'Changed',
};
const OTHER_COPING = {
  name: 'Box breathing',
  icon: 'sun',
  guideType: 'walk',
  order: 99,
  archived: true,
  createdAt: LATER,
};

const session = aSession(1);
const local = { copings: COPINGS, sessions: [session] };
const replaceWith = async (lists) => (await previewImport(local, { ...local, ...lists })).replace;

test('every field has another value here', () => {
  expect(['id', ...Object.keys(OTHER_SESSION)].sort()).toEqual(fieldsOf(SESSION).sort());
  expect(['id', ...Object.keys(OTHER_COPING)].sort()).toEqual(fieldsOf(COPING).sort());
});

describe.each(Object.entries(OTHER_SESSION))("a session's %s", (field, value) => {
  const changed = { ...session, [field]: value };

  test('goes from the draft to storage', async () => {
    await launchWith({ copings: COPINGS, sessions: [] });
    await saveSession(toSession({ ...changed, step: 'result', levelsAtPick: [60] }));
    expect((await relaunch()).sessions).toEqual([changed]);
  });

  test('can be edited alone', async () => {
    const noted = { ...session, triggerId: 'money', note: 'Kept' };
    await launchWith({ copings: COPINGS, sessions: [noted] });
    await annotateSession(session.id, { [field]: value, unknown: 1 });
    expect((await relaunch()).sessions).toEqual([{ ...noted, [field]: value }]);
  });

  test("counts as a change in Replace's preview", async () => {
    expect((await replaceWith({ sessions: [changed] })).sessions.changed).toBe(1);
  });
});

test.each(Object.entries(OTHER_COPING))(
  "Replace's preview sees a coping's %s",
  async (field, value) => {
    const { copings, isReordered } = await replaceWith({
      copings: COPINGS.with(0, { ...COPINGS[0], [field]: value }),
    });
    expect([copings.changed, isReordered]).toEqual(field === 'order' ? [0, true] : [1, false]);
  },
);
