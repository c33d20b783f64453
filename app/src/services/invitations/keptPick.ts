import { destinationSchema, type Destination } from '@meal-decider/core/accounts/destination';
import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import * as z from '@meal-decider/core/z';

import { defineStore } from '~/services/storage';

import { servedPage } from './servedPage';

const KEPT_FOR_MS = 60 * 60_000;

/** The invitation at which Continue was pressed, and the pick, until its owner has signed in. */
export const keptPicks = defineStore({
  ...DEVICE_STORES.keptPick,
  schema: z.extend(destinationSchema, { expiresAt: z.number() }),
});

export function keepPick(destination: Destination): Promise<void> {
  return keptPicks.set({ ...destination, expiresAt: Date.now() + KEPT_FOR_MS });
}

/** Drops one that has expired. */
export async function keptPickAt(path: string): Promise<Destination | null> {
  const kept = await keptPicks.update((stored) =>
    stored && stored.expiresAt > Date.now() ? stored : null
  );
  return kept?.path === path ? kept : null;
}

export function forgetPick(): Promise<void> {
  servedPage.forgetDraft();
  return keptPicks.remove();
}

/** A mailed link may open in another browser. Where it is the same one, the pick here is newer. */
export async function adoptMailedPick(destination: Destination): Promise<void> {
  if (destination.pick === undefined || (await keptPickAt(destination.path))) return;
  await keepPick(destination);
}
