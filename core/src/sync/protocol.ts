import { instantSchema } from '../common/calendar';
import * as z from '../z';

export const SYNC_LIMITS = {
  recordBytes: 256_000,
  batchChanges: 500,
  /** Under the 1 MB that nginx allows a request by default. */
  batchBytes: 1_000_000,
  pageChanges: 1000,
  pageBytes: 1_000_000,
  /** Deletion markers count. Ten years of heavy daily use come to about 100,000. */
  accountRecords: 500_000,
  accountBytes: 250_000_000,
  /** How far ahead of the server's clock a change may be. */
  futureMs: 2000,
  /** How long a deletion marker is kept. */
  markerDays: 90,
};

export const FUTURE_TIME = 'future_time';
/** The change is older than the erasure of its part. */
export const PART_ERASED = 'part_erased';

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

const versionSchema = z.object({ updatedAt: instantSchema, data: z.unknown() });
const changeSchema = z.extend(versionSchema, { collection: z.string(), id: z.string() });

/** Only the envelope: each change is then judged alone, so that a bad one holds up no other. */
export const pushSchema = z.object({
  changes: z
    .array(
      z.object({
        collection: z.string('Each change names its collection.'),
        id: z.string('Each change has an id.'),
        updatedAt: z.string('Each change has an updatedAt.'),
        data: z.optional(z.unknown()),
      }),
      'Send the changes as a list.'
    )
    .check(
      z.maxLength(
        SYNC_LIMITS.batchChanges,
        `Send at most ${SYNC_LIMITS.batchChanges} changes at a time.`
      )
    ),
});

const resultSchema = z.object({
  status: z.enum(['applied', 'stale', 'refused']),
  code: z.optional(z.string()),
  message: z.optional(z.string()),
  /** With `stale`, the version that won. */
  current: z.optional(versionSchema),
  /** With `refused`, the record's photos that the account does not have. */
  missingPhotos: z.optional(z.array(z.string())),
  /** With `PART_ERASED`, the earliest `updatedAt` that the part now takes. */
  erasedAt: z.optional(instantSchema),
});

export const pushAnswerSchema = z.object({
  results: z.array(resultSchema),
  serverTime: instantSchema,
});

export const pullQuerySchema = z.object({
  since: z.optional(
    z.string().check(z.regex(/^([0-9a-f]{16}(\.\d{1,15}){1,2})?$/, 'That is not a sync cursor.'))
  ),
});

export const pageSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** The page starts from the beginning: there was no cursor, or the server has been restored. */
  fromStart: z.boolean(),
  /** The cursor is older than deletion markers that have expired, so the page starts over too. */
  cursorExpired: z.optional(z.boolean()),
  /** Deletions up to this time may have lost their markers. */
  markersSince: z.optional(instantSchema),
  /** When each part was last erased. Its records from before then are gone, without markers. */
  erased: z.optional(z.record(z.string(), instantSchema)),
  /** Changes with your circles and recent group spins, so that no second poll is needed. */
  tonight: z.optional(z.string()),
  serverTime: instantSchema,
});

export type Change = z.infer<typeof changeSchema>;
export type SentChange = z.infer<typeof pushSchema>['changes'][number];
export type ChangeResult = z.infer<typeof resultSchema>;
export type PushAnswer = z.infer<typeof pushAnswerSchema>;
export type Page = z.infer<typeof pageSchema>;
