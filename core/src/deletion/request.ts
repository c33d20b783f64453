import { codeSchema, passwordSchema } from '../accounts/fields';
import * as z from '../z';
import { PARTS_AND_ACCOUNT } from './parts';
import { receiptIdSchema } from './receipt';

export const EXPORT_FILE_NAME = 'meal-decider-data.zip';

const NO_PROOF = 'Enter your password or a sign-in code.';

export const deletionRequestSchema = z
  .object(
    {
      password: z.optional(passwordSchema),
      code: z.optional(codeSchema),
      /** Made by the app beforehand, so that it can find the receipt if the answer is lost. */
      receiptId: z.optional(receiptIdSchema),
    },
    NO_PROOF
  )
  .check(z.refine(({ password, code }) => Boolean(password) || Boolean(code), NO_PROOF));

export const deletionAcceptedSchema = z.object({ receiptId: receiptIdSchema });

export const holdingCountSchema = z.object({
  key: z.string(),
  label: z.string(),
  count: z.int(),
  /** The count with its noun, such as "3 posts". */
  inWords: z.string(),
  part: z.enum(PARTS_AND_ACCOUNT),
  seenBy: z.string(),
  keptFor: z.string(),
});

export const deletionPreviewSchema = z.object({
  erased: z.array(holdingCountSchema),
  /** What is left afterwards, a sentence each. */
  stays: z.array(z.string()),
  /** The same after erasing one part. */
  staysOfPart: z.record(z.string(), z.array(z.string())),
});

export const privacyNoticeSchema = z.object({
  stored: z.array(
    z.object({ name: z.string(), what: z.string(), why: z.string(), keptFor: z.string() })
  ),
  stays: z.array(z.string()),
});

export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
export type HoldingCount = z.infer<typeof holdingCountSchema>;
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
export type PrivacyNotice = z.infer<typeof privacyNoticeSchema>;

export const deletionLookupSchema = z.object({
  sealedId: z.string('Send the account’s signed id.'),
});
export const deletionVerdictSchema = z.object({
  deleted: z.boolean(),
  /** Set when the account was made after the backup that the server was restored from. */
  lost: z.optional(z.boolean()),
});

export type DeletionVerdict = z.infer<typeof deletionVerdictSchema>;
