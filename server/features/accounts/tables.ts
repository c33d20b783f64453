import type { Migration } from '../../platform/database/migrate';
import { primaryKey, required } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/tables';

/** A mailed link and its code. One from a sign-up also holds what the form said. */
export interface ProofsTable {
  token_hash: string;
  email: string;
  code_hash: string;
  /** 1 if it went by SMTP. A letter from the outbox signs in, but proves nothing of the address. */
  mailed: number;
  tries: number;
  expires_at: number;
  display_name: string | null;
  handle: string | null;
  password_hash: string | null;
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
];
