import { removeKeys, type DeviceStorage } from './storage';

const PARKED = 'wipe/parked/';

/** The app's store of picked photos, by local address. Parking takes its values along. */
export const PHOTO_STORE = { name: 'photos', keptUntil: 'signOut' } as const;
export const PHOTO_PREFIX = `${PHOTO_STORE.keptUntil}/${PHOTO_STORE.name}/`;

/** Where an account's unsent work waits while another account has the device. */
export const parkedPrefix = (accountId: string, kind: 'edits' | 'photos'): string =>
  `${PARKED}${accountId}/${kind}/`;

/** The accounts that have something parked, and the local addresses of their photos. */
export async function listParked(
  storage: DeviceStorage,
  onlyAccountId = ''
): Promise<{ accounts: string[]; photos: string[] }> {
  const parked = (await storage.transact((reader) => reader.keys()))
    .filter((key) => key.startsWith(PARKED + onlyAccountId))
    .map((key) => key.slice(PARKED.length).split('/'));
  return {
    accounts: [...new Set(parked.map(([accountId = '']) => accountId))],
    photos: parked.flatMap(([, kind, url = '']) => (kind === 'photos' ? [url] : [])),
  };
}

export function dropParked(storage: DeviceStorage, accountId: string): Promise<void> {
  return storage.transact((reader, writes) =>
    removeKeys(reader, writes, [`${PARKED}${accountId}/`])
  );
}
