// What a released version stored or exported must open, whole, in every later one.
import { brotliDecompressSync } from 'node:zlib';

import { openBackup, replaceWithBackup } from '../../src/stores/backups';
import { savedData } from '../../src/stores/savedData';
import { saveSession } from '../../src/stores/savedSessions';
import { fixtureBytes, fixtureJson } from '../support/fixtures';
import { aSession } from '../support/histories';
import { relaunch } from '../support/launch';
import { fileOf } from '../support/memoryFiles';
import { disk } from '../support/memoryStorage';

// Written by 1.0.0's own code: each case is its storage and, from the same moment, its export.
const RELEASED = JSON.parse(brotliDecompressSync(fixtureBytes('released-1.0.0.json.br')));
const SAMPLES = fixtureJson('storage-1.json');

test.each(Object.keys(SAMPLES.disks))('storage format 1: %s', async (name) => {
  disk.reset(SAMPLES.disks[name]);
  expect(await relaunch()).toEqual(SAMPLES.data);
});

test('the cases have pages, and two copings of one name', () => {
  const { copings, sessions } = RELEASED.paged.stored;
  expect(JSON.parse(sessions).pages.length).toBeGreaterThan(10);
  expect(JSON.parse(copings).filter(({ name }) => name === 'Walk')).toHaveLength(2);
});

describe.each(Object.keys(RELEASED))('1.0.0, %s', (name) => {
  const { stored, exported } = RELEASED[name];
  const { copings, sessions } = JSON.parse(exported);

  test('its storage opens, and takes a new record', async () => {
    disk.reset(stored);
    expect([await relaunch(), savedData.getState().problem]).toEqual([{ copings, sessions }, null]);
    await saveSession(aSession(2));
    expect(await relaunch()).toEqual({ copings, sessions: [...sessions, aSession(2)] });
  });

  test('its export imports', async () => {
    disk.reset();
    await relaunch();
    await replaceWithBackup(await openBackup(fileOf(Buffer.from(exported))));
    expect(await relaunch()).toEqual({ copings, sessions });
  });
});
