// Makes the README's picture from the web export: `npm run screenshots`.
import { chromium } from '@playwright/test';

import { launchOptions } from './chromium';
import serve from './serve';
import { DAY } from '../src/theme/colors';
import Phone, { PHONE } from '../tests/browser/support/Phone';
import tour from '../tests/browser/support/tour';

const SHOWN = ['emotion pick', 'strength', 'music guide', 'recheck', 'result', 'stats'];

async function photograph() {
  const site = await serve('dist');
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ ...PHONE, baseURL: site.url });

  const images = [];
  await tour(new Phone(page), async (name) => {
    if (!SHOWN.includes(name)) return;
    // Long enough for a tap's effects to fade, and for Pofu to shrink.
    await page.waitForTimeout(2000);
    const picture = await page.screenshot();
    images.push(
      `<img style="border-radius:28px" src="data:image/png;base64,${picture.toString('base64')}">`,
    );
  });

  const sheet = await browser.newPage();
  await sheet.setContent(
    `<div style="display:inline-flex;gap:20px;padding:20px;background:${DAY.line}">${images.join('')}</div>`,
  );
  await sheet.locator('div').screenshot({ path: 'docs/screens.jpg', quality: 88 });

  await browser.close();
  site.close();
}

photograph();
