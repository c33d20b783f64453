import * as z from '../z';
import { compareVersions, sameData, type Version } from './version';

/** All that a device knows about one record. */
export const entrySchema = z.object({
  /** The newest version that the server is known to hold. */
  saved: z.optional(
    z.object({
      updatedAt: z.number(),
      data: z.unknown(),
      /** Everything is being fetched afresh, and this record has not come by yet. */
      unconfirmed: z.optional(z.boolean()),
    })
  ),
  /** An edit that the server has not answered for. */
  edit: z.optional(
    z.object({
      data: z.unknown(),
      /** By the device's own clock, which is corrected only when the edit is about to be sent. */
      madeAt: z.number(),
      /** The time of the version that the person was looking at, which the edit must beat. */
      after: z.number(),
      /** Fixed before the first sending, so that a resend after a lost answer is the same write. */
      updatedAt: z.optional(z.number()),
      /** Made while signed out, so it gives way to the account's own record. */
      signedOut: z.optional(z.boolean()),
      /** It only fills a gap, so it gives way to whatever another device has put there. */
      fills: z.optional(z.boolean()),
    })
  ),
  /** An edit that was turned down, kept until the person retries or discards it. */
  refused: z.optional(z.object({ data: z.unknown(), code: z.string(), message: z.string() })),
});

export type Entry = z.infer<typeof entrySchema>;

export const ACCOUNT_HAS_IT = {
  code: 'account_has_it',
  message: 'Your account already had its own version, which was kept. Retry to use this one.',
};

export const DELETED_MEANWHILE = {
  code: 'deleted_meanwhile',
  message: 'It was deleted on another device. Retry to bring it back.',
};

/** Old enough to lose to any real edit, yet later than the markers that any backup has lost. */
const FILL_AGE_MS = 60 * 24 * 3_600_000;

/** What the person sees: their own edit over the server's version. Null when there is no record. */
export function shownData({ edit, saved }: Entry): unknown {
  return (edit ?? saved)?.data ?? null;
}

/** The entry after a person saved `data`, or deleted the record with null. */
export function withEdit(entry: Entry, data: unknown, madeAt: number, hasAccount: boolean): Entry {
  const { saved, edit } = entry;
  const refused = entry.refused?.code === ACCOUNT_HAS_IT.code ? entry.refused : undefined;
  const signedOut = !hasAccount || edit?.signedOut;
  // The server never had this record, and the account's record of that id is not the one deleted.
  if (data === null && signedOut) return { saved, refused };
  if (data === null && edit?.fills) return { saved, refused };
  const after = edit ? (edit.updatedAt ?? edit.after) : (saved?.updatedAt ?? 0);
  return { saved, refused, edit: { data, madeAt, after, signedOut } };
}

/** The entry after `data` filled its gap. Nothing older than `erasedAt` is accepted. */
export function withFill(entry: Entry, data: unknown, madeAt: number, erasedAt: number): Entry {
  const after = Math.max(entry.saved?.updatedAt ?? 0, erasedAt);
  return { ...entry, edit: { data, madeAt, after, fills: true } };
}

/** The entry after the server showed that it holds `version`. */
export function withSaved(entry: Entry, version: Version): Entry {
  const { edit, refused } = entry;
  const known = entry.saved?.unconfirmed ? undefined : entry.saved;
  const saved = known && compareVersions(known, version) >= 0 ? known : version;
  if (edit?.signedOut) {
    if (saved.data === null) return { saved, refused, edit: { ...edit, after: saved.updatedAt } };
    if (sameData(saved.data, edit.data)) return { saved, refused };
    return { saved, refused: { data: edit.data, ...ACCOUNT_HAS_IT } };
  }
  if (edit?.fills && saved.updatedAt > edit.after) return { saved, refused };
  const sent = sentVersion(entry);
  if (sent && compareVersions(saved, sent) >= 0) return { saved, refused };
  return saved === entry.saved ? entry : { saved, edit, refused };
}

/** The waiting edit as it goes to the server, once it has its time. */
export function sentVersion({ edit }: Entry): Version | undefined {
  return edit?.updatedAt === undefined ? undefined : { updatedAt: edit.updatedAt, data: edit.data };
}

/** Gives the waiting edit its time on the server's clock, which is `offset` ahead of the device's. */
export function withTime(entry: Entry, now: number, offset: number): Entry {
  if (!entry.edit || entry.edit.updatedAt !== undefined) return entry;
  const { data, madeAt, after, signedOut, fills } = entry.edit;
  // A signed-out record is new to the account, however long ago it was made.
  const made = signedOut ? now : fills ? now - FILL_AGE_MS : Math.min(madeAt, now);
  const updatedAt = Math.max(made + offset, after + 1);
  return { ...entry, edit: { data, madeAt, after, updatedAt } };
}

/** The entry after the server turned the edit's time back, ready to be given another. */
export function withoutTime(entry: Entry): Entry {
  if (!entry.edit) return entry;
  const { data, madeAt, after } = entry.edit;
  return { ...entry, edit: { data, madeAt, after: Math.min(after, entry.saved?.updatedAt ?? 0) } };
}

export function withRefusal({ saved, edit }: Entry, code: string, message: string): Entry {
  return { saved, refused: { data: edit?.data ?? null, code, message } };
}

/** Queues what the server once had, at its old time, since a restored server may lack it. */
export function requeued(entry: Entry): Entry {
  const { saved, edit, refused } = entry;
  if (!saved) return entry;
  const { updatedAt, data } = saved;
  return { refused, edit: edit ?? { updatedAt, data, madeAt: updatedAt, after: 0 } };
}

export function unconfirmed(entry: Entry): Entry {
  return entry.saved ? { ...entry, saved: { ...entry.saved, unconfirmed: true } } : entry;
}

/** The entry once everything has been fetched afresh. What did not come by was deleted. */
export function withoutUnconfirmed(entry: Entry): Entry {
  const { saved, edit, refused } = entry;
  if (!saved?.unconfirmed) return entry;
  if (saved.data === null) return { edit, refused };
  return { refused: edit?.data ? { data: edit.data, ...DELETED_MEANWHILE } : refused };
}

/** The entry after its part of the account was erased. What was made later stays. */
export function withErasure(entry: Entry, erasedAt: number, offset: number): Entry {
  const { saved, edit } = entry;
  const isLater = edit && (edit.signedOut || (edit.updatedAt ?? edit.madeAt + offset) >= erasedAt);
  return {
    saved: saved && saved.updatedAt >= erasedAt ? saved : undefined,
    edit: isLater ? { ...edit, after: Math.max(edit.after, erasedAt - 1) } : undefined,
  };
}

/** The account's entry after a record that was made while signed out has joined it. */
export function withJoined(entry: Entry, joining: Entry): Entry {
  const { edit, refused = entry.refused } = joining;
  if (!edit) return { ...entry, refused };
  if (entry.edit) {
    const isTwin = sameData(entry.edit.data, edit.data);
    return isTwin ? entry : { ...entry, refused: { data: edit.data, ...ACCOUNT_HAS_IT } };
  }
  return entry.saved ? withSaved({ edit, refused }, entry.saved) : { edit, refused };
}

/** Nothing of the server's version stays but that there was one, so that its deletion is noticed. */
export function onlyUnsent({ saved, edit, refused }: Entry): Entry {
  const trace = saved?.data && edit ? { ...saved, data: edit.data, unconfirmed: true } : undefined;
  return { saved: trace, edit, refused };
}
