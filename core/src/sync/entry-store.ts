import * as z from '../z';
import type { AnyCollection } from './collection';
import type { Documents } from './documents';
import { entrySchema, shownData, type Entry } from './entry';
import { collectionNamed, unknownCollection } from './registry';

// A bucket is one stored value that holds a few dozen entries. Every id has a home bucket, chosen by
// its hash. A live record of a partitioned collection sits on its partition's bucket instead, and
// its home holds only that partition's name. So a screen reads one bucket, and an edit two.
const HOMES = { plain: 16, partitioned: 128 };

const BUCKET = { schema: z.array(z.tuple([z.string(), z.union([z.string(), entrySchema])])) };
const PARTITIONS = { schema: z.array(z.string()) };
/** For each bucket that has any, how many of its entries wait to be sent and how many were refused. */
const COUNTS = { schema: z.record(z.string(), z.tuple([z.number(), z.number()])) };
const QUEUE = 'queue';

type Bucket = Map<string, Entry | string>;

export interface Address {
  collection: AnyCollection;
  id: string;
}

export interface Held extends Address {
  entry: Entry;
}

function homeOf({ collection, id }: Address): string {
  let hash = 0;
  for (let at = 0; at < id.length; at++) hash = (hash * 31 + id.charCodeAt(at)) % 1_000_003;
  return `${collection.name}/#${hash % (collection.partitionOf ? HOMES.partitioned : HOMES.plain)}`;
}

const partitionBucket = (collection: AnyCollection, partition: string): string =>
  `${collection.name}/@${partition}`;
