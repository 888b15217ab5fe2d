import { COPINGS, aSession } from '../support/histories';
import { expect, test } from './support/journey';

const READY = { copings: COPINGS };

/** The paths of the face that Pofu is showing. */
const faceOf = (phone) =>
  phone
    .find('blob')
    .evaluate(
      (blob) =>
        [...blob.querySelectorAll('svg')]
          .filter((sheet) => getComputedStyle(sheet.parentElement).opacity === '1')
          .at(-1).innerHTML,
    );

test('Pofu squishes on the first screen, and Strength says what to do', async ({ phone }) => {
  await phone.open(READY);
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.find('pofu').evaluate((pofu) => {
    new MutationObserver(
      ([{ target }]) => (window.squished ||= /scaleY\(0\.9[0-6]/.test(target.style.transform)),
    ).observe(pofu, { attributes: true, subtree: true });
  });
  await phone.press('pofu');
  await expect.poll(() => phone.page.evaluate(() => window.squished)).toBe(true);

  await phone.press('emotion-fear');
  await expect(phone.find('hint')).toHaveText('Tap Pofu. Each tap adds 5%.');
  await phone.tapBlob(1);
  await expect(phone.find('hint')).toHaveCount(0);
  await phone.press('reset');
  await expect(phone.find('hint')).toBeVisible();
});

test('a label keeps the text of its own tap, and MAX never piles up', async ({ phone, page }) => {
  await phone.open(READY);
  await phone.press('emotion-anger');
  await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[data-testid=blob] [dir=auto]')];
    window.risen = [];
    for (const label of labels) {
      let opacity = 0;
      new MutationObserver(() => {
        if (Number(label.style.opacity) > opacity) window.risen.push(label.textContent);
        opacity = Number(label.style.opacity);
      }).observe(label, { attributes: true });
    }
  });
  const risen = () => page.evaluate(() => [...new Set(window.risen)]);

  await phone.tapBlob(20);
  await expect(phone.find('percent')).toHaveText('100%');
  expect(await risen()).toEqual(['+5']);
  await phone.tapBlob(4);
  await expect.poll(risen).toEqual(['+5', 'MAX']);
  await expect(phone.text('MAX')).toHaveCount(1);
});

test("Recheck's face follows the value, not the fact of a stroke", async ({ phone }) => {
  await phone.open(READY);
  await phone.reachRecheck({ before: 100 });
  await expect(phone.find('hint')).toHaveText(/Pofu.*slider.*same or stronger/s);
  const strong = await faceOf(phone);
  await phone.stroke(1);
  await expect(phone.find('percent')).toHaveText('98%');
  await expect.poll(() => faceOf(phone)).toBe(strong);
  await phone.slideTo(20);
  await expect.poll(() => faceOf(phone)).not.toBe(strong);
});

for (const [width, height] of [
  [390, 844],
  [320, 568],
]) {
  test(`at ${width}×${height}, nothing moves as ideas are taken, and each one is listed`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await phone.open();
    await phone.reachCopingPick();
    const places = () =>
      phone
        .find(/^(suggestion-|added-|add-all|add$)/)
        .evaluateAll((all) => all.map((one) => JSON.stringify(one.getBoundingClientRect())));
    const before = await places();
    await expect(phone.find('add')).toBeInViewport({ ratio: 1 });

    for (const guide of ['walk', 'breathe', 'bath', 'write', 'music', 'drink']) {
      await phone.press(`suggestion-${guide}`);
      expect(await places()).toEqual(before);
      await expect(phone.find(/^coping-/).last()).toBeInViewport({ ratio: 0.5 });
    }
  });
}

test('"Add all seven" makes seven copings', async ({ phone }) => {
  await phone.open();
  await phone.reachCopingPick();
  await phone.press(phone.button('Add all seven'));
  await expect(phone.find(/^coping-/)).toHaveText(COPINGS.map(({ name }) => name));
  await expect(phone.find(/^(suggestion|added)-/)).toHaveCount(0);
});

test('a second pick offers more ideas, and says what was tried and what has helped', async ({
  phone,
}) => {
  const sessions = [1, 2, 3].map((number) =>
    aSession(number, { after: 30 + number, copingIds: [COPINGS[1].id] }),
  );
  await phone.open({ copings: COPINGS.slice(0, 2), sessions });
  await phone.reachRecheck();
  await phone.press('another');
  await expect(phone.find(/^coping-/)).toHaveText([
    'Deep breathJust tried',
    'Stretch28.0 points lighter on average',
  ]);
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
  await expect(phone.find('support')).toContainText('talk to someone');
});

test('a run of taps on "Done!" never presses "See result"', async ({ phone, page }) => {
  await page.clock.install();
  await phone.open(READY);
  await phone.reachCopingPick();
  await phone.press(phone.coping('Walk'));
  const spot = await phone.centreOf('next');
  // Timers stand still between taps, so a slow machine can't stretch them apart.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  for (let tap = 0; tap < 5; tap += 1) {
    await phone.tapAt(spot);
    await expect(phone.find('screen-recheck')).toBeVisible();
    await page.clock.runFor(450);
  }
  expect(await phone.stored('sessions')).toBeNull();

  await page.clock.runFor(200);
  await expect(phone.find('tap-shield')).toHaveCount(0);
  await phone.tapAt(spot);
  await expect(phone.find('screen-result')).toBeVisible();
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
