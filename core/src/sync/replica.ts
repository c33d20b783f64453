import { prefixesOfPart } from '../deletion/device-stores';
import { checkData, checkId, checkIdFits, type Collection } from './collection';
import { Documents } from './documents';
import { shownData, withEdit, withFill } from './entry';
import { EntryStore, type Address } from './entry-store';
import { collectionNamed } from './registry';
import { NEW_STATE, STATE, STATE_NAME, type ReplicaState } from './state';
import type { DeviceStorage } from './storage';
import { keepingUnknownFields } from './unknown-fields';

export interface StoredRecord<Data> {
  id: string;
  data: Data;
}

/** One step of `Replica.edit`, made by `saving`, `updating` or `deleting`. */
export interface RecordEdit extends Address {
  /** From the record as it is now, or null, to its new data. Null deletes; undefined leaves it. */
  next(current: unknown): unknown;
  /** See `filling`. */
  fills?: boolean;
  /** The data is an earlier version of the record, and brings its own unknown fields. */
  restores?: boolean;
}

export interface ReplicaChange {
  /** The collections whose records changed. */
  collections: string[];
  /** Whether edits joined or left the queue. */
  queue: boolean;
  /** Whether stored data could not be read, and was set aside. */
  unreadable: boolean;
  /** Whether a part of the account was erased. */
  erased: boolean;
}

export interface ReplicaTransaction {
  store: EntryStore;
  state: ReplicaState;
  setState(change: Partial<ReplicaState>): void;
  /** Empties the device's other stores that belong to this part of the account. */
  removeStoresOf(part: string): Promise<void>;
}

export interface ReplicaParts {
  /** One person's share of the device. */
  storage: DeviceStorage;
  /** False for the records made while signed out, which no server has. */
  hasAccount(): boolean;
  now(): number;
  /** Awaited after each transaction that changed something. */
  onChange?(change: ReplicaChange): void | Promise<void>;
}

export function updating<Data>(
  collection: Collection<Data>,
  id: string,
  next: (current: Data | null) => Data | null | undefined
): RecordEdit {
  return { collection, id, next };
}

/** Writes a record only where there is none, here or on a device that has yet to be heard from. */
export function filling<Data>(collection: Collection<Data>, id: string, data: Data): RecordEdit {
  return { collection, id, fills: true, next: (current) => (current === null ? data : undefined) };
}

export function deleting<Data>(collection: Collection<Data>, id: string): RecordEdit {
  return updating(collection, id, (current) => (current === null ? undefined : null));
}

/** A device's own copy of one person's records, with the edits that wait to be sent. */
export class Replica {
  constructor(readonly parts: ReplicaParts) {}

  /** In id order. Without `partitions`, the whole collection. */
  async list<Data>(
    collection: Collection<Data>,
    partitions?: readonly string[]
  ): Promise<StoredRecord<Data>[]> {
    const held = await this.transact(({ store }) => store.entries(collection, partitions));
    return held
      .map(({ id, entry }) => ({ id, data: shownData(entry) as Data }))
      .filter(({ data }) => data !== null)
      .sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  async get<Data>(collection: Collection<Data>, id: string): Promise<Data | null> {
    const entry = await this.transact(({ store }) => store.entry({ collection, id }));
    return shownData(entry) as Data | null;
  }

  /** The partitions that hold records, in order. */
  partitions<Data>(collection: Collection<Data>): Promise<string[]> {
    return this.transact(({ store }) => store.partitions(collection.name));
  }

  /** Stores and queues all of the edits, or none: invalid data throws a `Refusal`. */
  async edit(edits: RecordEdit[]): Promise<void> {
    const checked = edits.map((edit) => ({ ...edit, id: checkId(edit.collection, edit.id) }));
    const hasAccount = this.parts.hasAccount();
    await this.transact(({ store, state }) =>
      store.update(checked, (entry, { collection, id, next, fills, restores }) => {
        const current = shownData(entry);
        const wanted = next(current);
        if (wanted === undefined) return entry;
        if (wanted === null) return withEdit(entry, null, this.parts.now(), hasAccount);
        const known = checkData(collection, wanted);
        checkIdFits(collection, id, known);
        const data = keepingUnknownFields(collection, known, restores ? wanted : current);
        // After a deletion that has not been sent, the gap is this device's own doing.
        if (fills && hasAccount && !entry.edit) {
          return withFill(entry, data, this.parts.now(), state.erasedAt?.[collection.part] ?? 0);
        }
        return withEdit(entry, data, this.parts.now(), hasAccount);
      })
    );
  }

  /** If `work` meets unreadable data, that is set aside and `work` runs again on what is left. */
  async transact<T>(work: (transaction: ReplicaTransaction) => Promise<T>): Promise<T> {
    const { result, change } = await this.parts.storage.transact(async (reader, writes) => {
      const documents = new Documents(reader, writes, this.parts.now());
      const store = new EntryStore(documents);
      const [stored = NEW_STATE] = await documents.read([STATE_NAME], STATE);
      const state = { ...stored };
      const setState = (update: Partial<ReplicaState>): void =>
        documents.write(STATE_NAME, Object.assign(state, update), STATE);
      let erased = false;
      async function removeStoresOf(part: string): Promise<void> {
        erased = true;
        const prefixes = prefixesOfPart(part);
        for (const key of await reader.keys()) {
          if (prefixes.some((prefix) => key.startsWith(prefix))) writes.set(key, null);
        }
      }
      const transaction = { store, state, setState, removeStoresOf };
      await refileLearnt(transaction);
      const result = await work(transaction);
      await store.flush();

      const unreadable = documents.unreadable.size > 0;
      if (unreadable) await repair(documents, stored);
      documents.flush();
      const [collections, queue] = [[...store.touched], store.queueChanged];
      return { result, change: { collections, queue, unreadable, erased } };
    });
    const { collections, queue, unreadable, erased } = change;
    if (collections.length > 0 || queue || unreadable || erased)
      await this.parts.onChange?.(change);
    return unreadable ? this.transact(work) : result;
  }
}

/** After an update of the app, takes up the records of collections that it has come to know. */
async function refileLearnt({ store, state, setState }: ReplicaTransaction): Promise<void> {
  const names = state.unknownCollections ?? [];
  const learnt = names.flatMap((name) => collectionNamed(name) ?? []);
  if (learnt.length === 0) return;
  for (const collection of learnt) await store.refile(collection);
  setState({ unknownCollections: names.filter((name) => !collectionNamed(name)) });
}

async function repair(documents: Documents, state: ReplicaState): Promise<void> {
  documents.rollBack();
  const store = new EntryStore(documents);
  await store.reindex();
  await store.flush();
  // Fetching everything again brings back whatever the server had of what was lost.
  documents.write(STATE_NAME, { ...state, refetch: true }, STATE);
}
