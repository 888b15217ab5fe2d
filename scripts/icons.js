// Draws the app icon and the splash picture from the app's own blob: `npm run icons`.
import { chromium } from '@playwright/test';

import { launchOptions } from './chromium';
import { bodyIn, withCheeks } from '../src/data/drawings/body';
import { FACES } from '../src/data/drawings/faces';
import { DAY, PASTELS } from '../src/theme/colors';

const SIDE = 1024;

const tag = (name, attributes) =>
  `<${name} ${Object.entries(attributes)
    .map(([key, value]) => `${key.replace('strokeWidth', 'stroke-width')}="${value}"`)
    .join(' ')}/>`;
const POFU = [...bodyIn(PASTELS.coral), ...withCheeks(FACES.smile)];

const picture = (share, background) => `
  <body style="margin:0;height:${SIDE}px;display:grid;place-items:center;background:${background}">
    <svg viewBox="0 0 200 180" width="${SIDE * share}">
      <g stroke-linecap="round">${POFU.map((part) => tag('path', part)).join('')}</g>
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
