import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { GUIDES, GUIDE_BY_ID } from '../../src/data/guides';
import { aCoping } from '../support/histories';
import {
  coping,
  launch,
  press,
  reach,
  reduceMotion,
  resizeWindow,
  setAppState,
  textOf,
  wait,
} from './support/app';
import { display } from './support/deviceDisplay';
import { motor } from './support/deviceHaptics';

test.each(GUIDES)(
  '$id renders, and goes through three or more cues of its own',
  async ({ id, cues, holdsIcon }) => {
    const own = aCoping(0, { guideType: id, icon: 'constructor' });
    await launch({ copings: [own] });
    reduceMotion();
    await reach('guide');

    const seen = [];
    for (const { ms = 8000 } of cues) {
      seen.push(textOf('cue'));
      await wait(ms);
    }
    const again = cues.find(({ opens }) => !opens);
    expect([...seen, textOf('cue')]).toEqual([...cues, again].map(({ text }) => text));
    expect(new Set(seen).size).toBeGreaterThanOrEqual(3);
    expect(screen.queryAllByTestId('held-icon', { includeHiddenElements: true })).toHaveLength(
      holdsIcon ? 1 : 0,
    );
  },
);

test('no two guides share a cue or a movement', () => {
  const texts = GUIDES.flatMap(({ cues }) => cues.map(({ text }) => text));
  expect(new Set(texts).size).toBe(texts.length);
  expect(new Set(GUIDES.map(({ motion }) => JSON.stringify(motion))).size).toBe(GUIDES.length);
});

const breathNow = () =>
  screen.queryByTestId('breath')
    ? `${textOf('breath')} ${screen.getAllByTestId('beat').length}`
    : 'settle';

test('after a moment to settle, breathing counts 4 in and 6 out, under reduce motion too', async () => {
  await launch();
  await reach('coping');
  reduceMotion();
  motor.reset();
  await press(coping(0));

  const seconds = [];
  for (let second = 0; second < 14; second += 1) {
    seconds.push(breathNow());
    await wait(500);
    await wait(500);
  }
  expect(seconds.join()).toBe(
    'settle,settle,settle,In 1,In 2,In 3,In 4,Out 1,Out 2,Out 3,Out 4,Out 5,Out 6,In 1',
  );
  // On Android an impact is too faint, and may be dropped.
  expect(motor.played.map(({ style }) => style)).toEqual(
    Platform.OS === 'ios' ? Array(5).fill('soft') : ['success', 'error', 'success'],
  );
});

describe.each([
  ['a dialog', () => press('close', 'cancel')],
  ['another app', () => setAppState('background').then(() => setAppState('active'))],
  ['Recheck', () => press('next', 'back')],
])('after %s', (name, interrupt) => {
  test('breathing starts again from empty', async () => {
    await launch();
    await reach('guide');
    await wait(2500);
    await wait(3000);
    expect(breathNow()).toBe('In 4');
    await interrupt();
    expect(breathNow()).toBe('settle');
    await wait(2500);
    expect(breathNow()).toBe('In 1');
  });

  test('nobody is sent off a second time', async () => {
    await launch();
    await reach('guide', 2);
    expect(textOf('cue')).toMatch(/^Go for a walk/);
    await interrupt();
    expect(textOf('cue')).toBe('Any pace is fine.');
  });
});

test('breathing and stretching, which are followed with no hands, keep the screen on', () => {
  expect([GUIDE_BY_ID.breathe, GUIDE_BY_ID.stretch]).toMatchObject(
    Array(2).fill({ keepsScreenOn: true }),
  );
});

test('the three stretches have three poses', () => {
  const lefts = GUIDE_BY_ID.stretch.cues.filter(({ to }) => to < 0);
  for (const partOf of [
    ({ motion }) => motion,
    ({ faceMotion }) => faceMotion,
    ({ props }) => props,
  ])
    expect(new Set(lefts.map((cue) => JSON.stringify(partOf(cue)))).size).toBe(3);
});

test('with large text, the picture leaves its room to the writing box', async () => {
  await launch();
  await reach('guide', 6);
  expect(screen.getByTestId('stage')).toBeOnTheScreen();
  resizeWindow({ width: 360, height: 640, fontScale: 2 });
  expect([screen.queryByTestId('stage'), screen.queryByTestId('line')]).toEqual([null, null]);
});

test('stretching says what to stretch, left and then right', async () => {
  await launch();
  await reach('guide', 1);
  expect(textOf('cue')).toBe('Arms up, and lean to the left.');
  await wait(7000);
  expect(textOf('cue')).toBe('Arms up, and lean to the right.');
});

test.each(GUIDES)(
  'the screen is kept on during $id only as needed, and only in view',
  async ({ id, keepsScreenOn }) => {
    const held = keepsScreenOn ? 1 : 0;
    await launch({ copings: [aCoping(0, { guideType: id })] });
    await reach('guide');
    const counts = [display.awakeTags.size];
    for (const move of [
      () => press('close'),
      () => press('cancel'),
      () => setAppState('background'),
      () => setAppState('active'),
      () => press('next'),
    ]) {
      await move();
      counts.push(display.awakeTags.size);
    }
    expect(counts).toEqual([held, 0, held, 0, held, 0]);
  },
);

test("the writing box is out of the app's hands and the keyboard's, and hides with the app", async () => {
  await launch();
  await reach('coping');
  await press(coping(6));
  const { props } = screen.getByTestId('write-box');
  expect([props.value, props.onChange, props.onChangeText]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  expect(props).toMatchObject({
    autoCorrect: false,
    spellCheck: false,
    autoComplete: 'off',
    importantForAutofill: 'no',
    keyboardType: Platform.OS === 'android' ? 'visible-password' : 'default',
  });

  await setAppState('inactive');
  expect(screen.getByTestId('write-box')).not.toBeVisible();
  await setAppState('active');
  expect(screen.getByTestId('write-box')).toBeVisible();
});

test("Android's app switcher can't picture the writing box, and can everything else", async () => {
  await launch();
  await reach('guide', 6);
  expect(display.isSecure).toBe(Platform.OS === 'android');
  await press('next');
  expect(display.isSecure).toBe(false);
});
