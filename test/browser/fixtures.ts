import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { startTestBackend } from '../harness/backend';

export const WEB_ROOT = fileURLToPath(new URL('../../frontend/dist', import.meta.url));

/** The built app, served by the real backend. A spec that needs stand-ins overrides `backend`. */
export const test = base.extend({
  backend: [
    async ({}, provide) => {
      const backend = await startTestBackend({ webRoot: WEB_ROOT });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ backend }, provide) => provide(backend.url),
  async page({ page }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
  /** Opens another browser profile, which shares nothing with the first. */
  async anotherDevice({ browser }, provide) {
    const contexts = [];
    await provide(async (options) => {
      contexts.push(await browser.newContext(options));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
