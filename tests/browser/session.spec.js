import { COPINGS, aSession } from '../support/histories';
import { expect, test } from './support/journey';

const READY = { copings: COPINGS };

test('Pofu squishes on the first screen, and Strength says what to do', async ({ phone, page }) => {
  await page.clock.install();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.open(READY);
  await phone.stopTime();
  await phone.tapAt(await phone.centreOf('pofu'));
  await page.clock.runFor(20);
  expect(await phone.find('pofu').innerHTML()).toMatch(/scaleY\(0\.9[0-6]/);
  await page.clock.resume();

  await phone.press('emotion-fear');
  await expect(phone.find('hint')).toHaveText('Tap Pofu. Each tap adds 5%.');
  await phone.tapBlob(1);
  await expect(phone.find('hint')).toHaveCount(0);
  await phone.press('reset');
  await expect(phone.find('hint')).toBeVisible();
});

test("Strength's drawings would take under 18 MB as Android's bitmaps", async ({ phone, page }) => {
  const BYTES_PER_POINT = 4 * 3.5 ** 2;
  await page.clock.install();
  await page.setViewportSize({ width: 480, height: 1000 });
  await phone.open(READY);
  await phone.press('emotion-sadness');
  await phone.tapBlob(19);
  await phone.stopTime();
  await phone.tapBlob(1);
  await page.clock.runFor(100);
  await expect(phone.find('burst-layer')).toHaveCount(3);
  const areas = await phone
    .find('screen-strength')
    .locator('svg')
    .evaluateAll((sheets) => sheets.map((sheet) => sheet.clientWidth * sheet.clientHeight));
  expect(Math.max(...areas)).toBe(250 * 225);
  expect(areas.reduce((sum, area) => sum + area) * BYTES_PER_POINT).toBeLessThan(18e6);
});

test("Recheck's face follows the value, not the fact of a stroke", async ({ phone }) => {
  const face = () => phone.find('face').locator('svg').innerHTML();
  await phone.open(READY);
  await phone.reachRecheck({ before: 100 });
  await expect(phone.find('hint')).toHaveText(/Pofu.*slider.*same or stronger/s);
  const strong = await face();
  await phone.stroke(1);
  await expect(phone.find('percent')).toHaveText('98%');
  await expect(phone.find('face')).toHaveCSS('opacity', '1');
  expect(await face()).toBe(strong);
  await phone.slideTo(20);
  await expect.poll(face).not.toBe(strong);
});

for (const [width, height] of [
  [390, 844],
  [320, 568],
]) {
  test(`at ${width}×${height}, nothing moves as ideas are taken, and the main button still breathes`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await phone.open();
    await phone.reachCopingPick();
    const places = () =>
      phone
        .find(/^(suggestion-|coping-|add-all|add$|start)/)
        .evaluateAll((all) => all.map((one) => JSON.stringify(one.getBoundingClientRect())));
    const before = await places();
    await expect(phone.find('add')).toBeInViewport({ ratio: 1 });

    for (const guide of ['walk', 'breathe', 'bath', 'write', 'music', 'drink']) {
      await phone.press(`suggestion-${guide}`);
      expect(await places()).toEqual(before);
    }
    await expect(phone.find(/^coping-/)).toHaveCount(6);
    await phone.press('start');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Deep breath');
  });
}

test('"Add all seven" makes seven copings', async ({ phone }) => {
  await phone.open();
  await phone.reachCopingPick();
  await phone.press(phone.button('Add all seven'));
  await expect(phone.find(/^coping-/)).toHaveText(COPINGS.map(({ name }) => name));
  await expect(phone.find(/^suggestion-/)).toHaveCount(0);
});

test('a second pick offers more ideas, and starts what has helped', async ({ phone }) => {
  const sessions = [1, 2, 3].map((number) =>
    aSession(number, { after: 30 + number, copingIds: [COPINGS[1].id] }),
  );
  await phone.open({ copings: COPINGS.slice(0, 2), sessions });
  await phone.reachRecheck();
  await phone.press('another');
  await expect(phone.find(/^coping-/)).toHaveText(['Deep breath', 'Stretch']);
  await expect(phone.find('start')).toHaveText('Start: Stretch');
  await expect(phone.find(/^suggestion-/)).toHaveCount(5);
});

test('with no relief, a kind phrase leads, and a strong feeling gets a line about help', async ({
  phone,
  page,
}) => {
  await phone.open(READY);
  await phone.reachResult({ before: 80, after: 100 });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    await phone.find('line').textContent(),
  );
  await expect(phone.find('relief')).toHaveCSS('font-size', '14px');
  await expect(phone.find('support')).toHaveText(
    'If it stays this strong, someone you trust or a professional can help.',
  );
});

test("the browser's Back closes a dialog, goes back one screen at a time, and then leaves", async ({
  phone,
  page,
}) => {
  await phone.open(READY);
  await phone.reachRecheck();
  await phone.press('close');
  for (const screen of ['recheck', 'guide', 'coping', 'strength', 'emotion']) {
    await page.goBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(phone.find(`screen-${screen}`)).toBeVisible();
  }

  await phone.press('emotion-fear');
  await expect(phone.find('percent')).toHaveText('80%');
  await phone.press('next', phone.coping('Walk'), 'next', 'next', 'trigger-work');
  await page.goBack();
  await expect(phone.find('screen-emotion')).toBeVisible();
  expect(await phone.stored('sessions')).toMatchObject([{ triggerId: 'work' }]);

  await phone.press('tab-stats');
  await page.goBack();
  await expect(phone.find('screen-emotion')).toHaveCSS('animation-duration', '0.18s');
  await page.evaluate(() => window.history.back());
  await page.waitForURL('**/metadata.json');
});

test('Pofu rests behind a dialog', async ({ phone }) => {
  const movesIn = (frames) =>
    phone.find('blob').evaluate(async (blob, count) => {
      const before = blob.innerHTML;
      for (let frame = 0; frame < count; frame += 1) await new Promise(requestAnimationFrame);
      return blob.innerHTML !== before;
    }, frames);
  await phone.open(READY);
  await phone.press('emotion-anger', 'close');
  expect(await movesIn(10)).toBe(false);
  await phone.press('cancel');
  expect(await movesIn(10)).toBe(true);
});

test("a name in a right-to-left script doesn't turn the line that it begins", async ({ phone }) => {
  const session = aSession(1, { copingIds: [COPINGS[0].id, COPINGS[2].id] });
  await phone.open({
    copings: COPINGS.with(0, { ...COPINGS[0], name: 'שלום' }),
    sessions: [session],
  });
  await phone.press('tab-records');
  await expect(phone.text(', Walk')).toHaveCSS('direction', 'ltr');
});
