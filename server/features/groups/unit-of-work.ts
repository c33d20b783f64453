import { openSpinOf, type Circle } from '@meal-decider/core/circles/circle';
import { followLobby } from '@meal-decider/core/circles/spins';
import { recordSpin } from '@meal-decider/core/circles/tally';
import { distinctIds, statusOf } from '@meal-decider/core/groups/group';
import type { Group, SharedDocument, Someone } from '@meal-decider/core/groups/group';
import { updateCountdown } from '@meal-decider/core/groups/timer';
import { faceOf, type People } from '@meal-decider/core/groups/view';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';

import type { Db } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { circleAccountRowsOf, circleRowOf, CIRCLES } from '../circles/store';
import { drawDecentCode } from './codes';
import { withoutDeparted, type DocumentKind, type Stored } from './departed';
import { groupAccountRowsOf, groupRowOf, GROUPS, topicOf } from './store';

/** Each locked document, with its text as it was stored. A new one has none. */
type Held<Document> = Map<Document, string | undefined>;

const FIRST_SAVE = undefined;

/** For an upsert, which stores many rows in one statement. */
function allColumnsOf(row: object): Record<string, RawBuilder<never>> {
  return Object.fromEntries(Object.keys(row).map((name) => [name, sql.ref(`excluded.${name}`)]));
}

/** Gives each changed document its next version, and finds those whose accounts changed too. */
function prepare<Document extends SharedDocument>(
  held: Held<Document>,
  kind: DocumentKind<Document>,
  accountRowsOf: (document: Document) => unknown,
  now: number
): { changed: Document[]; regrouped: Document[] } {
  const changed: Document[] = [];
  const regrouped: Document[] = [];
  for (const [document, stored] of held) {
    if (JSON.stringify(document) === stored) continue;
    document.version += 1;
    document.namedSince = Object.fromEntries(
      kind.accountsIn(document).map((id) => [id, document.namedSince[id] ?? now])
    );
    changed.push(document);
    const before = stored && JSON.stringify(accountRowsOf(JSON.parse(stored) as Document));
    if (JSON.stringify(accountRowsOf(document)) !== before) regrouped.push(document);
  }
  return { changed, regrouped };
}

/**
 * The groups and circles that one transaction changes. It locks a circle before its spins, and
 * saves them together, so a tally never differs from the results, on any number of servers.
 */
export class UnitOfWork {
  private readonly groups: Held<Group> = new Map();
  private readonly circles: Held<Circle> = new Map();
  private readonly people: People[] = [];

  private constructor(
    private readonly platform: Platform,
    readonly trx: Db
  ) {}

  static async run<T>(
    platform: Platform,
    trx: Db,
    change: (work: UnitOfWork) => Promise<T>
  ): Promise<T> {
    const work = new UnitOfWork(platform, trx);
    const result = await change(work);
    await work.save(Date.now());
    return result;
  }

  /** Call it once for any group. */
  async lockGroups(codes: string[]): Promise<Group[]> {
    const wanted = this.trx.selectFrom('group_sessions').where('code', 'in', codes);
    await this.lockCircles(wanted.select('circle_id').$castTo<string>());
    const query = wanted.select('document').orderBy('code');
    const rows = await (this.locksRows ? query.forUpdate() : query).execute();
    const groups = await this.hold(this.groups, GROUPS, rows);
    // One may have been made into a circle while this waited for its lock.
    const late = groups.filter((group) => !this.circleOf(group)).map(({ circleId }) => circleId);
    if (late.some(Boolean)) await this.lockCircles(distinctIds(late));
    return groups;
  }

  /** Gives those that were not yet held, also one that no account is left in. */
  async lockCircles(ids: string[] | Expression<string>): Promise<Circle[]> {
    const query = this.trx
      .selectFrom('circles')
      .select(['id', 'document'])
      .where('id', 'in', ids)
      .orderBy('id');
    const rows = await (this.locksRows ? query.forUpdate() : query).execute();
    const held = new Set([...this.circles.keys()].map(({ id }) => id));
    return this.hold(
      this.circles,
      CIRCLES,
      rows.filter(({ id }) => !held.has(id))
    );
  }

  circleOf({ circleId }: Group): Circle | undefined {
    return [...this.circles.keys()].find(({ id, ownerId }) => id === circleId && ownerId);
  }

