import { APP_FAULT, SPACE_HINT } from '../../src/data/messages';
import { failureOf } from '../../src/services/failures';
import { openSavedData, savedData } from '../../src/stores/savedData';
import { saveSession } from '../../src/stores/savedSessions';
import { COPINGS, aSession } from '../support/histories';
import { launchWith } from '../support/launch';
import { disk } from '../support/memoryStorage';

const takeReports = () => console.error.mock.calls.splice(0).flat();

beforeEach(() => launchWith({ copings: COPINGS, sessions: [] }));

test('a write that storage refuses says that it may be full, and keeps its cause', async () => {
  disk.failOn('setItem');
  const { detail, cause } = await saveSession(aSession(1)).catch(failureOf);
  expect([detail, cause.cause.message]).toEqual([SPACE_HINT, 'setItem failed']);
});

test("a fault in a save is called the app's own, and is logged", async () => {
  const { detail, cause } = await saveSession(aSession(1, { after: NaN })).catch(failureOf);
  expect([detail, cause.message]).toEqual([APP_FAULT, 'Session: after must be a number']);
  expect(takeReports()).toEqual([cause]);
});

test('a fault in the launch read is logged, and stops all writes as a failed read does', async () => {
  const fault = new TypeError('A mistake');
  const parse = jest.spyOn(JSON, 'parse').mockImplementation(() => {
    throw fault;
  });
  await openSavedData();
  parse.mockRestore();
  expect([savedData.getState().problem, takeReports()]).toEqual(['unreadable', [fault]]);
});
