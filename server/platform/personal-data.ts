import type { DataPart, PartOrAccount } from '@meal-decider/core/deletion/parts';
import { sql, type RawBuilder } from 'kysely';

import type { Engine } from './database/migrate';
import type { Db } from './database/tables';
import type { Platform } from './platform';

/** Whose data is meant, and where to find it. In `hide` and `erase`, `db` is a transaction. */
export interface Subject {
  db: Db;
  userId: string;
  platform: Platform;
  /** Set in `hide` and `erase` when only one part goes. The account lives on meanwhile. */
  only?: PartErasure;
}

export interface PartErasure {
  part: DataPart;
  /** When it was asked for. What is made after this stays. */
  at: number;
}

export interface ExportedFile {
  path: string;
  bytes: Buffer;
}

/** A kind of thing that a person would recognise: one line of the preview, one exported file. */
export interface Holding {
  /** Unique across features, such as `posts`; the export's file is `<key>.json`. */
  key: string;
  /** A plural heading, such as "Posts". */
  label: string;
  /** What follows a count: "post", "posts". */
  noun: [one: string, many: string];
  /** Who can see them, such as "Seen by your followers". Default: only their owner. */
  seenBy?: string;
  /** Where its table serves several parts, the one that this belongs to. */
  part?: PartOrAccount;
  count(subject: Subject): Promise<number>;
  /** Readable entries, a page at a time, with no secrets and nobody else's private data. */
  export(subject: Subject): AsyncIterable<unknown>;
  /** Files that go into the export beside the entries. */
  files?(subject: Subject): AsyncIterable<ExportedFile>;
}

interface Described {
  /** The table's name in the database, or the name of a store outside it. */
  name: string;
  /** Set for what is not a table. Its `erase` runs outside any transaction. */
  outsideDatabase?: true;
  /** What it holds, in words for the privacy notice. */
  what: string;
}

export interface ImpersonalData extends Described {
  personal: false;
}

export interface PersonalData extends Described {
  personal: true;
  /**
   * A part's erasure calls `hide` and `erase` of that part's declarations, and of those that serve
   * `several`, which read `subject.only`. Deleting the account calls them all.
   */
  part: PartOrAccount | 'several';
  why: string;
  /** How long it is kept, such as "Until you delete it or your account". */
  keptFor: string;
  /** What other people keep after the deletion, as a sentence addressed to the person. */
  stays?: string;
  /** Set for a store that exists with one engine only. */
  engine?: Engine;
  holdings: Holding[];
  /** Set for a table whose `erase` also removes files, and so runs outside any transaction. */
  usesFiles?: true;
  /**
   * Runs inside the deletion request, so its cost must not grow with the account. Most tables
   * need none, because their reads join the account and skip one that is being deleted.
   */
  hide?(subject: Subject): Promise<void>;
  /**
   * Erases or anonymises up to about `limit` rows and says how many. It is called until it says
   * 0, and again after a crash. Features are erased last to first, a feature's list top to bottom.
   */
  erase(subject: Subject, limit: number): Promise<number>;
}

/** The preview, the export, the erasure and the privacy notice are all made from these. */
export type DataDeclaration = PersonalData | ImpersonalData;

export const UNTIL_DELETED = 'Until you erase it or delete your account';

const EXPORT_PAGE_ROWS = 500;

export function impersonalTable(name: string, what: string): ImpersonalData {
  return { name, personal: false, what };
}

/** Rows that belong to the account named in one column. */
export interface OwnedRows {
  name: string;
  owner: string;
  /** The columns that tell one owner's rows apart; index them after `owner`. Default: `id`. */
  orderBy?: string[];
  /** The column by which a part's erasure spares newer rows. Default: `created_at`. */
  madeAt?: string;
}

type Row = Record<string, unknown>;

const keyOf = ({ orderBy = ['id'] }: OwnedRows): RawBuilder<unknown> =>
  sql.join(orderBy.map((column) => sql.ref(column)));

const ownedBy = ({ name, owner }: OwnedRows, userId: string): RawBuilder<unknown> =>
  sql`from ${sql.table(name)} where ${sql.ref(owner)} = ${userId}`;

export async function countOwned(table: OwnedRows, { db, userId }: Subject): Promise<number> {
  const query = sql<{ total: number }>`select count(*) as total ${ownedBy(table, userId)}`;
  return Number((await query.execute(db)).rows[0]?.total);
}

export async function* readOwned<Stored = Row>(
  table: OwnedRows,
  { db, userId }: Subject
): AsyncIterable<Stored> {
  const key = keyOf(table);
  let after = sql``;
  for (;;) {
    const { rows } = await sql<Row>`
      select * ${ownedBy(table, userId)} ${after} order by ${key} limit ${EXPORT_PAGE_ROWS}
    `.execute(db);
    yield* rows as Stored[];
    const last = rows[EXPORT_PAGE_ROWS - 1];
    if (!last) return;
    const position = (table.orderBy ?? ['id']).map((column) => last[column]);
    after = sql`and (${key}) > (${sql.join(position)})`;
  }
}

export async function eraseOwned(
  table: OwnedRows,
  { db, userId, only }: Subject,
  limit: number
): Promise<number> {
  const key = keyOf(table);
  const older = only ? sql`and ${sql.ref(table.madeAt ?? 'created_at')} <= ${only.at}` : sql``;
  const owned = sql`${ownedBy(table, userId)} ${older}`;
  const { numAffectedRows } = await sql`
    delete ${owned} and (${key}) in (select ${key} ${owned} limit ${limit})
  `.execute(db);
  return Number(numAffectedRows);
}

interface OwnedTable<Stored>
  extends
    OwnedRows,
    Pick<Holding, 'key' | 'label' | 'noun' | 'seenBy'>,
    Pick<PersonalData, 'what' | 'why' | 'stays'> {
  part: PartOrAccount;
  keptFor?: string;
  hide?: PersonalData['hide'];
  /** Shapes a row for the export. By default every column but `owner` goes in as it is. */
  exportAs?(row: Stored, subject: Subject): unknown;
}

/** The whole declaration of the common table, whose rows belong to the account in one column. */
export function ownedTable<Stored = Row>(table: OwnedTable<Stored>): PersonalData {
  const {
    name,
    part,
    what,
    why,
    stays,
    hide,
    key,
    label,
    noun,
    seenBy,
    keptFor = UNTIL_DELETED,
  } = table;
  async function* exportRows(subject: Subject): AsyncIterable<unknown> {
    for await (const row of readOwned(table, subject)) {
      const { [table.owner]: _owner, ...rest } = row;
      yield table.exportAs ? await table.exportAs(row as Stored, subject) : rest;
    }
  }
  return {
    ...{ name, personal: true, part, what, why, keptFor, stays, hide },
    holdings: [
      {
        key,
        label,
        noun,
        seenBy,
        count: (subject) => countOwned(table, subject),
        export: exportRows,
      },
    ],
    erase: (subject, limit) => eraseOwned(table, subject, limit),
  };
}
