import { COPINGS } from '../support/histories';
import { expect, test } from './support/journey';

test.beforeEach(({ phone }) => phone.open({ copings: COPINGS }));

test('every finger counts as it comes down, and nothing moves under it', async ({ phone }) => {
  await phone.press('emotion-anger');
  const layout = () => Promise.all(['blob', 'percent', 'next'].map((id) => phone.boxOf(id)));
  const before = await layout();
  const { x, y } = await phone.centreOf('blob');
  const [resting, second, third] = [-40, 0, 40].map((offset, id) => ({ id, x: x + offset, y }));

  await phone.touch('touchStart', resting);
  await expect(phone.find('percent')).toHaveText('5%');
  for (let round = 0; round < 3; round += 1) {
    await phone.touch('touchStart', resting, second, third);
    await phone.touch('touchEnd', second, third);
  }
  await phone.touch('touchEnd');
  await expect(phone.find('percent')).toHaveText('35%');
  await phone.tapBlob(13);
  expect(await layout()).toEqual(before);
});

test('a tap is no stroke, a long sweep is one, and each turn is another', async ({ phone }) => {
  await phone.reachRecheck({ before: 50 });
  const { x, y } = await phone.centreOf('blob');
  await phone.tapBlob(3);
  await phone.drag({ x: x - 100, y }, { x: x + 100, y });
  await expect(phone.find('percent')).toHaveText('48%');
  await phone.drag({ x, y: y - 30 }, { x, y: y + 30 }, { x, y: y - 30 }, { x, y: y + 30 });
  await expect(phone.find('percent')).toHaveText('42%');

  // The tap straight after a flick counts too.
  await phone.press('next');
  await expect(phone.find('relief')).toHaveText('8');
});

test('a double tap acts once, and never presses the next screen', async ({ phone, page }) => {
  // Timers stand still between the halves, so a slow machine can't stretch them apart.
  await page.clock.install();
  await phone.restart();
  const doubleTap = async (testID, screen) => {
    const point = await phone.centreOf(testID);
    await phone.stopTime();
    await phone.tapAt(point);
    await expect(phone.find(`screen-${screen}`)).toBeVisible();
    await page.clock.runFor(200);
    await phone.tapAt(point);
    await page.clock.resume();
    await expect(phone.find('tap-shield')).toHaveCount(0);
    await expect(phone.find(`screen-${screen}`)).toBeVisible();
  };

  await doubleTap('emotion-anger', 'strength');
  await expect(phone.find('percent')).toHaveText('0%');
  await phone.tapBlob(4);
  await doubleTap('next', 'coping');
  await doubleTap(`coping-${COPINGS[0].id}`, 'guide');
  await doubleTap('next', 'recheck');
  await doubleTap('back', 'guide');
  await doubleTap('next', 'recheck');
  await doubleTap('next', 'result');
  await doubleTap('next', 'emotion');
  expect(await phone.stored('sessions')).toMatchObject([
    { tapCount: 4, copingIds: [COPINGS[0].id] },
  ]);
});

test('back unwinds three stacked copings, one screen at a time', async ({ phone, page }) => {
  await phone.reachCopingPick({ before: 80 });
  for (const [name, level] of [
    ['Walk', 60],
    ['Music', 45],
    ['Bath', 30],
  ]) {
    if (name !== 'Walk') await phone.press('another');
    await phone.press(phone.coping(name), 'next');
    await phone.slideTo(level);
  }

  for (const shown of [
    'Bath',
    'What will you try next?',
    '45%',
    'Music',
    'What will you try next?',
    '60%',
    'Walk',
    'What will you try?',
    '80%',
    'How are you feeling?',
  ]) {
    await phone.press('back');
    await expect(
      shown.endsWith('%') ? phone.find('percent') : page.getByRole('heading', { level: 1 }),
    ).toHaveText(shown);
  }
});

test('a drag off the left edge of the slider leaves a number', async ({ phone }) => {
  await phone.reachRecheck();
  const { x, y } = await phone.centreOf('slider');
  await phone.drag({ x, y }, { x: 5, y }, { x: 0, y });
  await expect(phone.find('percent')).toHaveText('0%');
  await phone.press('next');
  expect(await phone.stored('sessions')).toMatchObject([{ after: 0 }]);
});
