import { COPINGS, aBackup, aHistory, aSession } from '../support/histories';
import { expect, test } from './support/journey';
import Phone from './support/Phone';

test('a failed save stays on Result, and saves once when tried again', async ({ phone }) => {
  await phone.open({ copings: COPINGS });
  await phone.breakWrites();
  await phone.reachResult();
  await expect(phone.text("Couldn't save, try again")).toBeVisible();
  await phone.breakWrites(false);
  await phone.press('next');
  await expect(phone.find('total-sessions')).toHaveText('1');
  await phone.press('next');
  expect(await phone.stored('sessions')).toHaveLength(1);
});

test('corrupt data gets a notice, and outlasts the next save', async ({ phone }) => {
  await phone.open({ copings: COPINGS, sessions: '[{"id":"cut' });
  await expect(phone.find('storage-notice')).toBeVisible();
  await phone.doSession();
  await phone.restart();
  await phone.press('tab-about');
  expect(await phone.download('export-set-aside')).toContain('[{"id":"cut');
});

test('ten years merge in and open after a restart, with few rows mounted', async ({ phone }) => {
  await phone.open({ copings: COPINGS, sessions: [aSession(1)] });
  await phone.press('tab-about');
  await phone.pick(aBackup({ sessions: aHistory(10_000) }));
  await phone.press('import-merge');
  await expect(phone.find('import-done')).toContainText('10,001 records');
  await phone.restart();
  await phone.press('tab-stats');
  await expect(phone.find('stat-sessions')).toHaveText('10,001');

  await phone.press('tab-records');
  const list = phone.find('records');
  await expect
    .poll(() => list.evaluate((element) => (element.scrollTop += 2000)))
    .toBeGreaterThan(10_000);
  expect(await phone.find(/^record-/).count()).toBeLessThan(100);
});

test('a second tab waits, and starts with the records of the first once that closes', async ({
  phone,
  context,
}) => {
  await phone.open({ copings: COPINGS });
  const second = new Phone(await context.newPage());
  await second.page.goto('/');
  await expect(second.text('Coping Skills is open elsewhere')).toBeVisible();
  await expect(second.find('tab-pofu')).toHaveCount(0);

  await phone.page.bringToFront();
  await phone.doSession();
  await phone.page.close();
  await second.press('tab-stats');
  await expect(second.find('stat-sessions')).toHaveText('1');
});
