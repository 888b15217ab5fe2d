import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { toStamp } from '../../src/rules/time/stamps';
import { COPINGS, aCoping, aHistory, aSession } from '../support/histories';
import { button, launch, press, reach, setAppState, tap, textOf, wait } from './support/app';
import { display } from './support/deviceDisplay';
import { TRIGGER_IDS } from '../../src/data/triggers';

const january = (...parts) => new Date(2027, 0, ...parts);
const SESSIONS = [3, 4, 5].map((day) =>
  aSession(day, { startedAt: toStamp(january(day, 21, 30)) }),
);

const spoken = (testID) => screen.getByTestId(testID).props['aria-label'];

async function openStats(now, sessions = SESSIONS) {
  jest.setSystemTime(now);
  await launch({ copings: COPINGS, sessions });
  await press('tab-stats');
}

test('with no sessions, every card shows a dash', async () => {
  await openStats(january(6), []);
  expect(screen.getAllByText('—')).toHaveLength(14);
  expect(screen.getByText('Try a coping 3 times to rank it')).toBeOnTheScreen();
});

test('each card says what it counts, and the chart speaks', async () => {
  await openStats(january(6, 12));
  expect(screen.getByText('3 of 3 eased')).toBeOnTheScreen();
  expect(textOf(`rank-${COPINGS[0].id}`)).toBe('Deep breath  eased 3 of 330.0');
  expect(['stat-before', 'stat-after', 'trend'].map(textOf)).toEqual(['60', '30', 'No trend yet']);
  expect(['course', 'period-last7Days', 'period-lastMonth'].map(spoken)).toEqual([
    'A chart of your sessions, 3 Jan to 5 Jan: the earliest went from 60% to 30%, and the latest from 60% to 30%.',
    'Last 7 days, 31 Dec – 6 Jan. 3 sessions, average relief 30.0.',
    'December, 1–31 Dec. No sessions.',
  ]);
  expect(screen.getByLabelText('Sessions by hour. 21:00–22:00: 3 sessions.')).toBeOnTheScreen();
});

test("hours follow the device's style, also when it changes", async () => {
  await openStats(january(6, 12));
  display.is24Hour = false;
  await setAppState('active');
  expect(screen.getByText('Most often 9–10 PM')).toBeOnTheScreen();
  await press('tab-records');
  expect(textOf(`record-${SESSIONS[0].id}`)).toContain('9:30 PM');
  display.is24Hour = true;
});

test('the ranking has a fixed scale, marks what is archived and shows eight at first', async () => {
  const copings = Array.from({ length: 13 }, (_, number) =>
    aCoping(number, { archived: number === 0 }),
  );
  const sessions = copings.flatMap(({ id }, number) =>
    (number < 12 ? [1, 2, 3] : [1]).map((use) =>
      aSession(10 * number + use, { after: 40 + number, copingIds: [id] }),
    ),
  );
  await launch({ copings, sessions });
  await press('tab-stats');
  const rows = screen.getAllByTestId(/^rank-/);
  expect([rows.length, textOf(`rank-${copings[0].id}`)]).toEqual([
    8,
    'Coping 0  eased 3 of 3, archived20.0',
  ]);
  expect(within(rows[0]).getByTestId('bar')).toHaveStyle({ width: '40%' });
  await press(button(/^All 12/), 'counting');
  expect(screen.getByText('Not ranked yet: Coping 12 needs 2 more tries.')).toBeOnTheScreen();
  expect(screen.getByText(/tried in one session share its relief/)).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^rank-/)).toHaveLength(12);
});

test('a chip ranks for one feeling, says why it has no ranking, and goes with its records', async () => {
  const sad = [7, 8, 9].map((number) => aSession(number, { emotionId: 'sadness', after: 80 }));
  const row = () => textOf(`rank-${COPINGS[0].id}`);
  const remove = ({ id }) => press('tab-records', `record-${id}`, 'delete', 'confirm');
  await openStats(january(6, 12), [...SESSIONS, ...sad]);
  expect(screen.getAllByRole('radio')).toHaveLength(3);
  expect(row()).toContain('eased 3 of 6');

  await press('helps-sadness');
  expect(row()).toContain('eased 0 of 3');
  expect(screen.getByText(/^This hasn't eased your sadness so far/)).toBeOnTheScreen();

  await remove(sad[0]);
  await press('tab-stats');
  expect(screen.getByText('Try a coping 3 times for sadness to rank it')).toBeOnTheScreen();

  for (const session of sad.slice(1)) await remove(session);
  await press('tab-pofu', 'emotion-sadness');
  await tap();
  await press('next', 'start', 'next', 'next', 'next', 'tab-stats');
  expect(screen.getByTestId('helps-sadness')).not.toBeChecked();
  expect(screen.getByTestId('helps-all')).toBeChecked();
});

test('someone who stays at 90 is gently told of support', async () => {
  await openStats(
    january(6, 12),
    SESSIONS.map((session) => ({ ...session, before: 90, after: 90 })),
  );
  expect(textOf('support')).toContain('talk to someone');
});

test('the first card has the two runs that were compared, and no word of support when it is milder', async () => {
  const sessions = aHistory(90).map((session, index) => ({
    ...session,
    before: index < 45 ? 80 : 50,
    after: 20,
  }));
  await openStats(january(6, 13), sessions);
  expect(['trend', 'stat-earlier-before', 'stat-before', 'stat-after'].map(textOf)).toEqual([
    'Your feelings have got milder',
    '80',
    '50',
    '20',
  ]);
  expect(screen.queryByTestId('support')).toBeNull();
});

test('feelings, triggers and pairs show three, and open to all', async () => {
  await openStats(january(6, 13), aHistory(400));
  const counts = () => screen.getAllByTestId('bar').length - COPINGS.length;
  expect(counts()).toBe(6);
  await press(button('All 8: Frequent triggers'));
  expect(counts()).toBe(11);
});

test('on day 4, no bar is full for meaning 1', async () => {
  const sessions = ['anger', 'fear', 'worry', 'sadness'].map((emotionId, day) =>
    aSession(day, {
      emotionId,
      triggerId: TRIGGER_IDS[day],
      startedAt: toStamp(january(2 + day, day)),
      copingIds: [COPINGS[day].id],
    }),
  );
  await openStats(january(5, 12), sessions);
  const sizes = (testID, side) =>
    screen.getAllByTestId(testID).map(({ props }) => StyleSheet.flatten(props.style)[side]);
  expect(sizes('bar', 'width')).toEqual(Array(6).fill('25%'));
  expect(Math.max(...sizes('hour-bar', 'height'))).toBe(88 / 5);
});

test("an hour's bar is true to its count", async () => {
  const at = (hour, count) =>
    Array.from({ length: count }, (_, number) =>
      aSession(hour * 1000 + number, { startedAt: toStamp(january(3, hour)) }),
    );
  await openStats(january(6, 12), [...at(1, 2), ...at(2, 4), ...at(3, 88)]);
  const heights = screen
    .getAllByTestId('hour-bar')
    .map(({ props }) => StyleSheet.flatten(props.style).height);
  expect(heights.slice(0, 4)).toEqual([0, 2, 4, 88]);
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
