import { screen } from '@testing-library/react-native';

import { toStamp } from '../../src/rules/time/stamps';
import { COPINGS, aSession } from '../support/histories';
import { launch, press, reach, setAppState, textOf, wait } from './support/app';

const january = (...parts) => new Date(2027, 0, ...parts);
const SESSIONS = [3, 4, 5].map((day) =>
  aSession(day, { startedAt: toStamp(january(day, 21, 30)) }),
);

async function openStats(now, sessions = SESSIONS) {
  jest.setSystemTime(now);
  await launch({ copings: COPINGS, sessions });
  await press('tab-stats');
}

test('with no sessions, every card shows a dash', async () => {
  await openStats(january(6), []);
  expect(screen.getAllByText('—')).toHaveLength(13);
  expect(screen.getByText('Try a coping 3 times to rank it')).toBeOnTheScreen();
});

test('each card says what it counts, and the chart speaks', async () => {
  await openStats(january(6, 12));
  expect(screen.getByText('The feeling went down in 3 of 3')).toBeOnTheScreen();
  expect(textOf(`rank-${COPINGS[0].id}`)).toBe('Deep breath30.0 points · 3 uses');
  expect(textOf('period-last7Days')).toBe('Last 7 days31 Dec – 6 Jan3 sessionsrelief 30.0');
  expect(textOf('period-lastMonth')).toBe('Last month1–31 Dec0 sessionsrelief —');
  expect(screen.getByLabelText('Sessions by hour. 21:00 to 21:59, 3 sessions.')).toBeOnTheScreen();
});

test('the streak ends at midnight while Stats is open', async () => {
  await openStats(january(6, 23, 59, 58));
  expect(textOf('stat-current-streak')).toBe('3');
  await wait(2000);
  expect(textOf('stat-current-streak')).toBe('0');
});

test.each([
  ['the foreground', () => setAppState('background'), () => setAppState('active')],
  ['the tab', () => press('tab-about'), () => press('tab-stats')],
])('the numbers are fresh on return to %s', async (place, leave, comeBack) => {
  await openStats(january(6, 12));
  await leave();
  jest.setSystemTime(january(8, 12));
  await comeBack();
  expect(textOf('stat-current-streak')).toBe('0');
});

test('the numbers follow a save, an edit, a delete and a wipe', async () => {
  await openStats(january(6, 12));
  await press('tab-pofu');
  await reach('result');
  await press('next', 'tab-stats');
  expect(['stat-sessions', 'stat-current-streak', 'stat-cleared'].map(textOf)).toEqual([
    '4',
    '4',
    '1',
  ]);

  await press('tab-records', `record-${SESSIONS[1].id}`, 'trigger-school', 'back', 'tab-stats');
  expect(screen.getByText('School')).toBeOnTheScreen();

  await press('tab-records', `record-${SESSIONS[1].id}`, 'delete', 'confirm', 'tab-stats');
  expect(['stat-sessions', 'stat-current-streak', 'stat-cleared'].map(textOf)).toEqual([
    '3',
    '2',
    '0',
  ]);

  await press('tab-records', 'wipe', 'confirm', 'confirm', 'tab-stats');
  expect(textOf('stat-sessions')).toBe('—');
});
