import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { COPINGS, aSession } from '../support/histories';
import { disk } from '../support/memoryStorage';
import {
  WAYS_BACK,
  button,
  coping,
  hardwareBack,
  launch,
  nativeScreens,
  press,
  reach,
  setAppState,
  shownScreen,
  slide,
  tap,
  textOf,
  type,
} from './support/app';

const QUESTION = 'Quit this session?';
const RECORD = aSession(1);

const where = () =>
  screen.queryByTestId('percent') ? `${shownScreen()} ${textOf('percent')}` : shownScreen();

async function openRecord() {
  await launch({ copings: COPINGS, sessions: [RECORD] });
  await press('tab-records', `record-${RECORD.id}`);
}

describe.each(WAYS_BACK)('by %s', (way, back) => {
  test('Strength goes to Emotion pick, and another emotion keeps the strength', async () => {
    await launch();
    await reach('strength');
    await back();
    expect(screen.getByTestId('emotion-anger')).toBeSelected();
    await press('emotion-fear', 'next', coping(0), 'next', 'next');
    expect(disk.read('sessions')).toMatchObject([{ emotionId: 'fear', before: 80, tapCount: 16 }]);
  });

  test('Coping pick goes to Strength, and Recheck starts from the new strength', async () => {
    await launch();
    await reach('coping');
    await back();
    await tap(2);
    await press('next', coping(0), 'next');
    expect(where()).toBe('recheck 90%');
  });

  test('Guide goes to Coping pick and takes its coping and its relief along', async () => {
    await launch();
    await reach('recheck');
    await back();
    await back();
    await press(coping(2), 'next', 'next');
    expect(disk.read('sessions')).toMatchObject([{ copingIds: [COPINGS[2].id], after: 80 }]);
  });

  test('Recheck goes to Guide, and a second Done! appends nothing', async () => {
    await launch();
    await reach('recheck');
    await back();
    expect(where()).toBe('guide');
    await press('next', 'next');
    expect(disk.read('sessions')).toMatchObject([{ copingIds: [COPINGS[0].id], after: 60 }]);
  });

  test('three stacked copings unwind one screen at a time', async () => {
    await launch();
    await reach('recheck');
    for (const [index, level] of [45, 30].entries()) {
      await press('another', coping(index + 1), 'next');
      slide(level);
    }

    const seen = [];
    while (shownScreen() !== 'emotion') {
      await back();
      seen.push(shownScreen() === 'guide' ? screen.getByRole('heading').props.children : where());
    }
    expect(seen.join(', ')).toBe(
      'Walk, coping, recheck 45%, Stretch, coping, recheck 60%, Deep breath, coping, strength 80%, emotion',
    );
  });

  test('the manager goes to the screen that opened it', async () => {
    await launch();
    await press('tab-about', 'edit-copings');
    expect(screen.queryByTestId('close')).toBeNull();
    await back();
    expect(where()).toBe('about');

    await press('tab-pofu');
    await reach('recheck');
    await press('another', 'manage');
    await back();
    expect(where()).toBe('coping');
    await back();
    expect(where()).toBe('recheck 60%');
  });

  test('a saved Result acts as Finish', async () => {
    await launch();
    await reach('result');
    await press('trigger-family');
    type('note', 'Dinner');
    await back();
    expect(where()).toBe('emotion');
    expect(nativeScreens()).toHaveLength(1);
    expect(disk.read('sessions')).toMatchObject([{ triggerId: 'family', note: 'Dinner' }]);
  });

  test('an unsaved Result asks first', async () => {
    await launch();
    disk.failOn('setItem');
    await reach('result');
    await back();
    await press('cancel');
    expect(where()).toBe('result');
    await back();
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    await press('confirm');
    expect([where(), disk.read('sessions')]).toEqual(['emotion', null]);
  });

  test('Record detail saves its edits, and stays if it cannot', async () => {
    await openRecord();
    type('note', 'Better now');
    disk.failOn('setItem');
    await back();
    await press('cancel');
    expect(where()).toBe('record');
    await back();
    disk.heal();
    await press(button('Try again'));
    expect(where()).toBe('records');
    expect(disk.read('sessions')).toEqual([{ ...RECORD, note: 'Better now' }]);
  });

  test('a coping form with typed text asks first', async () => {
    await launch();
    await reach('coping');
    await press('manage', 'add');
    type('name', 'Knit');
    await back();
    await press('cancel');
    expect(screen.getByTestId('name')).toHaveDisplayValue('Knit');
    await back();
    await press('confirm');
    expect(where()).toBe('manager');
  });
});

