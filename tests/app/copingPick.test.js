import { screen } from '@testing-library/react-native';

import { COPINGS, aCoping, aSession } from '../support/histories';
import { disk } from '../support/memoryStorage';
import { button, launch, press, reach, shownScreen, textOf } from './support/app';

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

  test('it still breathes after another idea is taken', async () => {
    await open();
    await press('suggestion-walk', 'start');
    expect(screen.getByRole('heading')).toHaveTextContent('Deep breath');
    expect(disk.read('copings').map(({ name }) => name)).toEqual(['Walk', 'Deep breath']);
  });

  test('and when an archived "deep breath" has another guide', async () => {
    await launch({
      copings: [aCoping(9, { name: 'deep breath', guideType: 'walk', archived: true })],
    });
    await reach('coping');
    await press('start');
    expect(textOf('cue')).toBe('Get comfortable first.');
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

describe('a returning user', () => {
  const sessions = [30, 30, 30, 30, 65].map((after, index) =>
    aSession(index, { after, copingIds: [COPINGS[2].id] }),
  );

  test('is offered what has helped, with the one figure on the screen, and then breathing', async () => {
    await launch({ copings: COPINGS, sessions });
    await reach('coping');
    expect(screen.getAllByTestId(/^coping-/).map(({ props }) => textOf(props.testID))).toEqual(
      COPINGS.map(({ name }) => name),
    );
    expect(screen.getAllByText(/\d/).map(({ props }) => props.children)).toEqual([
      'Your anger eased 4 of 5 times with this.',
    ]);
    await press(button('Start: Walk'), 'next', 'another');
    expect(screen.queryByText(/\d/)).toBeNull();
    await press(button('Start: Deep breath'), 'next', 'another');
    expect(screen.queryByTestId('start')).toBeNull();

    await press('back', 'back', 'back');
    expect(textOf('start')).toBe('Start: Deep breath');
  });

  test.each([
    ['Call Mum', 'Start: Call Mum'],
    ['🧘', 'Start: 🧘'],
    ['שלום', 'Start: \u200e\u2068שלום\u2069'],
  ])('can have named it %s', async (name, label) => {
    await launch({ copings: [{ ...COPINGS[2], name }], sessions });
    await reach('coping');
    expect(textOf('start')).toBe(label);
  });
});
