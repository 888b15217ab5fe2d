import { COPINGS } from '../support/histories';
import axeFaults from './support/axeFaults';
import { expect, test } from './support/journey';
import layoutFaults from './support/layoutFaults';
import tour from './support/tour';

test('no screen or dialog has an axe violation', async ({ phone, page }) => {
  await tour(phone, async (name) => expect.soft(await axeFaults(page), name).toEqual([]));
});

test('axe finds faint text, and not text that is still fading in', async ({ phone, page }) => {
  await phone.open();
  await phone
    .find('screen-emotion')
    .evaluate((screen) => screen.animate({ opacity: [0.5, 1] }, 180).pause());
  expect(await axeFaults(page)).toEqual([]);

  await phone.text(/^Anger$/).evaluate((label) => (label.style.color = 'white'));
  expect(await axeFaults(page)).toEqual([expect.stringMatching(/^color-contrast: .*Anger/)]);
});

for (const [width, height, textSize] of [
  [320, 568, 100],
  [320, 568, 200],
  [430, 932, 100],
  [390, 844, 200],
  [1280, 800, 100],
]) {
  test(`at ${width}×${height} with ${textSize}% text, nothing is clipped, small or out of reach`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await phone.setTextSize(textSize);
    await tour(phone, async (name) =>
      expect.soft(await page.evaluate(layoutFaults), name).toEqual([]),
    );
    await expect(page.getByRole('heading', { level: 1 })).toHaveCSS(
      'font-size',
      `${(24 * textSize) / 100}px`,
    );
  });
}

test('a whole session works by roles and labels, with no pointer', async ({ phone, page }) => {
  const enter = (name) => page.getByRole('button', { name }).press('Enter');
  await phone.open({ copings: COPINGS });
  await enter('Anxiety');
  await enter('Pofu, 0%');
  await page.keyboard.press('Space');
  await enter('Pofu, 10%');
  await enter('Next');
  await enter('Music');

  await enter('Close');
  await expect(page.getByRole('dialog').locator(':focus')).toContainText('Quit this session?');
  await expect(page.getByRole('button', { name: 'Done!' })).toHaveCount(0);
  await page.keyboard.press('Escape');
  await expect(phone.button('Close')).toBeFocused();

  await enter('Done!');
  await enter('Pofu, 15%');
  await page.getByRole('slider').press('ArrowLeft');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '12');
  await enter('See result');
  await page.getByRole('checkbox', { name: 'Money' }).press('Space');
  await enter('Finish');
  await expect(phone.find('screen-emotion')).toBeVisible();
  expect(await phone.stored('sessions')).toMatchObject([
    { before: 15, after: 12, tapCount: 3, triggerId: 'money' },
  ]);
});

test('reduce motion takes effect without a restart, and taps still count', async ({
  phone,
  page,
}) => {
  await phone.open({ copings: COPINGS });
  await phone.press('emotion-anger');
  await expect(phone.find('shockwave').first()).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.tapBlob(2);
  await expect(phone.find('percent')).toHaveText('10%');
  await expect(phone.find('shockwave').first()).toHaveCSS(
    'transform',
    'matrix(0.8, 0, 0, 0.8, 0, 0)',
  );
});

test("a browser's forced dark mode changes nothing", async ({ phone, page }) => {
  // Chromium heeds a page's wish only while the system is dark too, as it is when a phone forces it.
  await page.emulateMedia({ reducedMotion: 'reduce', colorScheme: 'dark' });
  await phone.open({ copings: COPINGS });
  await phone.press('tab-about');
  const picture = () => page.screenshot({ animations: 'disabled' });
  const plain = await picture();
  await phone.send('Emulation.setAutoDarkModeOverride', { enabled: true });
  expect((await picture()).equals(plain)).toBe(true);
});
