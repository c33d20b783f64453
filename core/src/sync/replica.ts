import * as z from '../z';
import { checkData, checkId, checkIdFits, type Collection } from './collection';
import { Documents } from './documents';
import { shownData, withEdit } from './entry';
import { Shelves, type Address } from './shelves';
import { removeKeys, type DeviceStorage, type StorageReader, type Writes } from './storage';

const stateSchema = z.object({
  /** The account that the records belong to; null until someone signs in. */
  owner: z.nullable(z.string()),
  /** Lets the device ask whether that account was deleted, once its token is gone. */
  sealedId: z.optional(z.string()),
  cursor: z.nullable(z.string()),
  /** When the device last agreed with the server, by its own clock and to within a minute. */
  syncedAt: z.nullable(z.number()),
});
const STATE = 'state';
/** The owner of records whose own could not be read. */
export const UNKNOWN_OWNER = 'unknown';
const NEW_STATE: ReplicaState = { owner: null, cursor: null, syncedAt: null };

export type ReplicaState = z.infer<typeof stateSchema>;

export interface StoredRecord<Data> {
  id: string;
  data: Data;
}

/** One step of `Replica.edit`, made by `saving`, `updating` or `deleting`. */
export interface RecordEdit extends Address {
  /** From the record as it is now, or null, to its new data. Null deletes; undefined leaves it. */
  next(current: unknown): unknown;
}

export interface ReplicaChange {
  /** The collections whose records changed. */
  collections: string[];
  /** Whether edits joined or left the queue. */
  queue: boolean;
  /** Whether stored data could not be read, and was set aside. */
  unreadable: boolean;
  cleared: boolean;
}

export interface ReplicaTransaction {
  shelves: Shelves;
  state: ReplicaState;
  setState(change: Partial<ReplicaState>): void;
  /** Removes everything that is kept until signing out. It ends the work on records. */
  clear(): Promise<void>;
  /** The storage beneath, for keys that are not records. */
  reader: StorageReader;
  writes: Writes;
}

export interface ReplicaParts {
  storage: DeviceStorage;
  now(): number;
  /** Awaited after each transaction that changed something. */
  onChange(change: ReplicaChange): void | Promise<void>;
}

export function updating<Data>(
  collection: Collection<Data>,
  id: string,
  next: (current: Data | null) => Data | null | undefined
): RecordEdit {
  return { collection, id, next };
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
    const held = await this.transact(({ shelves }) => shelves.entries(collection, partitions));
    return held
      .map(({ id, entry }) => ({ id, data: shownData(entry) as Data }))
      .filter(({ data }) => data !== null)
      .sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  async get<Data>(collection: Collection<Data>, id: string): Promise<Data | null> {
    const entry = await this.transact(({ shelves }) => shelves.entry({ collection, id }));
    return shownData(entry) as Data | null;
  }

  /** The partitions that hold records, in order. */
  partitions<Data>(collection: Collection<Data>): Promise<string[]> {
    return this.transact(({ shelves }) => shelves.partitions(collection.name));
  }

  /** Stores and queues all of the edits, or none: invalid data throws a `Refusal`. */
  async edit(edits: RecordEdit[]): Promise<void> {
    const checked = edits.map((edit) => ({ ...edit, id: checkId(edit.collection, edit.id) }));
    await this.transact(({ shelves, state }) =>
      shelves.update(checked, (entry, { collection, id, next }) => {
        const wanted = next(shownData(entry));
        if (wanted === undefined) return entry;
        const data = wanted === null ? null : checkData(collection, wanted);
        if (data !== null) checkIdFits(collection, id, data);
        return withEdit(entry, data, this.parts.now(), state.owner !== null);
      })
    );
  }

  /** If `work` meets unreadable data, that is set aside and `work` runs again on what is left. */
  async transact<T>(work: (transaction: ReplicaTransaction) => Promise<T>): Promise<T> {
    const { result, change } = await this.parts.storage.transact(async (reader, writes) => {
      const documents = new Documents(reader, writes, this.parts.now());
      const shelves = new Shelves(documents);
      const [stored = NEW_STATE] = await documents.read([STATE], stateSchema);
      const state = { ...stored };
      let cleared = false;
      const result = await work({
        ...{ shelves, state, reader, writes },
        setState: (update) => documents.write(STATE, Object.assign(state, update)),
        clear: () => {
          cleared = true;
          return removeKeys(reader, writes, (key) => key.startsWith('signOut/'));
        },
      });
      await shelves.flush();

      const unreadable = documents.unreadable.size > 0;
      if (unreadable) await repair(documents, stored);
      documents.flush();
      const [collections, queue] = [[...shelves.touched], shelves.queueChanged];
      return {
        result,
        change: { collections, queue, unreadable, cleared: cleared && !unreadable },
      };
    });
    const { collections, queue, unreadable, cleared } = change;
    if (collections.length > 0 || queue || unreadable || cleared) await this.parts.onChange(change);
    return unreadable ? this.transact(work) : result;
  }
}

/** Some account's records must not join whichever account comes next. */
async function ownerShownBy(shelves: Shelves): Promise<string | null> {
  const held = await shelves.everything();
  return held.every(({ entry }) => entry.edit?.signedOut) ? null : UNKNOWN_OWNER;
}

async function repair(documents: Documents, state: ReplicaState): Promise<void> {
  documents.rollBack();
  const shelves = new Shelves(documents);
  await shelves.reindex();
  await shelves.flush();
  const owner = documents.unreadable.has(STATE) ? await ownerShownBy(shelves) : state.owner;
  // Fetching everything again brings back whatever the server had of what was lost.
  documents.write(STATE, { ...state, owner, cursor: null });
}
