import { test as base, expect } from '@playwright/test';

import { PHONE, signIn, signUp } from './browser';
import { startBuiltServer } from './server';

export { expect };
export { accessFaults, signIn } from './browser';

/**
 * Each test gets a server of its own. It fails if a page throws, or requests anything from
 * another host.
 */
export const test = base.extend({
  serverSettings: [{}, { option: true }],

  server: async ({ serverSettings }, use) => {
    const server = await startBuiltServer(serverSettings);
    await use(server);
    await server.dispose();
  },

  baseURL: ({ server }, use) => use(server.url),

  watch: async ({ server }, use) => {
    const faults = [];
    await use((context) => {
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && !url.startsWith(server.url)) faults.push(`Requested ${url}`);
      });
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, use) => {
    watch(context);
    await use(context);
  },

  /** Registers an account through the API. */
  signUp: ({ server }, use) => use((name) => signUp(server.url, name)),

  /** Opens another browser, with storage of its own, signed in if given an account. */
  newDevice: async ({ browser, server, watch }, use) => {
    const contexts = [];
    await use(async (account?, options = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
      contexts.push(context);
      watch(context);
      const page = await context.newPage();
      if (account) await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
