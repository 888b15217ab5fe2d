import { screen } from '@testing-library/react-native';

import { COPINGS, aHistory } from '../support/histories';
import { disk } from '../support/memoryStorage';
import { launch, press } from './support/app';

test.each([
  { name: 'nothing', stored: {}, isOffered: false },
  { name: 'only copings', stored: { copings: COPINGS }, isOffered: true },
  {
    name: 'only text that was set aside',
    stored: { 'setAside.sessions.a.001': '[oops' },
    isOffered: true,
  },
  {
    name: "what can't be read",
    stored: {},
    isOffered: true,
    prepare: () => disk.failOn('getAllKeys'),
  },
])(
  'with $name stored, "Delete all data" shows: $isOffered',
  async ({ stored, isOffered, prepare }) => {
    await launch(stored, prepare);
    await press('tab-records');
    expect(screen.queryAllByTestId('wipe')).toHaveLength(isOffered ? 1 : 0);
  },
);

test('the months run from the newest, in an even grid, whichever is in view', async () => {
  await launch({ copings: COPINGS, sessions: aHistory(1200) });
  await press('tab-records', 'month', 'month-2025-12', 'month');
  const months = screen.getAllByTestId(/^month-/);
  const ids = months.map(({ props }) => props.testID);
  expect([ids[0], ids]).toEqual(['month-2027-01', [...ids].sort().reverse()]);
  for (const month of months) expect(month).toHaveStyle({ width: '25%' });
});
