import { PHRASES } from '../../src/data/phrases';
import { COPINGS, aHistory, aSession } from '../support/histories';
import { expect, test } from './support/journey';

const READY = { copings: COPINGS };

test('1. a fresh install has no copings, and one that is added is listed', async ({
  phone,
  page,
}) => {
  await phone.open({}, { isFirstLaunch: true });
  await expect(page.getByRole('dialog')).toContainText('not a crisis service');
  await phone.press('confirm');
  await phone.reachCopingPick();
  await expect(phone.find(/^suggestion-/)).toHaveCount(7);

  await phone.press(phone.button('Add a coping'));
  await page.getByLabel('Name').fill('Deep breath');
  await phone.press(page.getByRole('radio', { name: 'Breathe' }), phone.button('Save'));
  await expect(phone.find(/^coping-/)).toHaveText(['Deep breath']);
  expect(await phone.stored('copings')).toMatchObject([
    { name: 'Deep breath', guideType: 'breathe', icon: 'wind' },
  ]);
});

test('2. 21 taps show 100%, count as 21 and burst once', async ({ phone, page }) => {
  await page.clock.install();
  await phone.open(READY);
  await phone.press('emotion-anger');
  await phone.stopTime();
  async function burstsAfter(taps, percent) {
    await phone.tapBlob(taps);
    await page.clock.runFor(100);
    await expect(phone.find('percent')).toHaveText(percent);
    await page.clock.runFor(100);
    const opacity = await phone.find('burst').evaluateAll(([wash]) => Number(wash?.style.opacity));
    await page.clock.runFor(3000);
    return opacity > 0;
  }

  expect([
    await burstsAfter(19, '95%'),
    await burstsAfter(1, '100%'),
    await burstsAfter(1, '100%'),
  ]).toEqual([false, true, false]);
  await page.clock.resume();
  await phone.press('next', 'back', 'next', phone.coping('Walk'), 'next', 'next');
  expect(await phone.stored('sessions')).toMatchObject([{ before: 100, tapCount: 21 }]);
});

test('3. quitting at Recheck leaves no record', async ({ phone, page }) => {
  await phone.open(READY);
  await phone.reachRecheck();
  await phone.press('close');
  await expect(page.getByRole('dialog')).toContainText(
    "Quit this session? Progress so far won't be saved.",
  );
  await phone.press('confirm', 'tab-records');
  await expect(phone.text('No records yet — tap the blob whenever you need it.')).toBeVisible();
  expect(await phone.stored('sessions')).toBeNull();
});

test('4. after going back from Strength, the record has the new emotion', async ({ phone }) => {
  await phone.open(READY);
  await phone.press('emotion-anger', 'back');
  await expect(phone.find('emotion-anger')).toHaveAttribute('aria-pressed', 'true');
  await phone.doSession({ emotion: 'sadness' });
  expect(await phone.stored('sessions')).toMatchObject([{ emotionId: 'sadness' }]);
});

test('5. what is written in the guide is gone on return, and in no storage or export', async ({
  phone,
}) => {
  const box = phone.find('write-box');
  await phone.open(READY);
  await phone.reachCopingPick();
  await phone.press(phone.coping('Write it out'));
  await box.fill('my secret');
  await phone.press('next', 'back');
  await expect(box).toHaveValue('');
  await box.fill('my secret');
  await phone.press('next', 'another', phone.coping('Write it out'));
  await expect(box).toHaveValue('');

  await phone.press('next', 'next', 'next', 'tab-about');
  const exported = await phone.download();
  expect(JSON.parse(exported).sessions).toHaveLength(1);
  expect(exported + JSON.stringify(await phone.storage())).not.toContain('secret');
});

test('6. from 80, five strokes and the slider at 40 give a relief of 40', async ({ phone }) => {
  await phone.open(READY);
  await phone.reachRecheck({ before: 80 });
  await phone.stroke(5);
  await expect(phone.find('percent')).toHaveText('70%');
  await phone.slideTo(40);
  await phone.press('next');
  await expect(phone.find('relief')).toHaveText('40');
});

