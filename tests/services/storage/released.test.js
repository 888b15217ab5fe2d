// What a released version stored or exported must open, whole, in every later one.
import { brotliDecompressSync } from 'node:zlib';

import { openBackup } from '../../../src/stores/backups';
import { savedData } from '../../../src/stores/savedData';
import { saveSession } from '../../../src/stores/savedSessions';
import { fixtureBytes, fixtureJson } from '../../support/fixtures';
import { aSession, withDefaults } from '../../support/histories';
import { relaunch, replaceWithBackup } from '../../support/launch';
import { fileOf } from '../../support/memoryFiles';
import { disk } from '../../support/memoryStorage';

const unpack = (name) => JSON.parse(brotliDecompressSync(fixtureBytes(name)));

// Written by each release's own code: each case is its storage and, from the same moment, its
// export. The interrupted ones repeat their texts, and so give each as a place in `texts`.
const FIRST = unpack('released-1.0.0.json.br');
const { texts, cases } = unpack('released-interrupted.json.br');
const withTexts = ({ stored, exported }) => ({
  stored: Object.fromEntries(Object.entries(stored).map(([key, place]) => [key, texts[place]])),
  exported: texts[exported],
});
const RELEASED = [
  ...Object.entries(FIRST).map(([name, found]) => [`1.0.0, ${name}`, found]),
  ...Object.entries(unpack('released-1.2.0.json.br')).map(([name, found]) => [
    `1.2.0, ${name}`,
    found,
  ]),
  ...Object.entries(cases).map(([name, found]) => [name, withTexts(found)]),
];
const SAMPLES = fixtureJson('storage-1.json');

test.each(Object.keys(SAMPLES.disks))('storage format 1: %s', async (name) => {
  disk.reset(SAMPLES.disks[name]);
  expect(await relaunch()).toEqual(withDefaults(SAMPLES.data));
});

test('the cases have pages, and two copings of one name', () => {
  const { copings, sessions } = FIRST.paged.stored;
  expect(JSON.parse(sessions).pages.length).toBeGreaterThan(10);
  expect(JSON.parse(copings).filter(({ name }) => name === 'Walk')).toHaveLength(2);
});

test.each(['1.0.0', '1.1.0'])('the cases of %s have pages behind the next keys', (version) => {
  const isSuch = ([name, { stored }]) =>
    name.startsWith(version) && stored['next.sessions']?.includes('pages');
  expect(RELEASED.some(isSuch)).toBe(true);
});

describe.each(RELEASED)('%s', (name, { stored, exported }) => {
  const { copings, sessions } = withDefaults(JSON.parse(exported));

  test('its storage opens, and takes a new record', async () => {
    disk.reset(stored);
    expect([await relaunch(), savedData.getState().problem]).toEqual([{ copings, sessions }, null]);
    await saveSession(aSession(2));
    expect(await relaunch()).toEqual({ copings, sessions: [...sessions, aSession(2)] });
    expect(disk.keys().filter((key) => key.startsWith('next.'))).toEqual([]);
  });

  test('it opens on a full disk too', async () => {
    disk.reset(stored);
    disk.capacity = 0;
    await relaunch();
    expect(await relaunch()).toEqual({ copings, sessions });
  });
});

test('every export imports', async () => {
  for (const exported of new Set(RELEASED.map(([, found]) => found.exported))) {
    const { copings, sessions } = withDefaults(JSON.parse(exported));
    disk.reset();
    await relaunch();
    await replaceWithBackup(await openBackup(fileOf(Buffer.from(exported))));
    expect(await relaunch()).toEqual({ copings, sessions });
  }
});
