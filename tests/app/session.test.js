import { screen } from '@testing-library/react-native';

import { COPINGS, aSession } from '../support/histories';
import { disk } from '../support/memoryStorage';
import {
  button,
  launch,
  press,
  reach,
  restart,
  setAppState,
  shownScreen,
  slide,
  stroke,
  tap,
  textOf,
  type,
  wait,
} from './support/app';

test('a whole session on a fresh install is in Records and Stats after a restart', async () => {
  await launch({}, () => disk.reset());
  expect(
    screen.getByText(/^Pofu is .* stays on this phone.*not a crisis service/s),
  ).toBeOnTheScreen();
  await press('confirm', 'emotion-worry');
  expect(screen.getByTestId('next')).toBeDisabled();
  await tap(8, 2);
  expect(textOf('percent')).toBe('80%');
  await press('next', 'suggestion-breathe');
  expect(screen.getAllByTestId(/^suggestion-/)).toHaveLength(6);
  await press(screen.getByTestId(/^coping-/), 'next');
  await stroke();
  expect(textOf('percent')).toBe('78%');
  slide(40);
  await press('next', 'trigger-work');
  expect(['relief', 'total-sessions', 'total-days', 'total-cleared'].map(textOf)).toEqual([
    '40',
    '1',
    '1',
    '0',
  ]);
  type('note', ' Long day ');
  await press('next');

  await restart();
  expect(disk.read('sessions')).toEqual([
    aSession(0, {
      id: expect.any(String),
      startedAt: expect.stringMatching(/T\d\d:\d\d:\d\d\.\d{3}[+-]\d\d:\d\d$/),
      endedAt: expect.any(String),
      emotionId: 'worry',
      before: 80,
      after: 40,
      tapCount: 16,
      copingIds: [disk.read('copings')[0].id],
      triggerId: 'work',
      note: 'Long day',
    }),
  ]);
  await press('tab-records');
  expect(textOf(/^record-/)).toMatch(/^Worry· \d\d:\d\d8040Deep breath· WorkLong day$/);
  expect(
    button(/^Worry, \d\d:\d\d, from 80% to 40%, Deep breath, Work, Long day$/),
  ).toBeOnTheScreen();
  await press('tab-stats');
  expect(['stat-sessions', 'stat-taps', 'stat-calm-rate'].map(textOf)).toEqual(['1', '16', '100%']);
});

test('a failed save says so, shows no totals, and is saved once when tried again', async () => {
  await launch();
  await reach('recheck');
  disk.failOn('setItem');
  await press('next', 'trigger-money', 'next');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(textOf('total-sessions')).toBe('—');

  disk.heal();
  await press('next');
  expect(textOf('total-sessions')).toBe('1');
  await press('next');
  expect(disk.read('sessions')).toMatchObject([{ before: 80, after: 60, triggerId: 'money' }]);
});

test('Finish pressed during a slow save waits for it', async () => {
  await launch();
  await reach('recheck');
  disk.gate = new Promise((resolve) => setTimeout(resolve, 500));
  await press('next', 'trigger-health', 'next');
  expect(shownScreen()).toBe('result');
  await wait(500);
  expect(shownScreen()).toBe('emotion');
  expect(disk.read('sessions')).toMatchObject([{ triggerId: 'health' }]);
});

test('a slow launch read holds back the empty state, not the blob', async () => {
  await launch({ copings: COPINGS, sessions: [aSession(1)] }, () => {
    disk.gate = new Promise((resolve) => setTimeout(resolve, 500));
  });
  await reach('coping');
  expect(screen.queryByText('Add a coping')).toBeNull();
  await wait(500);
  expect(screen.getAllByTestId(/^coping-/)).toHaveLength(7);
});

test('a tag and note are kept if the app is ended in the background on Result', async () => {
  await launch();
  await reach('result');
  type('note', '😀'.repeat(100));
  type('note', '😀'.repeat(101));
  await setAppState('background');
  expect(disk.read('sessions')[0].note).toBe('😀'.repeat(100));
});

test('a note that is too long stays whole in its field, and leaving asks', async () => {
  const flagged = `${'x'.repeat(99)}🇯🇵`;
  await launch();
  await reach('result');
  type('note', flagged);
  expect(screen.getByRole('alert')).toHaveTextContent(/1 character too long/);
  await press('trigger-work', 'next', 'cancel');
  expect(screen.getByTestId('note')).toHaveDisplayValue(flagged);
  await press('next', 'confirm');
  expect(shownScreen()).toBe('emotion');
  expect(disk.read('sessions')).toMatchObject([{ triggerId: 'work', note: null }]);
});

test.each(['the session', 'the note'])(
  'text typed after Finish is kept while %s is slow to save',
  async (slow) => {
    const slowDown = () => (disk.gate = new Promise((resolve) => setTimeout(resolve, 500)));
    await launch();
    await reach('recheck');
    if (slow === 'the session') slowDown();
    await press('next');
    if (slow === 'the note') slowDown();
    type('note', 'Long');
    await press('next');
    type('note', 'Long day');
    await wait(500);
    expect([shownScreen(), disk.read('sessions')[0].note]).toEqual(['emotion', 'Long day']);
  },
);

test('a failed delete says so, and can be tried again', async () => {
  await launch({ copings: COPINGS, sessions: [aSession(1)] });
  await press('tab-records', `record-${aSession(1).id}`, 'delete');
  disk.failOn('setItem');
  await press('confirm');
  expect(screen.getByText(/Couldn't delete this record/)).toBeOnTheScreen();
  disk.heal();
  await press(button('Try again'));
  expect([shownScreen(), disk.read('sessions')]).toEqual(['records', []]);
});

test('a phrase stays for a visit, and the greeting is another on the next', async () => {
  await launch();
  const greeting = textOf('line');
  await press('emotion-anger');
  await tap();
  const prompt = textOf('line');
  await tap(3);
  expect(textOf('line')).toBe(prompt);
  await press('back');
  expect(textOf('line')).not.toBe(greeting);
});
