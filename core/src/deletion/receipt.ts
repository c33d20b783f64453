import { instantSchema } from '../common/calendar';
import * as z from '../z';
import { dataPartSchema } from './parts';

export const ERASE_WITHIN_DAYS = 30;
export const RECEIPT_DAYS = 90;
export const BACKUP_DAYS = 28;

const NOT_A_RECEIPT = 'A receipt id is 22 to 64 random letters, digits, dashes or underscores.';
export const receiptIdSchema = z
  .string(NOT_A_RECEIPT)
  .check(z.regex(/^[\w-]{22,64}$/, NOT_A_RECEIPT));

/** The progress of one deletion. Anyone with its id may read it, so it names nobody. */
export const receiptSchema = z.object({
  status: z.enum(['hidden', 'erased', 'wiped']),
  /** Set when one part was erased, and the account stays. */
  part: z.optional(dataPartSchema),
  hiddenAt: instantSchema,
  /** Null for a part, whose photos go with the records that show them. */
  photos: z.nullable(z.int()),
  /** All else that the preview counted. */
  records: z.int(),
  photosErasedAt: z.nullable(instantSchema),
  erasedAt: z.nullable(instantSchema),
  eraseBy: instantSchema,
  /** False where the server cannot clear its database's files, so that "erased" is the end. */
  wipes: z.boolean(),
  wipeBy: z.nullable(instantSchema),
  wipedAt: z.nullable(instantSchema),
  /** Unset where the server makes no backups itself. */
  backups: z.optional(
    z.object({
      erased: z.int(),
      /** These still hold a copy, and are erased from when they can be reached again. */
      outOfReach: z.int(),
      /** When the last one within reach was done. They are due with the wipe. */
      doneAt: z.nullable(instantSchema),
    })
  ),
  expiresAt: z.nullable(instantSchema),
});

export type Receipt = z.infer<typeof receiptSchema>;

export interface ReceiptStep {
  name: 'asked' | 'hidden' | 'signedOut' | 'photos' | 'records' | 'wiped' | 'backups';
  doneAt: string | null;
  /** The latest time promised for a step that is not done. */
  dueBy: string | null;
}

export function stepsOf(receipt: Receipt): ReceiptStep[] {
  const steps: ReceiptStep[] = receipt.part
    ? [{ name: 'asked', doneAt: receipt.hiddenAt, dueBy: null }]
    : [
        { name: 'hidden', doneAt: receipt.hiddenAt, dueBy: null },
        { name: 'signedOut', doneAt: receipt.hiddenAt, dueBy: null },
        { name: 'photos', doneAt: receipt.photosErasedAt, dueBy: receipt.eraseBy },
      ];
  steps.push({ name: 'records', doneAt: receipt.erasedAt, dueBy: receipt.eraseBy });
  if (receipt.wipes) steps.push({ name: 'wiped', doneAt: receipt.wipedAt, dueBy: receipt.wipeBy });
  if (receipt.backups) {
    const { doneAt, outOfReach } = receipt.backups;
    steps.push({ name: 'backups', doneAt: outOfReach > 0 ? null : doneAt, dueBy: receipt.wipeBy });
  }
  return steps;
}

export const isFinished = (receipt: Receipt): boolean =>
  receipt.status === (receipt.wipes ? 'wiped' : 'erased');

export const receiptPath = (receiptId: string): string => `/deletions/${receiptId}`;
