import { dealIntoMonths, newestFirst } from '../../src/rules/recordMonths';
import { runningPass } from '../../src/rules/runningPass';
import { aHistory, aSession } from '../support/histories';

const HISTORY = aHistory(450);
const SAVED = [...HISTORY, aSession(1, { note: 'New' })];
const afresh = (sessions) => newestFirst(dealIntoMonths(sessions));

function aPass() {
  const add = jest.fn(dealIntoMonths);
  const rowsRead = () => add.mock.calls.flatMap(([rows]) => rows).length;
  const { runAhead, sumOf } = runningPass(add);
  return { runAhead, resultFor: (sessions) => newestFirst(sumOf(sessions)), rowsRead };
}

test('a pass made ahead is used, and a save adds one row and changes no earlier result', async () => {
  const { runAhead, resultFor, rowsRead } = aPass();
  await runAhead(HISTORY);
  expect([HISTORY, SAVED].map(resultFor)).toEqual([HISTORY, SAVED].map(afresh));
  expect(rowsRead()).toBe(451);
});

test('an edit, a delete and a wipe start afresh', () => {
  const versions = [SAVED, SAVED.with(7, { ...SAVED[7], note: 'Edited' }), SAVED.slice(1), []];
  expect(versions.map(aPass().resultFor)).toEqual(versions.map(afresh));
});

test('a save during the pass made ahead is counted once', async () => {
  const { runAhead, resultFor } = aPass();
  const ahead = runAhead(HISTORY);
  const during = resultFor(SAVED);
  await ahead;
  expect([during, resultFor(SAVED)]).toEqual([afresh(SAVED), afresh(SAVED)]);
});

test.each([
  ['during the launch read', []],
  ['just after it', HISTORY],
])('with a result asked for %s, each row is still read once', async (_, shown) => {
  const { runAhead, resultFor, rowsRead } = aPass();
  resultFor(shown);
  await runAhead(HISTORY);
  expect([resultFor(HISTORY), rowsRead()]).toEqual([afresh(HISTORY), 450]);
});

test('after a delete the pass is made ahead again, and after a save there is none to make', async () => {
  const { runAhead, resultFor, rowsRead } = aPass();
  const [shorter, saved] = [HISTORY.slice(1), SAVED.slice(1)];
  for (const sessions of [HISTORY, shorter, saved]) await runAhead(sessions);
  expect(rowsRead()).toBe(450 + 449);
  expect([resultFor(saved), rowsRead()]).toEqual([afresh(saved), 450 + 450]);
});
