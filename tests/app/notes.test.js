import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { COPINGS, aSession } from '../support/histories';
import { disk } from '../support/memoryStorage';
import {
  button,
  launch,
  press,
  reach,
  setAppState,
  shownScreen,
  swipeBack,
  type,
  wait,
} from './support/app';

const RECORD = aSession(1, { note: 'Old note' });
const TOO_LONG = 'x'.repeat(101);

const storedNote = () => disk.read('sessions')[0].note;

async function openRecord() {
  await launch({ copings: COPINGS, sessions: [RECORD] });
  await press('tab-records', `record-${RECORD.id}`);
}

/** Types each text in turn. At a null, the user goes to another app and comes back. */
async function typeInTurn(texts) {
  for (const text of texts) {
    if (text === null) await setAppState('background').then(() => setAppState('active'));
    else type('note', text);
  }
}

describe('"Leave without it" gives back the note that the screen opened with', () => {
  test.each([
    ['clearing, pasting and switching apps', ['', TOO_LONG, null]],
    ['clearing, switching apps and pasting', ['', null, TOO_LONG]],
    ['half a new note was saved in the background', ['Ne', null, TOO_LONG, null]],
  ])('after %s', async (_, texts) => {
    await openRecord();
    await typeInTurn(texts);
    await press('back');
    expect(screen.getByText(/keeps its earlier note/)).toBeOnTheScreen();
    await press(button('Leave without it'));
    expect([shownScreen(), storedNote()]).toEqual(['records', 'Old note']);
  });

  test('while the save in the background is still under way', async () => {
    await openRecord();
    disk.gate = new Promise((resolve) => setTimeout(resolve, 500));
    await typeInTurn(['', null, TOO_LONG]);
    await press('back', 'confirm');
    await wait(500);
    expect([shownScreen(), storedNote()]).toEqual(['records', 'Old note']);
  });

  test('after the screen was swiped away and opened again', async () => {
    await openRecord();
    await typeInTurn(['', null, TOO_LONG]);
    await (Platform.OS === 'ios' ? swipeBack() : press('back'));
    await press('cancel', 'back', 'confirm');
    expect([shownScreen(), storedNote()]).toEqual(['records', 'Old note']);
  });

  test('which on Result is none', async () => {
    await launch();
    await reach('result');
    await typeInTurn(['Half a thought', TOO_LONG, null]);
    await press('next', 'confirm');
    expect([shownScreen(), storedNote()]).toEqual(['emotion', null]);
  });
});

test('a note that is too long costs the record nothing if the app is ended in the background', async () => {
  await openRecord();
  await typeInTurn(['', TOO_LONG, null]);
  expect(storedNote()).toBe('Old note');
});

test.each([
  ['saving a tag', ['trigger-work', 'back']],
  ['deleting a record', ['delete', 'confirm']],
])('a failure in %s names its likely cause', async (_, presses) => {
  await openRecord();
  disk.failOn('setItem');
  await press(...presses);
  expect(screen.getByText(/Storage on this device may be full/)).toBeOnTheScreen();
});
