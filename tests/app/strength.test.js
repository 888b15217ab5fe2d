import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { EMOTION_IDS } from '../../src/data/emotions';
import { disk } from '../support/memoryStorage';
import {
  blobHandlers,
  button,
  coping,
  launch,
  press,
  reach,
  reduceMotion,
  tap,
  textOf,
  wait,
} from './support/app';
import { motor } from './support/deviceHaptics';
import { HIDDEN_TOO, all, countSeen } from './support/views';

const IS_IOS = Platform.OS === 'ios';

describe('Strength', () => {
  test('the instruction stays until the first tap of each visit, and 100 is acknowledged', async () => {
    await launch();
    await press('emotion-sadness');
    expect(textOf('hint')).toMatch(/^Tap Pofu/);
    await tap();
    expect(screen.queryByTestId('hint')).toBeNull();
    await tap(19);
    expect(textOf('line')).toBe('That is a lot. Pofu is with you.');

    await press('next', 'back');
    expect(textOf('hint')).toMatch(/^Tap Pofu/);
    await press('less');
    expect([textOf('percent'), textOf('hint')]).toEqual(['95%', expect.any(String)]);
  });

  test('−5 takes off 5 and keeps the taps, and a number rises only from a tap that adds one', async () => {
    const labels = () => screen.getAllByText('+5', HIDDEN_TOO);
    await launch();
    await reach('strength');
    await tap(4);
    await wait(2000);
    await tap();
    expect([countSeen(all('particles')), countSeen(labels())]).toEqual([1, 0]);
    await press(button('Take off 5'));
    await tap();
    expect(countSeen(labels())).toBe(1);

    await press('less', 'less', 'next', coping(0), 'next', 'next');
    expect(disk.read('sessions')).toMatchObject([{ before: 90, tapCount: 22 }]);
  });

  test.each(EMOTION_IDS)('with %s and reduce motion, a tap still shows each effect', async (id) => {
    await launch();
    reduceMotion();
    await press(`emotion-${id}`);
    await tap();
    await wait(50);
    expect(['particles', 'shockwave', 'reaction'].map((name) => countSeen(all(name)))).toEqual([
      1, 1, 1,
    ]);
    await wait(1000);
    expect(['particles', 'reaction', 'face'].map((name) => countSeen(all(name)))).toEqual([
      0, 0, 1,
    ]);
  });
});

test('taps are crisp, and the burst plays once and to its end', async () => {
  await launch();
  await press('emotion-anger');
  for (let count = 0; count < 40; count += 1) await tap();
  await press('next', 'back');

  const [bursts, taps] = [true, false].map((isBurst) =>
    motor.played.filter(({ method }) => (method === 'notificationAsync') === isBurst),
  );
  expect([bursts.length, motor.played.filter(({ wasCutOff }) => wasCutOff)]).toEqual([1, []]);
  expect(new Set(taps.map(({ method }) => method))).toEqual(
    new Set([IS_IOS ? 'impactAsync' : 'performHapticsAsync']),
  );
  // On Android, the taps that fall within the burst are not felt.
  expect(taps).toHaveLength(IS_IOS ? 40 : 29);
});

test('nothing depends on haptics', async () => {
  await launch();
  motor.isMissing = true;
  await press('emotion-anger');
  await tap(23);
  expect(textOf('percent')).toBe('100%');
  const [shockwave] = screen.getAllByTestId('shockwave', { includeHiddenElements: true });
  expect(shockwave).not.toHaveAnimatedStyle({ opacity: 0 });
});

test('a second finger counts, and does not activate the gesture again', async () => {
  await launch();
  await press('emotion-anger');
  const manager = { activate: jest.fn() };
  await act(async () => {
    for (const id of [0, 1])
      blobHandlers().onTouchesDown(
        { changedTouches: [{ id, x: 9, y: 9 }], numberOfTouches: id + 1 },
        manager,
      );
  });
  await wait();
  expect([textOf('percent'), manager.activate.mock.calls.length]).toEqual(['10%', 1]);
});

test('a cancelled touch ends the gesture', async () => {
  await launch();
  await press('emotion-anger');
  const manager = { end: jest.fn() };
  blobHandlers().onTouchesCancelled({ changedTouches: [{ id: 0 }], numberOfTouches: 1 }, manager);
  expect(manager.end).toHaveBeenCalledTimes(1);
});

test('the burst covers the screen until it ends, and taps during it count', async () => {
  await launch();
  await press('emotion-tiredness');
  await tap(19);
  expect(all('burst')).toEqual([]);
  await tap(3);
  await wait(300);
  expect([countSeen(all('burst')), countSeen(all('burst-layer'))]).toEqual([1, 3]);
  await wait(2100);
  await tap();
  expect(all('burst')).toEqual([]);
  await press('next', 'start', 'next', 'next');
  expect(disk.read('sessions')).toMatchObject([{ tapCount: 23 }]);
});
