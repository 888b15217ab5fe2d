import { COPINGS } from '../support/histories';
import { expect, test } from './support/journey';

const STEPS = ['strength', 'coping', 'guide', 'recheck', 'result', 'emotion'];
const mainOf = (step) => (step === 'coping' ? 'start' : 'next');

/** Stops time on a step, and resolves to the two ends of its main button. */
async function stopOn(step, { phone, page }) {
  await page.clock.install();
  await phone.open({ copings: COPINGS });
  await phone.press('emotion-anger');
  await phone.tapBlob(4);
  await phone.press(...STEPS.slice(0, STEPS.indexOf(step)).map(mainOf));
  const { x, y, width, height } = await phone.boxOf(mainOf(step));
  await phone.stopTime();
  return [x + 30, x + width - 30].map((end) => ({ x: end, y: y + height / 2 }));
}

for (const [index, step] of STEPS.slice(0, -1).entries()) {
  test(`after the main button of ${step}, all of it takes no tap until a pause`, async ({
    phone,
    page,
  }) => {
    const [left, right] = await stopOn(step, { phone, page });
    const next = phone.find(`screen-${STEPS[index + 1]}`);
    for (const end of [left, right]) {
      await phone.tapAt(end);
      await expect(next).toBeVisible();
      await page.clock.runFor(690);
      await expect(phone.find('tap-shield')).toHaveCount(1);
    }
    await page.clock.runFor(20);
    await expect(phone.find('tap-shield')).toHaveCount(0);
    await expect(next).toBeVisible();
    const isSaved = ['recheck', 'result'].includes(step);
    expect(await phone.stored('sessions')).toEqual(isSaved ? [expect.anything()] : null);
  });
}

test('steady tapping locks nobody out for more than 2 seconds', async ({ phone, page }) => {
  const [end] = await stopOn('guide', { phone, page });
  for (let tap = 0; tap < 5; tap += 1) {
    await phone.tapAt(end);
    await expect(phone.find('screen-recheck')).toBeVisible();
    await page.clock.runFor(410);
  }
  await expect(phone.find('tap-shield')).toHaveCount(0);
  await phone.tapAt(end);
  await expect(phone.find('screen-result')).toBeVisible();
});
