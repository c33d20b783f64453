// Migrations that move data between keys. One that changes a single value belongs in the
// `upgrades` of that value's format.
import { DEVICE_STORES, prefixOf } from '../deletion/device-stores';
import * as z from '../z';
import { RECORDS_PREFIX } from './documents';
import { entrySchema } from './entry';
import type { Held } from './entry-store';
import { keyFor, NOBODY, PERSONAL, replicaOf } from './ownership';
import { collectionNamed } from './registry';
import { Replica } from './replica';
import { STATE_NAME } from './state';
import {
  keysIn,
  moveKeys,
  removeKeys,
  setAside,
  together,
  unwrap,
  type DeviceStorage,
} from './storage';

interface Migration {
  /** How the keys that it moves begin. It runs whenever there are any, as an old tab may write more. */
  prefix: string;
  run(device: DeviceStorage, keys: string[]): Promise<void>;
}

const PARKED = 'wipe/parked/';
/** No account has this id, so what it owns stays out of sight. */
const UNKNOWN_OWNER = 'unknown';

function read<T>(
  device: DeviceStorage,
  key: string,
  schema: z.ZodMiniType<T>
): Promise<T | null | undefined> {
  return device.transact(async (reader) => {
    const [text = null] = await reader.get([key]);
    return text === null ? null : unwrap(text, { schema });
  });
}

function addUnsent(device: DeviceStorage, owner: string, held: Held[]): Promise<void> {
  return replicaOf(device, owner).transact(({ store }) =>
    store.update(held, (own, { entry: { edit = own.edit, refused = own.refused } }) => ({
      ...{ saved: own.saved, edit, refused },
    }))
  );
}

async function ownerOfOnlyShare(device: DeviceStorage, only: Replica): Promise<string> {
  const ownerSchema = z.object({ owner: z.nullable(z.string()) });
  const state = await read(device, RECORDS_PREFIX + STATE_NAME, ownerSchema);
  if (state?.owner && state.owner !== UNKNOWN_OWNER) return state.owner;
  const account = await read(device, prefixOf(DEVICE_STORES.account), z.object({ id: z.string() }));
  if (account) return account.id;
  if (state?.owner === null) return NOBODY;
  const held = await only.transact(({ store }) => store.everything());
  return held.every(({ entry }) => entry.edit?.signedOut) ? NOBODY : UNKNOWN_OWNER;
}

/** Release 0.1.0 kept one person's data at a time, with the owner's id inside it. */
async function giveShareToOwner(device: DeviceStorage): Promise<void> {
  const only = new Replica({ storage: device, hasAccount: () => true, now: Date.now });
  const owner = await ownerOfOnlyShare(device, only);
  if ((await keysIn(device)).some((key) => key.startsWith(keyFor(owner, RECORDS_PREFIX)))) {
    await addUnsent(device, owner, await only.transact(({ store }) => store.unsent()));
    await removeKeys(device, (key) => key.startsWith(RECORDS_PREFIX));
  }
  await moveKeys(device, (key) => (key.startsWith(PERSONAL) ? keyFor(owner, key) : undefined));
}

const parkedEditSchema = z.object({ collection: z.string(), id: z.string(), entry: entrySchema });

/** It parked the unsent work of earlier accounts, as `<account>/<kind>/<name>`. */
async function giveParkedToOwners(device: DeviceStorage, keys: string[]): Promise<void> {
  const photos = new Map<string, string>();
  for (const key of keys) {
    const [owner = UNKNOWN_OWNER, kind, name] = key.slice(PARKED.length).split('/');
    if (kind === 'photos') photos.set(key, keyFor(owner, prefixOf(DEVICE_STORES.photos) + name));
    else if (kind === 'sealedId') {
      const signedId = (await read(device, key, z.string())) ?? undefined;
      await replicaOf(device, owner).transact(async ({ setState }) => setState({ signedId }));
    } else {
      const parked = await read(device, key, parkedEditSchema);
      const collection = parked && collectionNamed(parked.collection);
      if (collection) await addUnsent(device, owner, [{ ...parked, collection }]);
      else {
        await replicaOf(device, owner).parts.storage.transact(async (reader, writes) =>
          setAside(writes, key, (await reader.get([key]))[0] ?? '', Date.now())
        );
      }
    }
  }
  await moveKeys(device, (key) => photos.get(key));
  await removeKeys(device, (key) => key.startsWith(PARKED));
}

const MIGRATIONS: Migration[] = [
  { prefix: PERSONAL, run: giveShareToOwner },
  { prefix: PARKED, run: giveParkedToOwners },
];

/** Brings what an earlier release stored up to date: wholly, or on a failure not at all. */
export function migrateDevice(device: DeviceStorage): Promise<void> {
  return together(device, async (inner) => {
    for (const { prefix, run } of MIGRATIONS) {
      const keys = (await keysIn(inner)).filter((key) => key.startsWith(prefix));
      if (keys.length > 0) await run(inner, keys);
    }
  });
}
