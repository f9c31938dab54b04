import { test as base, expect } from '@playwright/test';
import { startSchoolStandIn } from '../../dev/standins/school/server';
import { startTestBackend } from '../harness/backend';
import { WEB_ROOT } from './webRoot';

const serverClock = { heldAt: undefined };

/** The built app, served by the real backend, with a stand-in school beside it. */
export const test = base.extend({
  /** Set its `heldAt` to stop the backend's clock at that time until the test ends. */
  async serverClock({}, provide) {
    await provide(serverClock);
    serverClock.heldAt = undefined;
  },
  standIn: [
    async ({}, provide) => {
      const standIn = await startSchoolStandIn();
      await provide(standIn);
      await standIn.stop();
    },
    { scope: 'worker' },
  ],
  backend: [
    async ({ standIn }, provide) => {
      const backend = await startTestBackend({
        webRoot: WEB_ROOT,
        env: { TRUSTED_SCHOOL_HOSTS: standIn.host },
        now: () => serverClock.heldAt ?? Date.now(),
      });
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
