import { test as baseTest, expect } from '@playwright/test';
import { updateAccountEndpoint } from '@shoe-repair/contract/account';
import { DEFAULT_LANGUAGE } from '@shoe-repair/domain/language';
import { startTestServer } from '../../apps/server/test/support/test-server.ts';
import { createNetworkControls } from './create-network-controls.ts';
import { createTranslator } from './create-translator.ts';
import { startPreviewServer } from './start-preview-server.ts';
import { storeSession } from './store-session.ts';

export const test = baseTest.extend({
  /** The real server with its own database, shared by the tests of one worker. */
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({}, provide) => {
      if (process.env.PREVIEW_URL) {
        await provide(process.env.PREVIEW_URL);
        return;
      }
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      previewServer.close();
    },
    { scope: 'worker' },
  ],

  /** Undoes a test's `server.clock.setTime`. */
  clockReset: [
    async ({ server }, provide) => {
      await provide();
      server.clock.reset();
    },
    { auto: true },
  ],

  language: [DEFAULT_LANGUAGE, { option: true }],
  locale: ({ language }, provide) => provide(`${language}-US`),
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  translate: ({ language }, provide) => provide(createTranslator(language)),
  network: ({ page }, provide) => provide(createNetworkControls(page)),

  /** An uncaught error in the app fails the test. */
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  /** Starts the app at `url`, signed in as `client` or signed out if it is `null`. */
  openApp: ({ page, server, language }, provide) =>
    provide(async (client, url = '/') => {
      if (client && language !== DEFAULT_LANGUAGE) {
        await client.callEndpoint(updateAccountEndpoint, { language });
      }
      await storeSession(page, { apiUrl: server.url, token: client?.token });
      await page.goto(url);
      await expect(page.locator('#root')).toContainText(/\S/);
    }),

  /** Returns the number of taps since the last `openApp`. `fill` does not count as a tap. */
  getTapCount: async ({ page }, provide) => {
    await page.addInitScript(() => {
      window.tapCount = 0;
      window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
    });
    await provide(() => page.evaluate(() => window.tapCount));
  },
});
