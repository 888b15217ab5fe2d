import { screen } from '@testing-library/react-native';

import { COPINGS, aSession } from '../support/histories';
import { disk } from '../support/memoryStorage';
import { button, coping, launch, press, reach, shownScreen, tap, textOf } from './support/app';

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