const partitionList = (collectionName: string): string => `${collectionName}/partitions`;
const BUCKET_NAME = /^(\w+)\/([#@])(.*)$/s;

/** The records on a device, as one transaction reads and changes them. */
export class EntryStore {
  private readonly open = new Map<string, Bucket>();
  private readonly changed = new Set<string>();
  /** The collections in which something that a screen shows has changed. */
  readonly touched = new Set<string>();
  queueChanged = false;

  constructor(private readonly documents: Documents) {}

  /** Replaces each entry by what `change` makes of it, in order. */
  async update<A extends Address>(
    addresses: A[],
    change: (entry: Entry, address: A) => Entry
  ): Promise<void> {
    await this.load(addresses.map(homeOf));
    await this.load(addresses.map((address) => this.bucketHolding(address)));
    for (const address of addresses) {
      const { collection, id } = address;
      const from = this.bucketHolding(address);
      const held = this.open.get(from)?.get(id);
      const before = typeof held === 'object' ? held : {};
      const after = change(before, address);
      if (after === before) continue;

      const data = shownData(after);
      const partition = data === null ? undefined : collection.partitionOf?.(data);
      const to = partition === undefined ? homeOf(address) : partitionBucket(collection, partition);
      if (!this.open.has(to)) await this.load([to]);
      if (to !== from) {
        this.put(from, id, undefined);
        if (partition !== undefined) this.put(homeOf(address), id, partition);
      }
      this.put(to, id, after.saved || after.edit || after.refused ? after : undefined);
      if (data !== shownData(before)) this.touched.add(collection.name);
    }
  }

  async entry(address: Address): Promise<Entry> {
    let found: Entry = {};
    await this.update([address], (entry) => (found = entry));
    return found;
  }

  /** The entries of these partitions, or of the whole collection. */
  async entries(collection: AnyCollection, partitions?: readonly string[]): Promise<Held[]> {
    if (!collection.partitionOf) {
      const homes = Array.from({ length: HOMES.plain }, (_, n) => `${collection.name}/#${n}`);
      return this.heldOn(homes);
    }
    const wanted = new Set(partitions ?? (await this.partitions(collection.name)));
    return this.heldOn([...wanted].map((partition) => partitionBucket(collection, partition)));
  }

  async partitions(collectionName: string): Promise<string[]> {
    const [list = []] = await this.documents.read([partitionList(collectionName)], PARTITIONS);
    return list;
  }

  async everything(): Promise<Held[]> {
    return this.heldOn((await this.documents.names()).filter((name) => BUCKET_NAME.test(name)));
  }

  /** The entries that hold an unsent edit, or a refused one. */
  async queued(kind: 'edit' | 'refused'): Promise<Held[]> {
    const column = kind === 'edit' ? 0 : 1;
    const buckets = Object.entries(await this.queue()).filter(([, counts]) => counts[column] > 0);
    const held = await this.heldOn(buckets.map(([name]) => name));
    return held.filter(({ entry }) => entry[kind]);
  }

  /** The entries whose data the server does not have: waiting, or refused. */
  async unsent(): Promise<Held[]> {
    const held = await this.heldOn(Object.keys(await this.queue()));
    return held.filter(({ entry }) => entry.edit || entry.refused);
  }

  async counts(): Promise<{ waiting: number; refused: number }> {
    const counts = Object.values(await this.queue());
    return {
      waiting: counts.reduce((sum, [waiting]) => sum + waiting, 0),
      refused: counts.reduce((sum, [, refused]) => sum + refused, 0),
    };
  }

  /** Rebuilds the queue, the partition lists and the homes' pointers from the buckets themselves. */
  async reindex(): Promise<void> {
    const names = (await this.documents.names()).filter((name) => BUCKET_NAME.test(name));
    for (const { entry, ...address } of await this.heldOn(names)) {
      const data = shownData(entry);
      const partition = data === null ? undefined : address.collection.partitionOf?.(data);
      if (partition === undefined) continue;
      await this.load([homeOf(address)]);
      this.put(homeOf(address), address.id, partition);
    }
    const queued = Object.keys(await this.queue());
    await this.load(queued);
    for (const name of [...names, ...queued]) this.changed.add(name);
  }

  /** Moves records that arrived before this app knew their collection to where it looks for them. */
  async refile(collection: AnyCollection): Promise<void> {
    const unknown = unknownCollection(collection.name);
    const held = await this.entries(unknown);
    await this.update(
      held.map(({ id }) => ({ collection: unknown, id })),
      () => ({})
    );
    await this.update(held, (_, { entry }) => entry);
  }

  /** Hands the changed buckets to `documents`, and brings the lists that name them up to date. */
  async flush(): Promise<void> {
    if (this.changed.size === 0) return;
    const before = await this.queue();
    const queue = new Map(Object.entries(before));
    for (const name of this.changed) {
      const bucket = [...(this.open.get(name) ?? [])];
      this.documents.write(name, bucket.length > 0 ? bucket : undefined, BUCKET);
      await this.list(name, bucket.length > 0);
      const count = (kind: 'edit' | 'refused'): number =>
        bucket.filter(([, entry]) => typeof entry === 'object' && entry[kind]).length;
      const counts: [number, number] = [count('edit'), count('refused')];
      const queued = counts[0] + counts[1] > 0;
      this.queueChanged ||= queued || queue.has(name);
      if (queued) queue.set(name, counts);
      else queue.delete(name);
    }
    if (this.queueChanged) {
      this.documents.write(QUEUE, queue.size > 0 ? Object.fromEntries(queue) : undefined, COUNTS);
    }
    this.changed.clear();
  }

  private async list(bucketName: string, inUse: boolean): Promise<void> {
    const [, collectionName = '', kind, partition = ''] = BUCKET_NAME.exec(bucketName) ?? [];
    if (kind !== '@') return;
    const listed = await this.partitions(collectionName);
    if (listed.includes(partition) === inUse) return;
    const list = inUse ? [...listed, partition].sort() : listed.filter((p) => p !== partition);
    this.documents.write(partitionList(collectionName), list, PARTITIONS);
  }

  private async queue(): Promise<z.infer<typeof COUNTS.schema>> {
    const [queue = {}] = await this.documents.read([QUEUE], COUNTS);
    return queue;
  }

  private async heldOn(names: string[]): Promise<Held[]> {
    await this.load(names);
    return names.flatMap((name) => {
      const collectionName = name.slice(0, name.indexOf('/'));
      const collection = collectionNamed(collectionName) ?? unknownCollection(collectionName);
      return [...(this.open.get(name) ?? [])].flatMap(([id, entry]) =>
        typeof entry === 'object' ? [{ collection, id, entry }] : []
      );
    });
  }

  private async load(names: string[]): Promise<void> {
    const missing = [...new Set(names)].filter((name) => !this.open.has(name));
    const buckets = await this.documents.read(missing, BUCKET);
    missing.forEach((name, index) => this.open.set(name, new Map(buckets[index])));
  }

  private bucketHolding(address: Address): string {
    const home = homeOf(address);
    const held = this.open.get(home)?.get(address.id);
    return typeof held === 'string' ? partitionBucket(address.collection, held) : home;
  }

  private put(name: string, id: string, value: Entry | string | undefined): void {
    if (value === undefined) this.open.get(name)?.delete(id);
    else this.open.get(name)?.set(id, value);
    this.changed.add(name);
  }
}
