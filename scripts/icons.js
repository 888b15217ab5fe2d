// Draws the app icon and the splash picture from the app's own blob: `npm run icons`.
import { chromium } from '@playwright/test';

import { launchOptions } from './chromium';
import { BLOB_BODY, BLOB_CHEEKS, BLOB_FACES, BLOB_SHINE } from '../src/data/blobShape';
import { BLUSH, DAY, INK, PASTELS, WHITE } from '../src/theme/colors';

const SIDE = 1024;

const ellipse = (shape, fill) =>
  `<ellipse ${Object.entries(shape)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ')} fill="${fill}" opacity="0.55"/>`;

const picture = (share, background) => `
  <body style="margin:0;height:${SIDE}px;display:grid;place-items:center;background:${background}">
    <svg viewBox="0 0 200 180" width="${SIDE * share}">
      <path d="${BLOB_BODY}" fill="${PASTELS.coral}"/>
      ${ellipse(BLOB_SHINE, WHITE)} ${BLOB_CHEEKS.map((cheek) => ellipse(cheek, BLUSH)).join('')}
      <path d="${BLOB_FACES.smile.shapes}" fill="${INK}"/>
      <path d="${BLOB_FACES.smile.lines}" fill="none" stroke="${INK}" stroke-width="4.5" stroke-linecap="round"/>
    </svg>
  </body>`;

async function draw() {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });

  await page.setContent(picture(0.76, DAY.ground[1]));
  await page.screenshot({ path: 'assets/icon.png' });
  // Android crops an adaptive icon and the splash picture to a circle well inside the square.
  await page.setContent(picture(0.5, 'transparent'));
  await page.screenshot({ path: 'assets/blob.png', omitBackground: true });

  await browser.close();
}

draw();
