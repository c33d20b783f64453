import type { Secrets } from './secrets';

// Browsers have no secure store; the page's content security policy keeps other scripts out.
export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
