import { COPINGS, aBackup, aHistory, aSession } from '../support/histories';
import { expect, test } from './support/journey';

const TEN_YEARS = aHistory(10_000);
const newestIn = (month) => TEN_YEARS.findLast(({ startedAt }) => startedAt.startsWith(month));

for (const textSize of [100, 200]) {
  test(`with ${textSize}% text, any month is one jump away in the one list, and the tab returns to the newest`, async ({
    phone,
  }) => {
    await phone.setTextSize(textSize);
    await phone.open();
    await phone.press('tab-about');
    await phone.pick(aBackup({ sessions: TEN_YEARS }));
    await phone.press('import-replace', 'tab-records');
    const row = ({ id }) => phone.find(`record-${id}`);

    for (const [month, name] of [
      ['2026-07', 'July 2026'],
      ['2017-01', 'January 2017'],
      ['2021-02', 'February 2021'],
    ]) {
      await phone.press('month');
      // The older years are drawn as the list is scrolled.
      await expect(async () => {
        await phone
          .find(/^month-/)
          .last()
          .scrollIntoViewIfNeeded();
        await expect(phone.find(`month-${month}`)).toHaveCount(1, { timeout: 200 });
      }).toPass({ intervals: [0] });
      await phone.press(`month-${month}`);
      await expect(phone.find('month')).toHaveText(name);
      await expect(row(newestIn(month))).toBeInViewport({ ratio: 1 });
      const [top, first] = await Promise.all(
        [phone.find('records'), row(newestIn(month))].map((one) => one.boundingBox()),
      );
      expect(first.y - top.y).toBe(Math.ceil((23 * textSize) / 100) + 12);
    }

    await phone.press('month');
    await expect(phone.find('month-2027-01')).toBeInViewport({ ratio: 1 });
    await phone.press('cancel');

    await phone.find('records').evaluate((list) => (list.scrollTop -= 200));
    await expect(phone.find('month')).toHaveText('March 2021');
    await phone.press(`record-${newestIn('2021-02').id}`, 'trigger-money', 'back');
    await expect(row(newestIn('2021-02'))).toBeInViewport();

    await phone.press('tab-records');
    await expect(row(TEN_YEARS.at(-1))).toBeInViewport();
  });
}

test('a new session brings Records back to the newest', async ({ phone, page }) => {
  await page.clock.setFixedTime('2027-01-06T12:00Z');
  await phone.open({ copings: COPINGS, sessions: aHistory(300) });
  await phone.press('tab-records', 'month', 'month-2026-10', 'tab-pofu');
  await phone.doSession();
  await phone.press('tab-records');
  await expect(phone.find(`record-${(await phone.stored('sessions')).at(-1).id}`)).toBeInViewport();
  await expect(phone.find('month')).toHaveText('January 2027');
});

test.describe(() => {
  test.use({ timezoneId: 'America/Los_Angeles', locale: 'en-GB' });

  test('after a flight west, a session just finished is under "Today", on a 24-hour clock', async ({
    phone,
    page,
  }) => {
    const inTokyo = aSession(1, {
      startedAt: '2027-01-06T01:00:00.000+09:00',
      note: 'Gate\nchange',
    });
    await page.clock.setFixedTime('2027-01-05T21:15-08:00');
    await phone.open({ copings: COPINGS, sessions: [inTokyo] });
    await phone.doSession();
    await phone.press('tab-records');
    await expect(phone.find('records')).toHaveText(
      /^Wednesday 6 January.*01:00.*Gate changeToday.*21:15/,
    );
  });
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
