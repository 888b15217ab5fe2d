// The session as someone in panic or grief meets it.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { EMOTION_IDS } from '../../src/data/emotions';
import { COPINGS, aSession } from '../support/histories';
import { disk } from '../support/memoryStorage';
import {
  button,
  coping,
  launch,
  press,
  reach,
  reduceMotion,
  shownScreen,
  slide,
  stroke,
  tap,
  textOf,
  wait,
} from './support/app';

const HIDDEN_TOO = { includeHiddenElements: true };
const all = (testID) => screen.queryAllByTestId(testID, HIDDEN_TOO);
const opacityOf = (view) => view.props.jestAnimatedStyle.value.opacity;
const countSeen = (views) => views.filter((view) => opacityOf(view) > 0).length;
const sizeOf = (testID) => {
  let text = screen.getByTestId(testID);
  while (!StyleSheet.flatten(text.props.style)?.fontSize) text = text.parent;
  return StyleSheet.flatten(text.props.style).fontSize;
};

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

describe('the first Coping pick', () => {
  const open = () => launch({}).then(() => reach('coping'));

  test('its main button adds Deep breath and opens the guide, once', async () => {
    await open();
    expect(screen.getAllByTestId(/^suggestion-/)).toHaveLength(7);
    await press(button('Breathe with Pofu now'));
    expect(screen.getByRole('heading')).toHaveTextContent('Deep breath');
    await press('back', 'start', 'next', 'next');
    const [breath, ...others] = disk.read('copings');
    expect([breath.guideType, others, 'start' in breath]).toEqual(['breathe', [], false]);
    expect(disk.read('sessions')).toMatchObject([{ copingIds: [breath.id] }]);
  });

  test('it starts the idea that was taken last', async () => {
    await open();
    await press('suggestion-music', 'suggestion-walk');
    await press(button('Walk now'));
    expect(screen.getByRole('heading')).toHaveTextContent('Walk');
    expect(disk.read('copings').map(({ name }) => name)).toEqual(['Music', 'Walk']);
  });

  test('a failed write says so, and the button works once storage does', async () => {
    await open();
    disk.failOn('setItem');
    await press('start');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
    disk.heal();
    await press('start');
    expect(shownScreen()).toBe('guide');
  });
});

test("Coping pick speaks of the draft's feeling, and marks what has eased it most", async () => {
  const tries = (index, emotionId, afters) =>
    afters.map((after) => ({ emotionId, before: 60, after, copingIds: [COPINGS[index].id] }));
  const sessions = [
    ...tries(0, 'anger', [0, 0, 0, 0]),
    ...tries(0, 'sadness', [70, 70, 80, 90]),
    ...tries(2, 'sadness', [50, 50, 50, 50, 65]),
    ...tries(3, 'sadness', [0, 0]),
  ].map((fields, index) => aSession(index, fields));
  await launch({ copings: COPINGS, sessions });
  await press('emotion-sadness');
  await tap();
  await press('next');

  expect(textOf('line')).toMatch(/^Walk .* sadness/);
  expect([0, 1, 2, 3].map((index) => textOf(coping(index)))).toEqual([
    'Deep breathSadness eased 0 of 4 times',
    'Stretch',
    'WalkWorth a trySadness eased 4 of 5 times',
    'MusicTried twice',
  ]);
});

test('each stroke lets a star go', async () => {
  await launch();
  await reach('recheck');
  expect(countSeen(all('star'))).toBe(0);
  await stroke();
  await stroke();
  expect(countSeen(all('star'))).toBe(2);
});

describe('Result', () => {
  async function endAt(level) {
    await launch();
    await reach('recheck');
    slide(level);
    await press('next');
  }

  test('with relief, the number leads, and the outline of the old size stays', async () => {
    await endAt(20);
    expect(screen.getByRole('heading', { name: /60/ })).toHaveTextContent('60 points lighter');
    expect([all('outline').length, all('support').length]).toEqual([1, 0]);
  });

  test('without relief, there is no outline, and nothing is louder than the support', async () => {
    await endAt(95);
    const numbers = ['relief', 'total-sessions', 'total-cleared'];
    expect([all('outline').length, ...numbers.map(textOf)]).toEqual([0, '0', '1', '0']);
    expect(Math.max(...numbers.map(sizeOf))).toBeLessThan(sizeOf('support'));
    expect(sizeOf('line')).toBeLessThanOrEqual(sizeOf('support'));
  });
});
