import type { MagicLinkRequest } from '@meal-decider/core/accounts/requests';

import type { Migration } from '../../platform/database/migrate';
import { primaryKey, required } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/tables';

export type Purpose = NonNullable<MagicLinkRequest['purpose']> | 'sign-up' | 'new-address';

/** A mailed link and its code. One from a sign-up also holds what the form said. */
export interface ProofsTable {
  token_hash: string;
  email: string;
  code_hash: string;
  purpose: Purpose;
  /** For `new-address`, the account that is moving to it. */
  user_id: string | null;
  /** A `Destination`, as JSON. */
  destination: string | null;
  tries: number;
  expires_at: number;
  display_name: string | null;
  handle: string | null;
  password_hash: string | null;
  /** From `callerHash`: who typed that password. */
  typed_by: string | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    sign_in_proofs: ProofsTable;
  }
}

export const migrations: Migration[] = [
  {
    name: 'sign-in-proofs',
    async up({ schema }: Db): Promise<void> {
      await schema
        .createTable('sign_in_proofs')
        .addColumn('token_hash', 'text', primaryKey)
        .addColumn('email', 'text', required)
        .addColumn('code_hash', 'text', required)
        .addColumn('mailed', 'integer', required)
        .addColumn('tries', 'integer', required)
        .addColumn('expires_at', 'bigint', required)
        .addColumn('display_name', 'text')
        .addColumn('handle', 'text')
        .addColumn('password_hash', 'text')
        .execute();
      await schema.createIndex('proofs_by_email').on('sign_in_proofs').column('email').execute();
    },
  },
  {
    name: 'proof-purposes',
    async up({ schema }: Db): Promise<void> {
      const table = schema.alterTable('sign_in_proofs');
      await table.dropColumn('mailed').execute();
      await table
        .addColumn('purpose', 'text', (column) => column.notNull().defaultTo('sign-in'))
        .execute();
      await table.addColumn('user_id', 'text').execute();
      await table.addColumn('destination', 'text').execute();
    },
  },
  {
    name: 'proof-typed-by',
    async up({ schema }: Db): Promise<void> {
      await schema.alterTable('sign_in_proofs').addColumn('typed_by', 'text').execute();
    },
  },
];
