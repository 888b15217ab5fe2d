import { render, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ScrollView, Text, View } from 'react-native';

import { COPINGS, aSession } from '../support/histories';
import { coping, launch, press, tap, wait } from './support/app';

const SCREENS = join(__dirname, '../../src/screens');

describe('the layout check in every wait', () => {
  const chip = (surface) => (
    <View testID="month" style={{ alignSelf: 'flex-start' }}>
      <View style={surface}>
        <Text>January</Text>
      </View>
    </View>
  );
  const page = (content) => (
    <View testID="screen-sample" style={{ flex: 1 }}>
      {content}
      <Text>Under it</Text>
    </View>
  );

  test('names a box that takes all the room on a phone, and not those that it pushes aside', async () => {
    render(page(chip({ flexGrow: 1 })));
    await expect(wait()).rejects.toThrow(
      /:\nscreen-sample > month is \d+ x \d{3,} at 0, 0 on a phone, but \d+ x \d\d at 0, 0 in CSS$/,
    );
  });

  test('looks again when a style changes, and goes on failing', async () => {
    render(page(chip({})));
    await wait();
    screen.rerender(page(chip({ flexGrow: 1 })));
    await expect(wait()).rejects.toThrow('month');
    await expect(wait()).rejects.toThrow('month');
  });

  test('covers what lies outside the screens, as a dialog does', async () => {
    render(<View style={{ flex: 1 }}>{chip({ flexGrow: 1 })}</View>);
    await expect(wait()).rejects.toThrow('app > month');
  });

  test('knows that a scrolling view has no height to give away', async () => {
    render(page(<ScrollView>{chip({ flexGrow: 1 })}</ScrollView>));
    await expect(wait()).resolves.toBeUndefined();
  });
});

test('every screen is rendered, and so has its layout checked', async () => {
  const files = readdirSync(SCREENS, { recursive: true });
  const unseen = new Set(files.filter((file) => /^\w+[/\\]\w+Screen\.js$/.test(file)));
  expect(unseen.size).toBeGreaterThan(10);

  async function visit(...targets) {
    for (const target of targets) {
      await press(target);
      for (const file of unseen) {
        const Screen = require(join(SCREENS, file)).default;
        if (screen.UNSAFE_queryAllByType(Screen.type ?? Screen).length > 0) unseen.delete(file);
      }
    }
  }

  await launch({ copings: COPINGS, sessions: [aSession(1)] });
  await visit('tab-stats', 'tab-about', 'edit-copings', 'add', 'back', 'back');
  await visit('tab-records', 'month', 'cancel', `record-${aSession(1).id}`, 'back', 'wipe', 'back');
  await visit('tab-pofu', 'emotion-anger');
  await tap();
  await visit('next', coping(0), 'next', 'next');
  expect([...unseen]).toEqual([]);
});
