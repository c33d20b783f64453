import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Db } from '../../../platform/database/tables';
import type { Client } from '../../../testing/client';
import type { TestServer } from '../../../testing/server';

/** Every row of every table in the live schema, as text. */
export async function dumpTables(db: Db) {
  const dump = new Map<string, string[]>();
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    dump.set(
      name,
      rows.map((row) => JSON.stringify(row))
    );
  }
  return dump;
}

/** Where each text is found, in any case: tables, the log, and names and bytes under DATA_DIR. */
export async function tracesOf({ db, dataDir, logs }: TestServer, texts: string[]) {
  const places = new Map([['the log', logs.join('\n')]]);
  for (const [table, rows] of await dumpTables(db)) places.set(`table ${table}`, rows.join('\n'));
  for (const entry of await readdir(dataDir, { recursive: true, withFileTypes: true })) {
    const file = path.join(entry.parentPath, entry.name);
    const name = path.relative(dataDir, file);
    places.set(name, name + (entry.isFile() ? await readFile(file, 'latin1') : ''));
  }
  return [...places]
    .filter(([, content]) =>
      texts.some((text) => content.toLowerCase().includes(text.toLowerCase()))
    )
    .map(([place]) => place);
}

export const ledgerEntryOf = (userId: string) => path.join('files', 'ledger', userId);

/** An account's export by file name: JSON parsed, photos as bytes and the rest as text. */
export async function exportOf(client: Client) {
  const { status, body } = await client.get('/account/export');
  if (status !== 200) throw new Error(`The export answered ${status}`);
  return Object.fromEntries(
    Object.entries(unzipSync(body)).map(([name, content]) => {
      const bytes = Buffer.from(content);
      if (name.endsWith('.jpg')) return [name, bytes];
      return [name, name.endsWith('.json') ? JSON.parse(bytes.toString()) : bytes.toString()];
    })
  );
}
