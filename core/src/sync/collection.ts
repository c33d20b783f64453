import { Refusal } from '../common/refusal';
import type { PartOrAccount } from '../deletion/parts';
import type { Diet } from '../food/diets';
import * as z from '../z';
import { byteLength, SYNC_LIMITS } from './protocol';

/** How the reader writes the values that records store in machine form. */
export interface RecordWords {
  day(day: string): string;
  month(month: string): string;
  money(amount: number): string;
  diet(diet: Diet): string;
}

/** One kind of personal record. Declaring it is all that storing and syncing it takes. */
export interface Collection<Data> {
  /** Its name in the API, on the device and in exports. */
  name: string;
  /** What a person calls one of them, and several: "Wheel", "Wheels". */
  noun: [one: string, many: string];
  /** What it is counted under in Your data, and erased with. */
  part: PartOrAccount;
  /** Who can see one, if not only its owner. */
  seenBy?: string;
  schema: z.ZodMiniType<Data>;
  /**
   * For a record that exists once (a day's dinner), the id that follows from what it is, so that
   * two devices never make twins. Without it, ids are UUIDs.
   */
  idOf?(data: Data): string;
  /** The group that a screen loads at once, such as a month. Any collection that grows needs it. */
  partitionOf?(data: Data): string;
  /** A copy of the record with each photo address passed through `swap`, where null drops it. */
  mapPhotos?(data: Data, swap: (url: string) => string | null): Data;
  /** The tier rule that the server applies to one more record. */
  tierLimit?: 'addFavourite' | 'saveRecipe';
  /** A few words that tell this record from the others, for the list of refused edits. */
  describe(data: Data, words: RecordWords): string;
}

export type AnyCollection = Collection<unknown>;
export type DataOf<C> = C extends Collection<infer Data> ? Data : never;

export function defineCollection<Data>(collection: Collection<Data>): Collection<Data> {
  return collection;
}

const uuidSchema = z.uuid();
const NATURAL_ID = /^[\w.:-]{1,160}$/;

function invalid(message: string): Refusal {
  return new Refusal(400, 'invalid_record', message);
}

/** The id as it is stored. Throws a `Refusal` if the collection has no such ids. */
export function checkId(collection: AnyCollection, id: string): string {
  if (collection.idOf) {
    if (NATURAL_ID.test(id)) return id;
    throw invalid('An id takes up to 160 letters, digits, dots, colons and dashes.');
  }
  if (uuidSchema.safeParse(id).success) return id.toLowerCase();
  throw invalid('The id must be a UUID.');
}

const MAX_DEPTH = 20;

const isWithin = (value: unknown, depth: number): boolean =>
  typeof value !== 'object' ||
  value === null ||
  (depth > 0 && Object.values(value).every((inner) => isWithin(inner, depth - 1)));

/** Throws a `Refusal` if the data is too large to keep. */
export function checkSize<Data>(data: Data): Data {
  if (!isWithin(data, MAX_DEPTH)) throw invalid(`A record nests at most ${MAX_DEPTH} deep.`);
  if (byteLength(JSON.stringify(data)) <= SYNC_LIMITS.recordBytes) return data;
  throw invalid(`That is too long to keep: the limit is ${SYNC_LIMITS.recordBytes / 1000} kB.`);
}

/** The data, cleaned. Throws a `Refusal` with the first thing that is wrong with it. */
export function checkData<Data>(collection: Collection<Data>, data: unknown): Data {
  const parsed = collection.schema.safeParse(data);
  if (parsed.success) return checkSize(parsed.data);
  const issue = parsed.error.issues[0];
  // Our own messages are sentences. zod's are not, and name no field.
  const unworded = !issue || !issue.message.endsWith('.');
  throw invalid(unworded ? `Check “${issue?.path.join('.') || 'data'}”.` : issue.message);
}

export function checkIdFits<Data>(collection: Collection<Data>, id: string, data: Data): void {
  const expected = collection.idOf?.(data) ?? id;
  if (expected !== id) throw invalid(`This record’s id must be “${expected}”.`);
}

export function photosOf<Data>(collection: Collection<Data>, data: Data): string[] {
  const urls = new Set<string>();
  collection.mapPhotos?.(data, (url) => {
    urls.add(url);
    return url;
  });
  return [...urls];
}

export function withoutPhotos<Data>(
  collection: Collection<Data>,
  data: Data,
  urls: string[]
): Data {
  return collection.mapPhotos?.(data, (url) => (urls.includes(url) ? null : url)) ?? data;
}