  /** The latest spin of a held circle, while it is kept. */
  async latestSpinOf({ id, latestSpin }: Circle): Promise<Group | undefined> {
    if (!latestSpin) return undefined;
    const held = [...this.groups.keys()].find(({ code }) => code === latestSpin.code);
    const spin = held ?? (await this.lockGroups([latestSpin.code]))[0];
    // An erased group's code may have been drawn again.
    return spin?.circleId === id ? spin : undefined;
  }

  async openSpinOf(circle: Circle): Promise<Group | undefined> {
    const spin = openSpinOf(circle, Date.now()) && (await this.latestSpinOf(circle));
    return spin && statusOf(spin, Date.now()) === 'open' ? spin : undefined;
  }

  accountNames(members: Someone[]): string[] {
    const people = new Map(this.people.flatMap((some) => [...some]));
    return members.filter(({ userId }) => userId).map((one) => faceOf(one, people).displayName);
  }

  /** Gives it a code that is free. */
  async addGroup(group: Group): Promise<void> {
    for (let inserted; !inserted;) {
      group.code = drawDecentCode();
      inserted = await this.trx
        .insertInto('group_sessions')
        .values(groupRowOf(group))
        .onConflict((conflict) => conflict.column('code').doNothing())
        .returning('code')
        .executeTakeFirst();
    }
    this.groups.set(group, FIRST_SAVE);
  }

  /** Its id may be the caller's choice, and is replaced if another circle has it. */
  async addCircle(circle: Circle): Promise<void> {
    const inserted = await this.trx
      .insertInto('circles')
      .values(circleRowOf(circle))
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted) this.circles.set(circle, FIRST_SAVE);
    else await this.addCircle(Object.assign(circle, { id: randomUUID() }));
  }

  /** A SQLite transaction already has the whole database to itself. */
  private get locksRows(): boolean {
    return this.platform.engine === 'postgres';
  }

  private async hold<Document extends SharedDocument>(
    held: Held<Document>,
    kind: DocumentKind<Document>,
    rows: Stored[]
  ): Promise<Document[]> {
    const { documents, people } = await withoutDeparted(this.trx, kind, rows);
    documents.forEach((document, index) => held.set(document, rows[index]?.document));
    this.people.push(people);
    return documents;
  }

  private async save(now: number): Promise<void> {
    for (const group of this.groups.keys()) {
      updateCountdown(group, now);
      const circle = this.circleOf(group);
      if (!circle) continue;
      followLobby(circle, group, now);
      recordSpin(circle, group, now);
    }
    await this.saveCircles(now);
    await this.saveGroups(now);
  }

  private async saveCircles(now: number): Promise<void> {
    const { trx, circles } = this;
    for (const circle of circles.keys()) {
      if (circle.ownerId) continue;
      await trx.deleteFrom('circles').where('id', '=', circle.id).execute();
      circles.delete(circle);
    }
    const { changed, regrouped } = prepare(circles, CIRCLES, circleAccountRowsOf, now);
    const rows = changed.map(circleRowOf);
    const [sample] = rows;
    if (!sample) return;
    await trx
      .insertInto('circles')
      .values(rows)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(allColumnsOf(sample)))
      .execute();
    for (const circle of regrouped) {
      await trx.deleteFrom('circle_accounts').where('circle_id', '=', circle.id).execute();
      await trx.insertInto('circle_accounts').values(circleAccountRowsOf(circle)).execute();
    }
  }

  private async saveGroups(now: number): Promise<void> {
    const { trx, groups, platform } = this;
    const { changed, regrouped } = prepare(groups, GROUPS, groupAccountRowsOf, now);
    const rows = changed.map(groupRowOf);
    const [sample] = rows;
    if (!sample) return;
    await trx
      .insertInto('group_sessions')
      .values(rows)
      .onConflict((conflict) => conflict.column('code').doUpdateSet(allColumnsOf(sample)))
      .execute();
    for (const group of regrouped) {
      const accounts = groupAccountRowsOf(group);
      await trx.deleteFrom('group_accounts').where('code', '=', group.code).execute();
      if (accounts.length > 0) await trx.insertInto('group_accounts').values(accounts).execute();
    }
    await platform.events.publish(trx, ...changed.map(({ code }) => topicOf(code)));
  }
}
