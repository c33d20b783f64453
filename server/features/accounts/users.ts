import { handleKey, suggestHandle } from '@meal-decider/core/accounts/fields';
import type { Person, User } from '@meal-decider/core/accounts/user';
import { Refusal } from '@meal-decider/core/common/refusal';
import type { Selectable } from 'kysely';
import { randomInt, randomUUID } from 'node:crypto';

import type { Db, Trx, UsersTable } from '../../platform/database/tables';
import { accountDeleted } from '../../platform/database/transactions';
import { settingsOf } from '../sync/queries';

export type UserRow = Selectable<UsersTable>;

/** Select these from `users` to get a `Person`. Skip rows whose `deleting_at` is set. */
export const PERSON_COLUMNS = [
  'users.id',
  'users.handle',
  'users.display_name as displayName',
  'users.avatar_url as avatarUrl',
] as const;

export const handleTaken = (): Refusal =>
  new Refusal(409, 'handle_taken', 'Someone has that handle already. Choose another.');

export function findPerson(db: Db, handle: string): Promise<Person | undefined> {
  return db
    .selectFrom('users')
    .select(PERSON_COLUMNS)
    .where('handle_key', '=', handleKey(handle))
    .where('deleting_at', 'is', null)
    .executeTakeFirst();
}

export function findUser(db: Db, by: 'id' | 'email', value: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where(by, '=', value)
    .where('deleting_at', 'is', null)
    .executeTakeFirst();
}

export async function signedInUser(db: Db, userId: string): Promise<UserRow> {
  const row = await findUser(db, 'id', userId);
  if (!row) throw accountDeleted();
  return row;
}

export async function describeUser(db: Db, row: UserRow): Promise<User> {
  const { diets = [], currency = null } = await settingsOf(db, row.id);
  return {
    id: row.id,
    handle: row.handle,
    displayName: row.display_name,
    avatarUrl: row.avatar_url,
    email: row.email,
    hasPassword: row.password_hash !== null,
    dietPrefs: diets,
    currency,
    createdAt: new Date(row.created_at).toISOString(),
  };
}

/** A handle made from the name, which nobody has at this moment. */
export async function freeHandle(db: Db, displayName: string): Promise<string> {
  let handle = suggestHandle(displayName);
  for (let digits = 2; await findPerson(db, handle); digits += 1) {
    handle = suggestHandle(displayName, String(randomInt(10 ** digits)));
  }
  return handle;
}

export interface NewUser {
  email: string;
  displayName: string;
  /** Used if it is free. Otherwise one is made from the name. */
  handle?: string | null;
  passwordHash: string | null;
  emailProven: boolean;
}

/** Undefined if the address is taken. */
export async function createUser(trx: Trx, user: NewUser): Promise<UserRow | undefined> {
  const now = Date.now();
  let handle = user.handle ?? (await freeHandle(trx, user.displayName));
  for (;;) {
    const row = await trx
      .insertInto('users')
      .values({
        id: randomUUID(),
        email: user.email,
        email_proven_at: user.emailProven ? now : null,
        password_hash: user.passwordHash,
        handle,
        handle_key: handleKey(handle),
        display_name: user.displayName,
        created_at: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (row || (await findUser(trx, 'email', user.email))) return row;
    handle = await freeHandle(trx, user.displayName);
  }
}
