import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { launch, press, remount, restart, textOf } from './support/app';
import { device } from './support/deviceFiles';
import { share } from './support/exporting';
import { COPINGS, aHistory } from '../support/histories';

const DATA = { copings: COPINGS, sessions: aHistory(300) };
const FOLDER = 'content://documents/tree/Backups';
const FAILED = "Couldn't export, try again";

async function openAbout(stored = DATA) {
  await launch(stored);
  await press('tab-about');
}

test('an export stays for the app that receives it, until the next launch', async () => {
  await openAbout();
  await share('export');
  expect(JSON.parse(device.shared[0])).toMatchObject(DATA);
  expect([device.files.size, device.openHandles, screen.queryByRole('alert')]).toEqual([
    1,
    0,
    null,
  ]);
  await restart();
  expect(device.files.size).toBe(0);
});

test('without sharing, Export says where the file is', async () => {
  await openAbout();
  device.canShare = false;
  await share('export');
  expect(screen.getByRole('alert')).toHaveTextContent(
    `Sharing isn't available on this device. Until the app restarts, the file is at ${[...device.files.keys()][0]}`,
  );
});

test.each([
  [{ fullAt: 'file://' }, 'Storage on this device may be full.'],
  [{ isSharing: true }, "The share sheet couldn't open."],
])('with %j, Export names the cause and the app lives on', async (fault, cause) => {
  await openAbout();
  Object.assign(device, fault);
  await share('export');
  expect(screen.getByRole('alert')).toHaveTextContent(FAILED + cause);
  expect([device.hasCrashed, device.openHandles, device.shared]).toEqual([false, 0, []]);
});

test('the wipe page offers the damaged text, which a backup leaves out', async () => {
  await launch({ copings: COPINGS, sessions: '[{"cut' });
  await press('tab-records', 'wipe');
  await share('export-first');
  await share('export-set-aside');
  expect(device.shared.map((text) => text.includes('[{"cut'))).toEqual([false, true]);
  await press('confirm', 'confirm');
  expect(screen.queryByTestId('wipe')).toBeNull();
  await press('tab-about');
  expect(screen.queryByTestId('export-set-aside')).toBeNull();
});

if (Platform.OS === 'android') {
  test('Export saves to a folder, says so, and keeps no copy', async () => {
    await openAbout();
    device.folderToPick = FOLDER;
    await press('export', 'export-folder');
    const [[uri, bytes], ...others] = device.files;
    expect(JSON.parse(bytes)).toMatchObject(DATA);
    expect(uri).toMatch(/Backups\/coping-skills-[\d-]+\.json$/);
    expect(textOf('export-done')).toBe(`Saved in the folder you chose${uri.split('/').at(-1)}`);
    expect([others, device.shared]).toEqual([[], []]);
  });

  test.each(['cancel', 'export-folder'])(
    'backing out at %s writes and says nothing',
    async (way) => {
      await openAbout();
      await press('export', way);
      expect([device.files.size, screen.queryByRole('alert')]).toEqual([0, null]);
      expect(screen.getByTestId('export')).toBeEnabled();
    },
  );

  test('it says beforehand which folder to choose', async () => {
    await openAbout();
    await press('export');
    expect(screen.getByText(/choose or make a folder, such as Documents/)).toBeOnTheScreen();
  });

  test.each([
    ['recreates the activity', remount],
    ['ends the app', restart],
  ])(
    'if Android %s behind the picker, the app says once that nothing was saved',
    async (_, lose) => {
      await openAbout();
      device.pickerGate = new Promise(() => {});
      await press('export', 'export-folder');
      await lose();
      expect(screen.getByText(/Your file wasn't saved/)).toBeOnTheScreen();
      await press('confirm');
      await lose();
      expect([screen.queryByTestId('confirm'), device.files.size]).toEqual([null, 0]);
    },
  );

  test("a cache with no room doesn't stop a save to a folder", async () => {
    await openAbout();
    Object.assign(device, { folderToPick: FOLDER, isCacheLocked: true });
    await press('export', 'export-folder');
    expect(screen.getByTestId('export-done')).toBeOnTheScreen();
  });

  test('a full folder is named, and keeps no part of a file', async () => {
    await openAbout();
    Object.assign(device, { folderToPick: FOLDER, fullAt: FOLDER });
    await press('export', 'export-folder');
    expect(screen.getByRole('alert')).toHaveTextContent(
      `${FAILED}That folder may be full or read-only.`,
    );
    expect(device.files.size).toBe(0);
  });
}

describe('the reminder on Records', () => {
  async function show(count) {
    await launch({ copings: COPINGS, sessions: aHistory(count) });
    await press('tab-records');
  }

  test('waits for 30 records', async () => {
    await show(29);
    expect(screen.queryByTestId('backup-reminder')).toBeNull();
  });

  test('exports, and shows its own failure', async () => {
    await show(30);
    await share('backup-export');
    expect(JSON.parse(device.shared[0]).sessions).toHaveLength(30);
    device.fullAt = 'file://';
    await share('backup-export');
    expect(textOf('backup-reminder')).toContain(FAILED);
  });
});
