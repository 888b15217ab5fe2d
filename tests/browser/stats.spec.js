import { COPINGS, aHistory } from '../support/histories';
import axeFaults from './support/axeFaults';
import { expect, test } from './support/journey';
import layoutFaults from './support/layoutFaults';

// The tallest first screen: all nine chips, and the kind word under a trend that got stronger.
const SESSIONS = aHistory(400).map((session, index) => ({ ...session, before: index >> 2 }));

async function openStats({ phone, page }) {
  await page.clock.setFixedTime('2027-01-06T12:00Z');
  await phone.open({ copings: COPINGS, sessions: SESSIONS });
  await phone.press('tab-stats');
}

test('the first screen has the trend, four tiles and the first ranked coping', async ({
  phone,
  page,
}) => {
  await openStats({ phone, page });
  await expect(phone.find('trend')).toContainText('stronger');
  await expect(phone.find('week')).toHaveCount(12);
  await expect(phone.find(/^helps-/)).toHaveCount(9);
  for (const id of ['before', 'after', 'sessions', 'days', 'cleared', 'calm-rate'])
    await expect(phone.find(`stat-${id}`)).toBeInViewport({ ratio: 1 });

  // A phone loses about 80 points to its notch and home bar.
  const first = await phone
    .find(/^rank-/)
    .first()
    .boundingBox();
  expect(first.y + first.height).toBeLessThan((await phone.find('tab-stats').boundingBox()).y - 80);
  expect(await axeFaults(page)).toEqual([]);
});

test('pressing the tab again returns to the top', async ({ phone, page }) => {
  await openStats({ phone, page });
  await phone.find('stat-taps').scrollIntoViewIfNeeded();
  await expect(phone.find('trend')).not.toBeInViewport();
  await phone.press('tab-stats');
  await expect(phone.find('trend')).toBeInViewport({ ratio: 1 });
});

test('with 200% text on a small phone, nothing is clipped and no chip moves when pressed', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.setTextSize(200);
  await openStats({ phone, page });
  const box = await phone.boxOf('helps-worry');
  await phone.press('helps-worry');
  await expect(phone.find('helps-worry')).toBeChecked();
  expect(await phone.find('helps-worry').boundingBox()).toEqual(box);
  expect(await page.evaluate(layoutFaults)).toEqual([]);
});
