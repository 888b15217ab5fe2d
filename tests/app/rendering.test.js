import { fireEvent, screen } from '@testing-library/react-native';

import AppText from '../../src/components/ui/AppText';
import { ICONS } from '../../src/components/ui/icons';
import { COPING_ICONS } from '../../src/data/copingIcons';
import { GUIDES } from '../../src/data/guides';
import { COPINGS, aSession } from '../support/histories';
import { button, coping, launch, press, reach, shownScreen, tap, textOf } from './support/app';

jest.mock('../../src/components/ui/AppText', () =>
  jest.fn(jest.requireActual('../../src/components/ui/AppText').default),
);

const componentsOf = (root) => root.findAll(({ type }) => typeof type === 'string');

test('a tap mounts nothing, and gives new props only to the number and the blob', async () => {
  await launch();
  await press('emotion-anger');
  await tap();
  const before = componentsOf(screen.UNSAFE_root).map(({ props }) => props);

  await tap();
  const after = componentsOf(screen.UNSAFE_root).map(({ props }) => props);
  expect(after).toHaveLength(before.length);
  const changed = after.filter((props, index) => props !== before[index]);
  expect(changed.map(({ testID, children }) => testID ?? children)).toEqual([
    'percent',
    '%',
    'blob',
  ]);
});

test('however many copings are stacked, two session screens are mounted', async () => {
  await launch();
  await reach('recheck');
  for (let round = 0; round < 4; round += 1) await press('another', coping(round), 'next');
  const mounted = screen.getAllByTestId(/^screen-/, { includeHiddenElements: true });
  expect(mounted.map(({ props }) => props.testID)).toEqual([
    'screen-emotion',
    'screen-guide',
    'screen-recheck',
  ]);
});

test('a rendering error shows a calm screen, and the app carries on with its records', async () => {
  const working = AppText.getMockImplementation();
  await launch({ copings: COPINGS, sessions: [aSession(1)] });
  AppText.mockImplementation((props) => {
    if (props.children === 'Next') throw new Error('Broken');
    return working(props);
  });
  await press('emotion-anger');
  expect(shownScreen()).toBe('error');
  console.error.mockClear();

  AppText.mockImplementation(working);
  await press(button('Back to the start'), 'tab-stats');
  expect(textOf('stat-sessions')).toBe('1');
  await press('tab-pofu', 'emotion-anger');
  expect(shownScreen()).toBe('strength');
});

test('every icon that the data names can be drawn', () => {
  const names = [...COPING_ICONS.map(({ name }) => name), ...GUIDES.map(({ icon }) => icon)];
  expect(names.filter((name) => !ICONS.get(name))).toEqual([]);
});

test('a dialog is visible before any animation has run, and without one', async () => {
  await launch();
  await press('emotion-anger');
  fireEvent.press(screen.getByTestId('close'));
  expect(screen.getByTestId('confirm')).toBeVisible();
});
