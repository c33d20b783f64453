import type { ReportKind } from '@meal-decider/core/moderation/report';

import type { Db, Trx } from '../../platform/database/tables';

/** The columns that a reportable table has. Its reads skip rows whose `hidden_at` is set. */
export interface ReportableRow {
  id: string;
  author_id: string;
  photo_url: string | null;
  created_at: number;
  /** Kept on the row itself, so that it stays hidden when a reporter's account is erased. */
  hidden_at: number | null;
}

/** How a feature offers its content for reporting. */
export interface Reportable {
  kind: ReportKind;
  table: string;
  /** The column with its words, which a reviewer is shown. */
  textColumn: string;
  /** For what not everyone may see: only those who can see a thing may report it. */
  isVisibleTo?(db: Db, viewerId: string, row: ReportableRow): Promise<boolean>;
  /** Called in the same transaction, once it has been hidden or restored. */
  afterHiddenChange?(trx: Trx, row: ReportableRow): Promise<void>;
  /** Deletes it, and its photo, for good. */
  remove(trx: Trx, row: ReportableRow): Promise<void>;
}

declare module '../../platform/feature' {
  interface Feature {
    reportable?: Reportable;
  }
}
