import { DEVICE_STORES, prefixOf } from '../deletion/device-stores';
import * as z from '../z';
import { removeKeys, unwrap, type DeviceStorage } from './storage';

export const PARKED_PREFIX = prefixOf(DEVICE_STORES.parked);
export const PARKED_FORMAT = 1;

type ParkedKind = 'edits' | 'photos' | 'sealedId';

/** Where an account's unsent work waits while another account has the device. */
export const parkedPrefix = (accountId: string, kind: ParkedKind): string =>
  `${PARKED_PREFIX}${accountId}/${kind}/`;

const parkedFor = (accountId?: string): string =>
  accountId ? `${PARKED_PREFIX}${accountId}/` : PARKED_PREFIX;

function parkedIn(keys: string[], wanted: ParkedKind, onlyFor?: string): [string, string][] {
  return keys
    .filter((key) => key.startsWith(parkedFor(onlyFor)))
    .map((key) => key.slice(PARKED_PREFIX.length).split('/'))
    .flatMap(([accountId = '', kind, name = '']) => (kind === wanted ? [[accountId, name]] : []));
}

/** The local addresses of one account's parked photos, or of everybody's. */
export async function parkedPhotos(storage: DeviceStorage, accountId?: string): Promise<string[]> {
  const keys = await storage.transact((reader) => reader.keys());
  return parkedIn(keys, 'photos', accountId).map(([, url]) => url);
}

/** The accounts that have something parked, each with the means to ask whether it was deleted. */
export function parkedAccounts(
  storage: DeviceStorage
): Promise<{ accountId: string; sealedId: string }[]> {
  return storage.transact(async (reader) => {
    const ids = parkedIn(await reader.keys(), 'sealedId').map(([accountId]) => accountId);
    const texts = ids.length ? await reader.get(ids.map((id) => parkedPrefix(id, 'sealedId'))) : [];
    return ids.flatMap((accountId, index) => {
      const sealedId = unwrap(texts[index] ?? '', PARKED_FORMAT, z.string());
      return sealedId ? [{ accountId, sealedId }] : [];
    });
  });
}

/** Removes what is parked for one account, or for everybody. */
export function dropParked(storage: DeviceStorage, accountId?: string): Promise<void> {
  return storage.transact((reader, writes) =>
    removeKeys(reader, writes, (key) => key.startsWith(parkedFor(accountId)))
  );
}
