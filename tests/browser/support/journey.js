import { test as base, expect } from '@playwright/test';

import Phone from './Phone';
import serve from '../../../scripts/serve';

export { expect };

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const site = await serve('dist');
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ site }, provide) => provide(site.url),

  // Every journey fails on a request to another origin, and on any error in the page.
  phone: async ({ page, context, site }, provide) => {
    const faults = [];
    await context.route(
      (url) => url.origin !== site.url,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('websocket', (socket) => faults.push(`Socket to ${socket.url()}`));
    page.on('pageerror', (error) => faults.push(error.message));

    await provide(new Phone(page));
    expect(faults).toEqual([]);
  },
});
