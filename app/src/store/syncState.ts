import { create } from 'zustand';

/** How this tab's last attempt to sync went. */
export const useSyncState = create<{ failure: unknown }>(() => ({ failure: null }));
