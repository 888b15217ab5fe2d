import { screen } from '@testing-library/react-native';

import { version } from '../../package.json';
import { REJECTION_CAUSES, fixtureBytes, fixtureNames } from '../support/fixtures';
import { COPINGS, aBackup, aCoping, aHistory } from '../support/histories';
import { disk } from '../support/memoryStorage';
import { hardwareBack, launch, press, reach, shownScreen, textOf, wait } from './support/app';
import { device } from './support/deviceFiles';
import { share } from './support/exporting';

const DATA = { copings: COPINGS, sessions: aHistory(5) };
const OTHER = Buffer.from(JSON.stringify(aBackup({ sessions: aHistory(2, { seed: 2 }) })));

async function openAbout(stored = DATA, prepare) {
  await launch(stored, prepare);
  await press('tab-about');
}

const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const slowDown = () => (disk.gate = after(500));

function pick(bytes, size) {
  device.toPick = { bytes, size };
  return press('import');
}

test('export, wipe and Replace bring back the same data, and leave no file behind', async () => {
  await openAbout();
  expect(screen.getByText(`Coping Skills, version ${version}`)).toBeOnTheScreen();
  await share('export');
  expect(JSON.parse(device.shared[0])).toEqual({
    ...aBackup(DATA),
    exportedAt: expect.any(String),
  });

  await press('tab-records', 'wipe', 'confirm', 'cancel');
  expect(disk.read('sessions')).toEqual(DATA.sessions);
  await press('confirm', 'confirm');
  expect([shownScreen(), disk.keys(), device.files.size]).toEqual(['records', ['noticeSeen'], 0]);

  await press('tab-about');
  await pick(Buffer.from(device.shared[0]));
  await press('import-replace');
  expect(textOf('import-done')).toContain('5 records and 7 copings');
  expect({ copings: disk.read('copings'), sessions: disk.read('sessions') }).toEqual(DATA);
  expect(device.files.size).toBe(0);
});

test('a cancelled pick and a cancelled preview change nothing', async () => {
  await openAbout();
  await press('import');
  await pick(OTHER);
  expect(screen.getByText(/has 2 records.*add 2 records.*remove 5 records/s)).toBeOnTheScreen();
  await press('cancel');
  expect([disk.writes, screen.queryByRole('alert')]).toEqual([[], null]);
});

test('an import shows that it is busy, and is done only once it is stored', async () => {
  await openAbout();
  await pick(OTHER);
  slowDown();
  await press('import-merge');
  expect(screen.getByText('Importing…')).toBeOnTheScreen();
  disk.failOn('setItem');
  await wait(500);
  expect(screen.getByRole('alert')).toHaveTextContent(
    "Couldn't save, try againStorage on this device may be full.",
  );
  expect(disk.read('sessions')).toEqual(DATA.sessions);
});

test.each([
  [
    'a file is read',
    async () => {
      device.gate = disk.gate;
      await pick(OTHER);
    },
  ],
  [
    'an import is stored',
    async () => {
      await pick(OTHER);
      await wait(500);
      slowDown();
      await press('import-replace');
    },
  ],
  ['a wipe runs', () => press('tab-records', 'wipe', 'confirm', 'confirm')],
])('nothing else can start while %s', async (name, begin) => {
  await openAbout();
  slowDown();
  await begin();
  await hardwareBack();
  expect([screen.queryAllByRole('button'), screen.queryByTestId('tab-pofu')]).toEqual([[], null]);
  await wait(600);
  expect(screen.queryAllByRole('button')).not.toEqual([]);
});

test('a file that arrives after a session has begun opens no dialog over it', async () => {
  await openAbout();
  device.pickerGate = after(500);
  await pick(OTHER);
  await press('tab-pofu', 'emotion-anger');
  await wait(500);
  expect([shownScreen(), device.files.size]).toEqual(['strength', 0]);
  await press('back', 'tab-about');
  expect(screen.getByText('Nothing was imported')).toBeOnTheScreen();
});

