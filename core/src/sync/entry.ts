import * as z from '../z';

/** All that a device knows about one record. */
export const entrySchema = z.object({
  /** The newest version that the server is known to hold. */
  saved: z.optional(z.object({ updatedAt: z.number(), data: z.unknown() })),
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
    })
  ),
  /** An edit that was turned down, kept until the person retries or discards it. */
  refused: z.optional(z.object({ data: z.unknown(), code: z.string(), message: z.string() })),
});

export type Entry = z.infer<typeof entrySchema>;
export type Edit = NonNullable<Entry['edit']>;

export const ACCOUNT_HAS_IT = {
  code: 'account_has_it',
  message: 'Your account already had its own version, which was kept. Retry to use this one.',
};

/** What the person sees: their own edit over the server's version. Null when there is no record. */
export function shownData({ edit, saved }: Entry): unknown {
  return (edit ?? saved)?.data ?? null;
}

/** The entry after a person saved `data`, or deleted the record with null. */
export function withEdit(entry: Entry, data: unknown, madeAt: number, hasOwner: boolean): Entry {
  const { saved, edit } = entry;
  const refused = entry.refused?.code === ACCOUNT_HAS_IT.code ? entry.refused : undefined;
  const signedOut = !hasOwner || edit?.signedOut;
  // The server never had this record, and the account's record of that id is not the one deleted.
  if (data === null && signedOut) return { saved, refused };
  const after = edit ? (edit.updatedAt ?? edit.after) : (saved?.updatedAt ?? 0);
  return { saved, refused, edit: { data, madeAt, after, signedOut } };
}