test.each(['strength', 'coping', 'guide', 'recheck', 'manager', 'form'])(
  '× on %s asks, and only Quit changes anything',
  async (step) => {
    await launch();
    const isOffTrail = step === 'manager' || step === 'form';
    await reach(isOffTrail ? 'coping' : step);
    if (isOffTrail) await press('manage');
    if (step === 'form') await press('add').then(() => type('name', 'Knit'));
    const before = where();

    await press('close');
    expect(screen.getByText("Progress so far won't be saved.")).toBeOnTheScreen();
    await (Platform.OS === 'android' ? hardwareBack() : press('cancel'));
    expect(where()).toBe(before);

    await press('close', 'confirm', 'emotion-anger');
    expect([where(), disk.read('sessions')]).toEqual(['strength 0%', null]);
  },
);

test('"Leave without it" finishes a Result whose tag cannot be saved', async () => {
  await launch();
  await reach('result');
  disk.failOn('setItem');
  await press('trigger-work', 'close');
  await press(button('Leave without it'));
  expect(where()).toBe('emotion');
  expect(disk.read('sessions')).toMatchObject([{ triggerId: null }]);
});

test('screens slide, the swipe is off where it would fight, and an abandoned one changes nothing', async () => {
  await launch();
  await reach('guide');
  act(() => nativeScreens().at(-1).props.onGestureCancel());
  await press('next', 'next');

  const [, ...screens] = nativeScreens().map(({ props }) => props);
  // Android's other slides outlast the tap shield.
  expect(screens.map(({ stackAnimation }) => stackAnimation)).toEqual(
    Platform.OS === 'ios'
      ? ['slide_from_bottom', ...Array(4).fill('simple_push')]
      : Array(5).fill('ios_from_right'),
  );
  // Android has no swipe of the navigator's own.
  const canSwipe = Platform.OS === 'ios';
  expect(screens.map(({ gestureEnabled }) => gestureEnabled !== false)).toEqual([
    false,
    canSwipe,
    canSwipe,
    false,
    false,
  ]);
  expect(disk.read('sessions')).toMatchObject([{ copingIds: [COPINGS[0].id] }]);
});

test('Reset clears the strength and keeps the taps', async () => {
  await launch();
  await reach('strength');
  await press('reset');
  expect([textOf('hint'), screen.queryByTestId('reset')]).toEqual([
    'Tap Pofu. Each tap adds 5%.',
    null,
  ]);
  expect(screen.getByTestId('next')).toBeDisabled();
  await tap(3);
  await press('next', coping(0), 'next', 'next');
  expect(disk.read('sessions')).toMatchObject([{ before: 15, tapCount: 19 }]);
});

test('a draft lasts through half an hour in the background', async () => {
  await launch();
  await reach('guide', 5);
  await setAppState('background');
  jest.setSystemTime(Date.now() + 30 * 60_000);
  await setAppState('active');
  await press('next', 'next');
  const [{ startedAt, endedAt }] = disk.read('sessions');
  expect(Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000)).toBe(30);
});

test.each([
  ['the tab is left', () => press('tab-stats', 'tab-pofu')],
  ['the app goes to the background', () => setAppState('background')],
])('a draft resting on Emotion pick is dropped when %s', async (when, leave) => {
  await launch();
  await reach('strength');
  await press('back');
  await leave();
  await press('emotion-anger');
  expect(where()).toBe('strength 0%');
});

test('deleting a coping that the draft uses archives it', async () => {
  await launch();
  await reach('recheck');
  await press('another', 'manage');
  await press(button('Edit Deep breath'), 'delete', 'confirm', 'back');
  expect(screen.queryByTestId(coping(0))).toBeNull();
  await press('back', 'back');
  expect(screen.getByRole('heading')).toHaveTextContent('Deep breath');
  expect(disk.read('copings')[0]).toEqual({ ...COPINGS[0], archived: true });
});
