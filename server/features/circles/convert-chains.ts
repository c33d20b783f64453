// Release 0.1.0 had no circles. It linked the groups of the same people into a chain.
import type { Circle } from '@meal-decider/core/circles/circle';
import { addToCircle, startCircle } from '@meal-decider/core/circles/membership';
import { countResult, makeLatest } from '@meal-decider/core/circles/tally';
import { zoneOfOffset } from '@meal-decider/core/circles/zones';
import { randomHex128 } from '@meal-decider/core/common/random';
import { foldText } from '@meal-decider/core/common/text';
import { counterpartIn, membersWho, statusOf } from '@meal-decider/core/groups/group';
import type { Group } from '@meal-decider/core/groups/group';
import { MAX_MEMBERS } from '@meal-decider/core/groups/limits';
import { resultOf } from '@meal-decider/core/groups/view';
import { sql } from 'kysely';
import { randomFillSync as fill, randomUUID } from 'node:crypto';

import type { Db } from '../../platform/database/tables';
import { groupRowOf, GROUPS } from '../groups/store';
import { circleAccountRowsOf, circleRowOf, CIRCLES } from './store';

const CHAINS_AT_ONCE = 500;

const since = (accounts: string[], time: number): Record<string, number> =>
  Object.fromEntries(accounts.map((id) => [id, time]));

/** `seatKeys` gives one key to each name in a chain, so a person whom two hosts seated is one. */
function upgraded(document: string, seatKeys: Map<string, string>): Group {
  const { recognisedCircleId: _guess, ...old } = JSON.parse(document) as Group & {
    recognisedCircleId?: string;
  };
  const winnerId = resultOf(old)?.memberId;
  const group: Group = {
    ...old,
    barredIds: [],
    key: randomHex128(fill),
    circleId: null,
    earlierSpins: 0,
    recentResults: [],
    hostSeenAt: old.createdAt,
    takenOverFrom: null,
    unanswered: false,
    spinAt: null,
    scheduledBy: null,
    whenAllPicked: false,
    countdown: null,
    withoutWheel: false,
    winnerIds: winnerId ? [winnerId] : [],
    members: old.members.map((member) => ({
      ...member,
      guest: false,
      enteredBy: null,
      earlierWins: 0,
      standIns: [],
    })),
    picks: old.picks.map((pick) => ({ ...pick, standIn: false })),
  };
  for (const { seat } of group.members) {
    if (!seat) continue;
    seat.key = seatKeys.get(foldText(seat.name)) ?? randomUUID();
    seatKeys.set(foldText(seat.name), seat.key);
  }
  return { ...group, namedSince: since(GROUPS.accountsIn(group), group.createdAt) };
}

/** The circle of those in the chain's latest group. `chain` is oldest first, and is filled in. */
function circleOf(chain: Group[], now: number): Circle | undefined {
  const latest = chain.at(-1);
  if (!latest || chain.length < 2) return undefined;
  const people = [...membersWho(latest, 'joined'), ...membersWho(latest, 'invited')];
  const ownerId =
    latest.hostId ?? membersWho(latest, 'joined').find(({ userId }) => userId)?.userId;
  if (!ownerId) return undefined;

  const { title: name, oneVetoEach, lastWinnerSitsOut, createdAt } = latest;
  const settings = {
    name,
    timeZone: zoneOfOffset(latest.utcOffset),
    oneVetoEach,
    lastWinnerSitsOut,
  };
  const circle = startCircle(settings, { userId: ownerId, now: createdAt, fill });
  Object.assign(circle, { nameAuthorId: latest.titleAuthorId, timeZoneGuessed: true });
  for (const { userId, seat, standing } of people) {
    if (userId === ownerId || circle.members.length === MAX_MEMBERS) continue;
    addToCircle(
      circle,
      { userId, seat, standing: standing === 'joined' ? 'joined' : 'invited' },
      fill
    );
  }

  // A circle has one open spin, so an earlier one that is still open goes on as a one-off.
  const spins = chain.filter((group) => group === latest || statusOf(group, now) !== 'open');
  const endOf = (group: Group): number => group.revealAt ?? group.closesAt;
  for (const spin of spins.sort((a, b) => endOf(a) - endOf(b))) {
    Object.assign(spin, {
      circleId: circle.id,
      earlierSpins: circle.spins,
      recentResults: circle.recentResults,
    });
    for (const row of spin.members) row.earlierWins = counterpartIn(circle, row)?.wins ?? 0;
    countResult(circle, spin);
  }
  if (statusOf(latest, now) === 'open') makeLatest(circle, latest);
  return { ...circle, namedSince: since(CIRCLES.accountsIn(circle), createdAt) };
}

async function convertChain(db: Db, chainId: string): Promise<void> {
  const { rows } = await sql<{ document: string }>`
    select document from group_sessions where chain_id = ${chainId} order by created_at, code
  `.execute(db);
  const seatKeys = new Map<string, string>();
  const chain = rows.map(({ document }) => upgraded(document, seatKeys));
  const circle = circleOf(chain, Date.now());
  if (circle) {
    await db.insertInto('circles').values(circleRowOf(circle)).execute();
    await db.insertInto('circle_accounts').values(circleAccountRowsOf(circle)).execute();
  }
  for (const { code, circle_id, document } of chain.map(groupRowOf)) {
    await db
      .updateTable('group_sessions')
      .set({ circle_id, document })
      .where('code', '=', code)
      .execute();
  }
}

export async function convertChains(db: Db): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const { rows }: { rows: { chain_id: string }[] } = await sql<{ chain_id: string }>`
      select distinct chain_id from group_sessions where chain_id > ${after}
      order by chain_id limit ${CHAINS_AT_ONCE}
    `.execute(db);
    for (const { chain_id } of rows) await convertChain(db, chain_id);
    after = rows.at(-1)?.chain_id;
  }
  await db.schema.dropIndex('groups_by_circle').execute();
  await db.schema.alterTable('group_sessions').dropColumn('chain_id').execute();
}
