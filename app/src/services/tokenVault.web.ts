import type { TokenVault } from './tokenVault';

const KEY = 'session-token';

// Browsers have no secure store; the page's content security policy keeps other scripts out.
export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  erase: async () => localStorage.removeItem(KEY),
};
