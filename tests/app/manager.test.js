import { screen } from '@testing-library/react-native';

import { COPINGS, aCoping, aSession } from '../support/histories';
import { disk } from '../support/memoryStorage';
import { button, launch, press, shownScreen, type } from './support/app';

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

test('Delete, then Archive, keeps an edit as the Archive button does', async () => {
  await openManager({ copings: COPINGS, sessions: [aSession(1)] });
  await press(button('Edit Deep breath'));
  type('name', 'Slow breath');
  await press('delete', 'confirm');
  expect(disk.read('copings')[0]).toMatchObject({ name: 'Slow breath', archived: true });
});

test('"Archive one to make room" goes once there is room', async () => {
  await openManager({ copings: Array.from({ length: 30 }, (_, number) => aCoping(number)) });
  await press('suggestion-walk');
  expect(screen.getByText(/Archive one to make room/)).toBeOnTheScreen();
  await press(button('Edit Coping 0'));
  await press(button('Archive'));
  expect([shownScreen(), screen.queryByRole('alert')]).toEqual(['manager', null]);
});
