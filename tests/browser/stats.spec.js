import { COPINGS, aHistory } from '../support/histories';
import axeFaults from './support/axeFaults';
import { expect, test } from './support/journey';
import layoutFaults from './support/layoutFaults';
import wordsOn from './support/wordsOn';

// The tallest first screen: the line on support, under a trend that got stronger.
const SESSIONS = aHistory(400).map((session, index) => ({ ...session, before: index >> 2 }));

async function openStats({ phone, page }) {
  await page.clock.setFixedTime('2027-01-06T12:00Z');
  await phone.open({ copings: COPINGS, sessions: SESSIONS });
  await phone.press('tab-stats');
}

test('the first screen has the trend, the totals and the first ranked coping', async ({
  phone,
  page,
}) => {
  await openStats({ phone, page });
  await expect(phone.find('trend')).toContainText('stronger');
  await expect(phone.find('support')).toBeVisible();
  expect((await phone.boxOf('course')).height).toBeGreaterThan(140);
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
  expect(await wordsOn(phone, 'stats')).toBeLessThanOrEqual(210);
});

test('pressing the tab again returns to the top', async ({ phone, page }) => {
  await openStats({ phone, page });
  await phone.find('counting').scrollIntoViewIfNeeded();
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

for (const [count, textSize] of [1, 2, 400].flatMap((size) => [
  [size, 100],
  [size, 200],
])) {
  test(`with ${count} sessions and ${textSize}% text at 360 wide, no words in the chart collide`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await page.clock.setFixedTime('2029-01-06T12:00Z');
    await phone.setTextSize(textSize);
    await phone.open({
      copings: COPINGS,
      sessions: aHistory(count, { fields: { before: 100, after: 100 } }),
    });
    await phone.press('tab-stats');
    const overlaps = await phone
      .find('course')
      .locator('[dir=auto]')
      .evaluateAll((labels) => {
        const boxes = labels.map((label) => label.getBoundingClientRect());
        const meet = (a, b) =>
          Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
          Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
        return labels
          .filter((_, at) => boxes.slice(0, at).some((box) => meet(box, boxes[at])))
          .map((label) => label.textContent);
      });
    expect(overlaps).toEqual([]);
  });
}
