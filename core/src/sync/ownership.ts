// Each account that has been signed in on a device has its own share of the storage, and so has
// nobody, for what is made while signed out. No screen can read another share than its own.
import { DEVICE_STORES, prefixOf } from '../deletion/device-stores';
import { RECORDS_PREFIX } from './documents';
import { onlyUnsent, shownData, withEdit, withJoined } from './entry';
import { unsentPhotosIn } from './queue';
import { Replica } from './replica';
import { NEW_STATE } from './state';
import { keysIn, moveKeys, removeKeys, together, type DeviceStorage, type Writes } from './storage';

/** The owner of what is made while signed out. */
export const NOBODY = 'nobody';

/** How the keys of the stores that are about a person begin, as that person's code sees them. */
export const PERSONAL = 'signOut/';
const OWNERS = 'owner/';
const PHOTOS = prefixOf(DEVICE_STORES.photos);
const REMOVALS = prefixOf(DEVICE_STORES.postponedRemovals);

/** Where one owner's value of a store really lies. Stores about the device are shared by all. */
export const keyFor = (owner: string, key: string): string =>
  key.startsWith(PERSONAL) ? `${OWNERS}${owner}/${key.slice(PERSONAL.length)}` : key;

const ownerOf = (key: string): string | undefined =>
  key.startsWith(OWNERS) ? key.split('/')[1] : undefined;

/** The reverse of `keyFor`; undefined for what is not personal, or not this owner's. */
function personalKey(owner: string, key: string): string | undefined {
  const prefix = keyFor(owner, PERSONAL);
  return key.startsWith(prefix) ? PERSONAL + key.slice(prefix.length) : undefined;
}

/** The device as one owner sees it. */
export function storageOf(device: DeviceStorage, owner: string): DeviceStorage {
  const seen = (key: string): string | never[] =>
    ownerOf(key) || key.startsWith(PERSONAL) ? (personalKey(owner, key) ?? []) : key;
  return {
    transact: (work) =>
      device.transact(async (reader, writes) => {
        const own: Writes = new Map();
        const result = await work(
          {
            get: (keys) => reader.get(keys.map((key) => keyFor(owner, key))),
            keys: async () => (await reader.keys()).flatMap(seen),
          },
          own
        );
        for (const [key, text] of own) writes.set(keyFor(owner, key), text);
        return result;
      }),
  };
}

export function replicaOf(device: DeviceStorage, owner: string, now = Date.now): Replica {
  const hasAccount = (): boolean => owner !== NOBODY;
  return new Replica({ storage: storageOf(device, owner), hasAccount, now });
}

/** The accounts that have something on the device. */
export async function accountsOn(device: DeviceStorage): Promise<string[]> {
  const owners = new Set((await keysIn(device)).flatMap((key) => ownerOf(key) ?? []));
  return [...owners].filter((owner) => owner !== NOBODY);
}

/** The local addresses of everybody's picked photos. */
export async function photosOn(device: DeviceStorage): Promise<string[]> {
  return (await keysIn(device)).flatMap((key) => {
    const own = personalKey(ownerOf(key) ?? NOBODY, key);
    return own?.startsWith(PHOTOS) ? own.slice(PHOTOS.length) : [];
  });
}

export function removeShare(device: DeviceStorage, owner: string): Promise<void> {
  return removeKeys(device, (key) => ownerOf(key) === owner);
}

/** Hands one owner's data to another as signed-out data. Where both have a value, the receiver's stays. */
export function handOver(device: DeviceStorage, from: string, to: string): Promise<void> {
  return together(device, async (inner) => {
    const held = await replicaOf(inner, from).transact(({ store }) => store.everything());
    await replicaOf(inner, to).transact(({ store }) =>
      store.update(held, (entry, { entry: given }) => {
        const { edit } = withEdit({}, shownData(given), Date.now(), false);
        return withJoined(entry, { edit, refused: given.refused ?? entry.refused });
      })
    );
    const entitlement = prefixOf(DEVICE_STORES.entitlement);
    const taken = new Set(await keysIn(inner));
    await moveKeys(inner, (key) => {
      const own = personalKey(from, key);
      const stays = !own || own.startsWith(RECORDS_PREFIX) || own.startsWith(entitlement);
      return stays || taken.has(keyFor(to, own)) ? undefined : keyFor(to, own);
    });
    await removeShare(inner, from);
  });
}

/** Clears an account's share but for what the server lacks: unsent edits and removals, and photos. */
export function keepOnlyUnsent(device: DeviceStorage, accountId: string): Promise<void> {
  return together(device, async (inner) => {
    const replica = replicaOf(inner, accountId);
    const { held, state } = await replica.transact(async ({ store, state }) => ({
      held: await store.unsent(),
      state,
    }));
    const unsent = [REMOVALS, ...unsentPhotosIn(held).map((url) => PHOTOS + url)];
    const spared = new Set(unsent.map((key) => keyFor(accountId, key)));
    await removeKeys(inner, (key) => ownerOf(key) === accountId && !spared.has(key));
    if (held.length === 0) return;
    await replica.transact(async ({ store, setState }) => {
      await store.update(held, (_, { entry }) => onlyUnsent(entry));
      // An erasure that was carried out twice would take the edits that were refused since.
      setState({ ...NEW_STATE, signedId: state.signedId, erasedAt: state.erasedAt });
    });
  });
}
