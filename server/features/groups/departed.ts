import type { Departure } from '@meal-decider/core/groups/forget';
import type { SharedDocument } from '@meal-decider/core/groups/group';
import type { People } from '@meal-decider/core/groups/view';

import type { Db } from '../../platform/database/tables';

export interface Stored {
  document: string;
}

/** What the server needs to know of groups, and of circles, to read them alike. */
export interface DocumentKind<Document extends SharedDocument> {
  accountsIn(document: Document): string[];
  forget(document: Document, departure: Departure): void;
}

export function everyoneIn<Document extends SharedDocument>(
  kind: DocumentKind<Document>,
  document: Document
): string[] {
  return [...new Set([...kind.accountsIn(document), ...document.barredIds])];
}

/**
 * Stored documents as anyone may see them. An account that is being deleted, or that has erased
 * its groups, is forgotten here on every read, so neither request has anything to rewrite.
 */
export async function withoutDeparted<Document extends SharedDocument>(
  db: Db,
  kind: DocumentKind<Document>,
  rows: Stored[]
): Promise<{ documents: Document[]; people: People }> {
  const documents = rows.map(({ document }) => JSON.parse(document) as Document);
  const ids = [...new Set(documents.flatMap((document) => everyoneIn(kind, document)))];
  const accounts = ids.length
    ? await db
        .selectFrom('users')
        .leftJoin('erased_parts as erased', (join) =>
          join.onRef('erased.user_id', '=', 'users.id').on('erased.part', '=', 'groups')
        )
        .select(['id', 'display_name as displayName', 'avatar_url as avatarUrl', 'erased_at'])
        .where('id', 'in', ids)
        .where('deleting_at', 'is', null)
        .execute()
    : [];
  const people = new Map(accounts.map((account) => [account.id, account]));
  const now = Date.now();
  for (const document of documents) {
    for (const userId of everyoneIn(kind, document)) {
      const account = people.get(userId);
      if (account && (account.erased_at ?? 0) < (document.namedSince[userId] ?? Infinity)) continue;
      kind.forget(document, { userId, now, accountStays: account !== undefined });
      document.version += 1;
    }
  }
  return { documents, people };
}