test('7. from 50 to 60 is no relief, no blame and not calmed', async ({ phone }) => {
  await phone.open(READY);
  await phone.reachResult({ before: 50, after: 60 });
  await expect(phone.find('relief')).toHaveText('0');
  const line = await phone.find('line').textContent();
  expect(PHRASES.find(({ text }) => text === line).context).toBe('noRelief');
  await phone.press('next', 'tab-stats');
  await expect(phone.find('stat-calm-rate')).toHaveText('0%');
  await expect(phone.text('0 of 1')).toBeVisible();
});

test('8. reliefs of 60 and 50 clear one worry, also after a restart', async ({ phone }) => {
  await phone.open(READY);
  await phone.doSession({ before: 80, after: 20 });
  await phone.doSession({ before: 50, after: 0 });
  await phone.restart();
  await phone.press('tab-stats');
  await expect(phone.find('stat-cleared')).toHaveText('1');
  await phone.press('tab-records');
  await expect(phone.find(/^record-/).first()).toHaveAccessibleName(/from 50% to 0%/);
  await expect(phone.find(/^record-/).last()).toHaveAccessibleName(/from 80% to 20%/);
});

test('9. a coping is ranked from its third use', async ({ phone }) => {
  await phone.open({ ...READY, sessions: [aSession(1), aSession(2)] });
  await phone.press('tab-stats');
  await expect(phone.text('Try a coping 3 times to rank it')).toBeVisible();
  await expect(phone.find(/^rank-/)).toHaveCount(0);

  await phone.press('tab-pofu');
  await phone.doSession({ before: 80, after: 40 });
  await phone.press('tab-stats');
  await expect(phone.find(/^rank-/)).toHaveText(['Deep breath eased 3 of 3' + '33.3']);
});

test.describe(() => {
  test.use({ timezoneId: 'America/New_York' });

  test('10. three days in a row and none today is a streak of 3', async ({ phone, page }) => {
    await phone.open(READY);
    // The clocks go forward on the 14th.
    for (const time of ['13T23:50-05:00', '14T00:10-05:00', '15T23:50-04:00']) {
      await page.clock.setFixedTime(`2027-03-${time}`);
      await phone.doSession({ before: 10, after: 5 });
    }
    await page.clock.setFixedTime('2027-03-16T23:00-04:00');
    await phone.press('tab-stats');
    await expect(phone.find('stat-current-streak')).toHaveText('3');
    await expect(phone.find('stat-longest-streak')).toHaveText('3');
  });
});

test('11. export, delete all and Replace restore the counts and the records', async ({ phone }) => {
  const data = { ...READY, sessions: aHistory(40) };
  const statsText = () =>
    phone.press('tab-stats').then(() => phone.find(/^(stat|rank)-/).allTextContents());
  await phone.open(data);
  const stats = await statsText();
  await phone.press('tab-about');
  const exported = await phone.download();

  await phone.press('tab-records', 'wipe', 'confirm', 'confirm');
  await expect(phone.text('No records yet')).toBeVisible();
  expect(await phone.storage()).toEqual({ noticeSeen: 'true' });

  await phone.press('tab-about');
  await phone.pick(exported);
  await phone.press('import-replace');
  await expect(phone.find('import-done')).toContainText('40 records and 7 copings');
  expect(await statsText()).toEqual(stats);
  expect({
    copings: await phone.stored('copings'),
    sessions: await phone.stored('sessions'),
  }).toEqual(data);
});

test('12. a random JSON file is refused, and the data is unchanged', async ({ phone, page }) => {
  await phone.open({ ...READY, sessions: aHistory(3) });
  const before = await phone.storage();
  await phone.press('tab-about');
  await phone.pick({ groceries: ['tea'] });
  await expect(page.getByRole('alert')).toHaveText(
    "This file can't be readIt is not a backup from this app",
  );
  expect(await phone.storage()).toEqual(before);
});
