import { test as baseTest, expect } from '@playwright/test';

import { startDevServer } from '../../support/devServer';
import { Phone } from './Phone';
import { Server, START_INSTANT } from './Server';

export { expect };
export * from './Server';

export const test = baseTest.extend({
  // Each worker has its own server, because a test moves that server's clock.
  devServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const devServer = await startDevServer();
      await provide(devServer);
      await devServer.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async server({ devServer }, provide) {
    const server = new Server(devServer.url);
    await server.setClock(START_INSTANT);
    await provide(server);
  },

  /** Launches another phone. An uncaught error on any of them fails the test. */
  async openPhone({ browser, server, locale }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      const phone = new Phone(page, server, locale.slice(0, 2));
      await phone.launch();
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  async phone({ openPhone }, provide) {
    await provide(await openPhone());
  },
});
