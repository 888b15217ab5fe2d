import { screen } from '@testing-library/react-native';

import { COPINGS, aCoping, aSession } from '../support/histories';
import { disk } from '../support/memoryStorage';
import { WAYS_BACK, button, launch, press, shownScreen, type } from './support/app';

const THIRTY = Array.from({ length: 30 }, (_, number) => aCoping(number));

const radio = (name) => screen.getByRole('radio', { name });

async function openManager(stored) {
  await launch(stored);
  await press('tab-about', 'edit-copings');
}

test('a second "Walk" is refused, and an archived one is offered instead', async () => {
  await openManager({ copings: [COPINGS[2], { ...COPINGS[3], archived: true }] });
  await press('add');
  type('name', 'walk');
  await press('save');
  expect(screen.getByRole('alert')).toHaveTextContent('You already have a coping with this name.');
  expect(screen.queryByTestId('restore')).toBeNull();

  type('name', 'music');
  await press('restore');
  expect([shownScreen(), disk.read('copings')]).toEqual(['manager', COPINGS.slice(2, 4)]);
});

test("changing a saved coping's guide leaves its icon", async () => {
  await openManager();
  await press(button('Edit Walk'));
  await press(radio('Stretch'), 'save');
  expect(disk.read('copings')[2]).toMatchObject({ guideType: 'stretch', icon: 'footprints' });
});

test.each(['Slow br', ''])('Delete leaves old records their name, with %j typed', async (name) => {
  await openManager({ copings: COPINGS, sessions: [aSession(1)] });
  await press(button('Edit Deep breath'));
  type('name', name);
  await press(radio('Sun'), 'delete');
  expect(screen.getByText(/Your changes here won't be saved/)).toBeOnTheScreen();
  await press('confirm');
  expect(shownScreen()).toBe('manager');
  expect(disk.read('copings')[0]).toEqual({ ...COPINGS[0], archived: true });
});

test('Archive saves no edit either, and asks before it drops one', async () => {
  await openManager();
  await press(button('Edit Deep breath'));
  type('name', 'Slow br');
  await press(button('Archive'), 'cancel');
  expect(screen.getByTestId('name')).toHaveDisplayValue('Slow br');
  expect(disk.read('copings')).toEqual(COPINGS);

  await press(button('Archive'), 'confirm');
  expect(disk.read('copings')[0]).toEqual({ ...COPINGS[0], archived: true });
});

test.each(WAYS_BACK)('a picked icon stays picked after %s and "Keep editing"', async (_, back) => {
  await openManager();
  await press('add');
  type('name', 'Knit');
  await press(radio('Sun'));
  await back();
  await press('cancel');
  await press(radio('Stretch'), 'save');
  expect(disk.read('copings').at(-1)).toMatchObject({ guideType: 'stretch', icon: 'sun' });
});

test('a full list says so before the form opens', async () => {
  await openManager({ copings: THIRTY });
  expect(screen.getByText('30 of 30 in use. Archive one to add another.')).toBeOnTheScreen();
  await press('add');
  expect(screen.getByText(/Your list is full/)).toBeOnTheScreen();
  await press('confirm');
  expect(shownScreen()).toBe('manager');
});

test('an empty manager does not say to tap a coping', async () => {
  await openManager({ copings: [] });
  expect(screen.getByText(/^No copings yet/)).toBeOnTheScreen();
  await press('suggestion-walk');
  expect(screen.getByText('1 of 30 in use. Tap one to edit it.')).toBeOnTheScreen();
});

test('"Archive one to make room" goes once there is room', async () => {
  await openManager({ copings: THIRTY });
  await press('suggestion-walk');
  expect(screen.getByText(/Archive one to make room/)).toBeOnTheScreen();
  await press(button('Edit Coping 0'));
  await press(button('Archive'));
  expect([shownScreen(), screen.queryByRole('alert')]).toEqual(['manager', null]);
});
