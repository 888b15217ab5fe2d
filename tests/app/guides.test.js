import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { GUIDES } from '../../src/data/guides';
import { aCoping } from '../support/histories';
import { coping, launch, press, reach, setAppState, textOf, wait } from './support/app';
import { display } from './support/deviceDisplay';
import { motor } from './support/deviceHaptics';

function reduceMotion() {
  const [, onChange] = AccessibilityInfo.addEventListener.mock.calls.at(-1);
  act(() => onChange(true));
}

test.each(GUIDES)(
  '$id renders, and goes through three or more cues of its own',
  async ({ id, cues }) => {
    const own = aCoping(0, { guideType: id, icon: 'constructor' });
    await launch({ copings: [own] });
    reduceMotion();
    await reach('guide');

    const seen = [];
    for (const { ms = 8000 } of cues) {
      seen.push(textOf('cue'));
      await wait(ms);
    }
    expect([...seen, textOf('cue')]).toEqual([...cues, cues[0]].map(({ text }) => text));
    expect(new Set(seen).size).toBeGreaterThanOrEqual(3);
    expect(screen.getByTestId('cue')).toHaveStyle({ fontSize: 24 });
  },
);

test('no two guides share a cue or a movement', () => {
  const texts = GUIDES.flatMap(({ cues }) => cues.map(({ text }) => text));
  expect(new Set(texts).size).toBe(texts.length);
  expect(new Set(GUIDES.map(({ motion }) => JSON.stringify(motion))).size).toBe(GUIDES.length);
});

test('breathing is 4 seconds in and 6 out, with two pulses in and one out, under reduce motion too', async () => {
  await launch();
  await reach('coping');
  reduceMotion();
  motor.reset();
  await press(coping(0));

  const turns = [];
  for (const ms of [3900, 100, 5900, 100, 200]) {
    await wait(ms);
    turns.push(`${textOf('cue').match(/in|out/)} ${motor.played.length}`);
  }
  expect(turns).toEqual(['in 2', 'out 3', 'out 3', 'in 4', 'in 5']);
});

test('stretching says what to stretch, left and then right', async () => {
  await launch();
  await reach('guide', 1);
  expect(textOf('cue')).toBe('Arms up, and lean to the left.');
  await wait(7000);
  expect(textOf('cue')).toBe('Arms up, and lean to the right.');
});

test.each([
  ['breathing', 0, 1],
  ['stretching', 1, 1],
  ['a walk', 2, 0],
])(
  'the screen is kept on during %s only as needed, and only in view',
  async (name, index, held) => {
    await launch();
    await reach('guide', index);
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
