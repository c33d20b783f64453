import { checkData, checkSize, type AnyCollection } from './collection';
import { sameData } from './version';

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** `next`, with whatever `whole` has that `known`, its reading by this release, lacks. */
function carryOver(next: unknown, known: unknown, whole: unknown): unknown {
  if (Array.isArray(next) && Array.isArray(known) && Array.isArray(whole)) {
    if (known.length !== whole.length || sameData(known, whole)) return next;
    const positions = new Map(known.map((item, at) => [JSON.stringify(item), at]));
    return next.map((item, at) => {
      // A row is found by its content if it was moved, and by its place if it was edited.
      const isInPlace = sameData(item, known[at]);
      const moved = isInPlace ? at : positions.get(JSON.stringify(item));
      const from = moved ?? (next.length === known.length ? at : -1);
      return carryOver(item, known[from], whole[from]);
    });
  }
  if (!isFields(next) || !isFields(known) || !isFields(whole)) return next;
  return Object.fromEntries([
    ...Object.entries(whole).filter(([key]) => !Object.hasOwn(known, key)),
    ...Object.entries(next).map(([key, value]) => [key, carryOver(value, known[key], whole[key])]),
  ]);
}

/**
 * Checking a record strips the fields that a later release added. This puts those of `source` back
 * into the checked `data`, at any depth.
 */
export function keepingUnknownFields(
  collection: AnyCollection,
  data: unknown,
  source: unknown
): unknown {
  return source === null ? data : carryOver(data, collection.schema.safeParse(source).data, source);
}

/** Like `checkData`, for a record that an app of a later release may have sent. */
export function checkKeepingUnknown(collection: AnyCollection, sent: unknown): unknown {
  const known = checkData(collection, sent);
  return checkSize(carryOver(known, known, checkSize(sent)));
}