test("the wipe page exports, and About's last message is gone afterwards", async () => {
  await openAbout();
  await pick(OTHER);
  await press('import-merge', 'tab-records', 'wipe');
  await share('export-first');
  expect(JSON.parse(device.shared[0]).sessions).toHaveLength(7);
  await press('confirm', 'confirm', 'tab-about');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('every acceptable file imports', async () => {
  await openAbout();
  for (const name of fixtureNames('backups/accept')) {
    const bytes = fixtureBytes(`backups/accept/${name}`);
    await pick(bytes);
    await press('import-replace');
    expect(disk.read('sessions')).toHaveLength(JSON.parse(String(bytes).trim()).sessions.length);
  }
});

test('every other file is refused with its cause, and an oversized one unread', async () => {
  await openAbout();
  await pick(OTHER, 50_000_001);
  expect([screen.getByText('It is larger than 50 MB').type, device.reads]).toEqual(['Text', 0]);

  for (const name of fixtureNames('backups/reject')) {
    await pick(fixtureBytes(`backups/reject/${name}`));
    expect(screen.getByRole('alert')).toHaveTextContent(
      `This file can't be read${REJECTION_CAUSES[name]}`,
    );
  }
  expect([disk.writes, device.files.size]).toEqual([[], 0]);
});

test('corrupt data gets a notice, and About exports its text', async () => {
  await openAbout({ copings: COPINGS, sessions: '[{"cut' });
  expect(textOf('storage-notice')).toContain("Some saved data couldn't be read");
  await share('export-set-aside');
  expect(device.shared[0]).toContain('[{"cut');

  await press('edit-copings');
  expect(textOf('storage-notice')).toContain(
    'No records are showing. If anything is missing, go to About',
  );
  await press('back', 'tab-records');
  expect(screen.queryByText(/No records yet/)).toBeNull();
});

test('after a failed read, Export and saving refuse, Merge is not offered, and Replace works', async () => {
  await openAbout(DATA, () => disk.failOn('getItem', 'sessions'));
  expect(textOf('storage-notice')).toContain('restart the app');
  await press('export');
  expect(screen.getAllByText(/couldn't be read/)).toHaveLength(1);
  expect(screen.getByText('Nothing can be saved until you restart the app.')).toBeOnTheScreen();
  await pick(OTHER);
  expect(screen.queryByTestId('import-merge')).toBeNull();
  await press('cancel', 'tab-pofu');
  await reach('coping');
  await press('suggestion-walk');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect([device.shared, disk.writes]).toEqual([[], []]);

  await press('close', 'confirm', 'tab-about', 'import', 'import-replace');
  expect(disk.read('sessions')).toHaveLength(2);
  expect(screen.queryByTestId('storage-notice')).toBeNull();
});

test('a Merge that repairs the damage ends its notice', async () => {
  await openAbout({ ...DATA, copings: '[{"cut' });
  expect(textOf('storage-notice')).toContain('If anything is missing, import a backup');
  await pick(OTHER);
  await press('import-merge');
  expect(screen.queryByTestId('storage-notice')).toBeNull();
  expect(screen.getByTestId('export-set-aside')).toBeOnTheScreen();
});

test('a way that a size limit would refuse is not offered', async () => {
  const archived = (from) =>
    Array.from({ length: 5000 }, (_, number) => aCoping(from + number, { archived: true }));
  await openAbout({ copings: archived(0) });
  await pick(Buffer.from(JSON.stringify(aBackup({ copings: archived(5000) }))));
  await wait(5000);
  expect(screen.getByText(/Merge isn't possible.*copings past 1.5 MB/)).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^import-/).map(({ props }) => props.testID)).toEqual([
    'import-replace',
  ]);
});

describe('a failed wipe or Replace names its cause', () => {
  const WIPE = ['tab-records', 'wipe', 'confirm', 'confirm'];

  test('on a full disk', async () => {
    await openAbout();
    disk.failOn('removeItem');
    await press(...WIPE);
    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't delete everything, try againStorage on this device may be full.",
    );
  });

  test("when Android's database won't open", async () => {
    await openAbout(DATA, () => disk.failToOpen());
    expect(textOf('storage-notice')).toContain('restart the app');
    await pick(OTHER);
    await press('import-replace');
    expect(screen.getByText(/can't be reached/)).toBeOnTheScreen();
    await press(...WIPE);
    expect(screen.getByRole('alert')).toHaveTextContent(/delete everything.*can't be reached/);
    expect(disk.read('sessions')).toEqual(DATA.sessions);
  });

  test('when only an exported file is left', async () => {
    await openAbout();
    await share('export');
    device.canDelete = false;
    await press(...WIPE);
    expect(screen.getByRole('alert')).toHaveTextContent(/Your data is deleted, but a copy/);
  });
});

test('a way to import that would pass a size limit is not offered, and nothing is written', async () => {
  const archivedFrom = (first) =>
    Array.from({ length: 5000 }, (_, number) => aCoping(first + number, { archived: true }));
  await openAbout({ copings: archivedFrom(0) });
  await pick(Buffer.from(JSON.stringify(aBackup({ copings: archivedFrom(5000) }))));
  await wait(1000);
  expect(screen.getByText(/Merge isn't possible.* past 1.5 MB/)).toBeOnTheScreen();
  expect(screen.getByTestId('import-replace')).toBeOnTheScreen();
  expect([screen.queryByTestId('import-merge'), disk.writes]).toEqual([null, []]);
});

test('a video picked by mistake is refused before it is copied or read', async () => {
  await launch();
  device.toPick = { bytes: Buffer.alloc(1), size: 2e9 };
  await press('tab-about', 'import');
  expect(screen.getByText('It is larger than 50 MB')).toBeOnTheScreen();
  expect([device.bytesCopiedByPicker, device.reads]).toEqual([0, 0]);
});
