// The iOS edge swipe, which takes time to land. Android has none, and goes back at once.
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { COPINGS, aSession } from '../support/histories';
import { disk } from '../support/memoryStorage';
import {
  beginSwipe,
  coping,
  hardwareBack,
  launch,
  nativeScreens,
  press,
  reach,
  shownScreen,
  swipeBack,
  textOf,
  type,
} from './support/app';
import { HIDDEN_TOO } from './support/views';

const IS_IOS = Platform.OS === 'ios';
const goBack = IS_IOS ? swipeBack : hardwareBack;

test.each([
  ['strength', false],
  ['coping', true],
  ['guide', true],
  ['recheck', false],
  ['result', false],
])('a swipe on %s goes back: %s, on iOS', async (step, isOn) => {
  await launch();
  await reach(step);
  await swipeBack();
  expect(shownScreen() !== step).toBe(isOn && IS_IOS);
});

test('the screen underneath is the same after going back to it as while it was revealed', async () => {
  await launch();
  await reach('guide');
  const row = screen.getByTestId(coping(0), HIDDEN_TOO);
  await goBack();
  expect(screen.getByTestId(coping(0))).toBe(row);

  await press(coping(0), 'next', 'another');
  const phrase = screen.getAllByTestId('line', HIDDEN_TOO).at(-2).props.children;
  await goBack();
  expect([shownScreen(), textOf('line')]).toEqual(['recheck', phrase]);
});

if (IS_IOS) {
  test.each([
    ['guide', 'next', 'coping', 3],
    ['coping', coping(0), 'strength', 2],
    ['coping', 'manage', 'strength', 2],
  ])('a swipe from %s that lands after a press on %s shows %s', async (from, target, to, depth) => {
    await launch();
    await reach(from);
    const land = beginSwipe();
    await press(target);
    await land();
    expect([shownScreen(), nativeScreens().length]).toEqual([to, depth]);

    if (to === 'strength') await press('next');
    await press(coping(2), 'next', 'next');
    expect(disk.read('sessions')).toMatchObject([{ copingIds: [COPINGS[2].id] }]);
  });

  test('a swipe from an edited record or form does not bounce, and loses nothing', async () => {
    const record = aSession(1);
    await launch({ copings: COPINGS, sessions: [record] });
    await press('tab-records', `record-${record.id}`, 'trigger-work');
    expect(await swipeBack()).toBe(false);
    expect([shownScreen(), disk.read('sessions')[0].triggerId]).toEqual(['records', 'work']);

    await press('tab-about', 'edit-copings', 'add');
    type('name', 'Knit');
    expect(await swipeBack()).toBe(false);
    await press('cancel', 'save');
    expect([shownScreen(), disk.read('copings').at(-1).name]).toEqual(['manager', 'Knit']);
  });
}
