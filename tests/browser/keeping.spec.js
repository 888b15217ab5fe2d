import { COPINGS, aBackup, aCoping, aHistory, aSession } from '../support/histories';
import { expect, test } from './support/journey';
import Phone from './support/Phone';

const rowsOf = (page) => page.getByRole('button', { name: /^Edit (?!copings)/ });

test('the manager renames, reorders, archives, restores and deletes', async ({ phone, page }) => {
  await phone.open({ copings: COPINGS.slice(0, 3), sessions: [aSession(1)] });
  await phone.press(
    'tab-about',
    phone.button(/^Your copings/),
    'suggestion-bath',
    phone.button('Edit Stretch'),
  );
  await page.getByLabel('Name').fill('<b>Yoga</b>');
  await phone.press(
    page.getByRole('radio', { name: 'Sun' }),
    page.getByRole('radio', { name: 'Anything else' }),
    'save',
  );
  await phone.press(phone.button('Move Bath up'), phone.button('Move Deep breath down'));
  await expect(rowsOf(page)).toHaveText(['<b>Yoga</b>', 'Deep breath', 'Bath', 'Walk']);

  await phone.press(
    phone.button('Edit Bath'),
    phone.button('Archive'),
    phone.button('Restore Bath'),
  );
  for (const name of ['Walk', 'Deep breath'])
    await phone.press(phone.button(`Edit ${name}`), 'delete', 'confirm');
  await expect(rowsOf(page)).toHaveText(['<b>Yoga</b>', 'Bath', 'Deep breath']);
  expect(await phone.stored('copings')).toMatchObject([
    { name: '<b>Yoga</b>', icon: 'sun', guideType: 'generic', archived: false },
    { name: 'Deep breath', archived: true },
    { name: 'Bath', archived: false },
  ]);
  await phone.press('back', 'tab-records');
  await expect(phone.find(/^record-/)).toContainText('Deep breath');
});

test('a name too long gets a message and stays typed, and a 31st coping is refused at once', async ({
  phone,
  page,
}) => {
  await phone.open({ copings: Array.from({ length: 29 }, (_, number) => aCoping(number)) });
  await phone.press('tab-about', 'edit-copings', 'add');
  await page.getByLabel('Name').fill('😀'.repeat(21));
  await phone.press('save');
  await expect(page.getByRole('alert')).toContainText('1 character too long');
  await expect(page.getByLabel('Name')).toHaveValue('😀'.repeat(21));

  await page.getByLabel('Name').fill('😀'.repeat(20));
  await phone.press('save', 'add');
  await expect(page.getByRole('dialog')).toContainText('up to 30 copings');
});

test('Records groups by the recorded day, and Record detail edits and deletes', async ({
  phone,
  page,
}) => {
  const abroad = aSession(1, { startedAt: '2027-01-05T00:30:00.000+09:00', triggerId: 'work' });
  const earlier = aSession(2, { startedAt: '2027-01-04T20:00:00.000+00:00' });
  await page.clock.setFixedTime('2027-01-06T12:00Z');
  await phone.open({ copings: COPINGS, sessions: [abroad, earlier] });
  await phone.press('tab-records');
  await expect(phone.find('records')).toHaveText(
    'YesterdayAnger· 12:30 AM6030Deep breath· WorkMonday 4 JanuaryAnger· 8:00 PM6030Deep breath',
  );

  await phone.press(`record-${abroad.id}`, 'trigger-work');
  await phone.find('note').fill('Jet lag');
  await phone.press('back', `record-${earlier.id}`, 'delete', 'cancel', 'delete', 'confirm');
  await expect(phone.find(/^record-/)).toHaveCount(1);
  expect(await phone.stored('sessions')).toEqual([{ ...abroad, triggerId: null, note: 'Jet lag' }]);
});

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

test("at large text, a refused import's message is in view", async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.setTextSize(200);
  await phone.open();
  await phone.press('tab-about');
  await phone.pick({ groceries: ['tea'] });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
