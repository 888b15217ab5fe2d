import { act, fireEvent, screen } from '@testing-library/react-native';

import { COPINGS, aSession } from '../support/histories';
import { disk } from '../support/memoryStorage';
import { button, coping, launch, press, reach, shownScreen, wait } from './support/app';

const FEAR = aSession(1, { emotionId: 'fear' });
const WORRY = aSession(2, { emotionId: 'worry', note: 'Exam' });
const STORED = { copings: COPINGS, sessions: [FEAR, WORRY] };

/** Both presses land before the first one's screen has slid in. */
async function pressTogether(...targets) {
  act(() => targets.forEach((target) => fireEvent.press(target)));
  await wait();
}

describe('of two presses at once, the first counts', () => {
  test('on two records', async () => {
    await launch(STORED);
    await press('tab-records');
    await pressTogether(...[FEAR, WORRY].map(({ id }) => screen.getByTestId(`record-${id}`)));
    expect(screen.getByRole('heading', { name: 'Fear' })).toBeOnTheScreen();
    await press('delete', 'confirm');
    expect([shownScreen(), disk.read('sessions')]).toEqual(['records', [WORRY]]);
  });

  test('on two copings', async () => {
    await launch();
    await press('tab-about', 'edit-copings');
    await pressTogether(button('Edit Walk'), button('Edit Bath'));
    expect(screen.getByTestId('name')).toHaveDisplayValue('Walk');
    await press('delete', 'confirm');
    expect(disk.read('copings').map(({ name }) => name)).not.toContain('Walk');
  });

  test('on a feeling and a tab', async () => {
    await launch();
    await pressTogether(screen.getByTestId('emotion-fear'), screen.getByTestId('tab-stats'));
    expect(shownScreen()).toBe('strength');
    await press('back');
    expect(shownScreen()).toBe('emotion');
  });
});

test('a button that fires twice before the screen changes acts once', async () => {
  const pressTwice = (testID) => {
    const target = screen.getByTestId(testID);
    return pressTogether(target, target);
  };
  await launch();
  await reach('strength');
  for (const testID of [
    'next',
    coping(0),
    'back',
    coping(1),
    'next',
    'another',
    coping(1),
    'next',
    'next',
    'next',
  ])
    await pressTwice(testID);
  expect([shownScreen(), screen.queryByTestId('percent')]).toEqual(['emotion', null]);
  expect(disk.read('sessions')).toMatchObject([{ copingIds: [COPINGS[1].id, COPINGS[1].id] }]);
});
