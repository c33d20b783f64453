import { dataPartSchema } from '@meal-decider/core/deletion/parts';

import type { FileStore } from '../../platform/files/file-store';
import type { Subject } from '../../platform/personal-data';
import type { DeletionRow } from './tables';

/** A whole account, or with `only` one part of it. */
export type Erasure = Pick<Subject, 'userId' | 'only'>;

// One empty file for each erasure, named `<id>` or `<id>.<part>.<time>`. It lives beside the photos
// and outside the database, so that every server sees it and no restore can roll it back.
const LEDGER_FOLDER = 'ledger';

const keyOf = ({ userId, only }: Erasure): string =>
  `${LEDGER_FOLDER}/${only ? `${userId}.${only.part}.${only.at}` : userId}`;

/** Undefined once the request's erasure has ended, when the row no longer names the account. */
export function erasureOf({ user_id, part, hidden_at }: DeletionRow): Erasure | undefined {
  if (!user_id) return undefined;
  return { userId: user_id, only: part ? { part, at: hidden_at } : undefined };
}

export function addToLedger(files: FileStore, erasure: Erasure): Promise<void> {
  return files.put(keyOf(erasure), Buffer.alloc(0), 'text/plain');
}

export async function isInLedger(files: FileStore, userId: string): Promise<boolean> {
  return (await files.get(keyOf({ userId }))) !== undefined;
}

export async function readLedger(files: FileStore): Promise<Erasure[]> {
  const erasures: Erasure[] = [];
  for await (const key of files.keys(LEDGER_FOLDER)) {
    const [userId = '', name, at] = key.slice(LEDGER_FOLDER.length + 1).split('.');
    const part = dataPartSchema.safeParse(name).data;
    if (name === undefined) erasures.push({ userId });
    else if (part && Number(at) > 0) erasures.push({ userId, only: { part, at: Number(at) } });
  }
  return erasures;
}

/** Removes the entries that this one makes needless, so that a deleted account leaves only its id. */
export async function dropSuperseded(files: FileStore, { userId, only }: Erasure): Promise<void> {
  for (const entry of await readLedger(files)) {
    if (entry.userId !== userId || !entry.only) continue;
    if (!only || (entry.only.part === only.part && entry.only.at < only.at)) {
      await files.delete(keyOf(entry));
    }
  }
}

/** Those of the erasures that a ledger lists neither themselves nor as part of a larger one. */
export async function missingFrom(files: FileStore, erasures: Erasure[]): Promise<Erasure[]> {
  const latest = new Map<string, number>();
  for (const { userId, only } of await readLedger(files)) {
    const key = `${userId}${only?.part ?? ''}`;
    latest.set(key, Math.max(latest.get(key) ?? 0, only?.at ?? 0));
  }
  return erasures.filter(
    ({ userId, only }) =>
      !latest.has(userId) && (!only || (latest.get(userId + only.part) ?? 0) < only.at)
  );
}

export async function addAllToLedger(files: FileStore, erasures: Erasure[]): Promise<void> {
  if (erasures.length === 0) return;
  for (const erasure of erasures) await addToLedger(files, erasure);
  const parts = (await readLedger(files)).filter(({ only }) => only);
  const withParts = new Set(parts.map(({ userId }) => userId));
  for (const erasure of erasures) {
    if (withParts.has(erasure.userId)) await dropSuperseded(files, erasure);
  }
}
