import type { Circle } from '@meal-decider/core/circles/circle';
import { dropFromCircle } from '@meal-decider/core/circles/membership';
import { memberFor } from '@meal-decider/core/groups/group';
import { photoIdOf, photoUrlOf } from '@meal-decider/core/media/photo';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { sql } from 'kysely';

import type { Db, Trx } from '../../../platform/database/tables';
import type { Platform } from '../../../platform/platform';
import { UnitOfWork } from '../../groups/unit-of-work';
import { releaseUnusedPhotos } from '../../media/unused';
import { deleteTip, refreshSummary } from '../../places/tips';
import { deletePost } from '../../social/posts';
import { Batch } from '../../sync/batch';
import { rowsIfAny, type Replaced } from './replaced';

/** One kind of choice that a restore must not undo. */
export interface CarriedOver {
  /** Completes "Carried over: …" and "Could not carry over: …". */
  what: string;
  apply(trx: Trx, replaced: Replaced, platform: Platform): Promise<void>;
}

async function accountsIn(db: Db): Promise<Set<string>> {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('deleting_at', 'is', null)
    .execute();
  return new Set(users.map(({ id }) => id));
}

/** A photo that is newer than the backup has no row yet, so `photo_url` is set as it stands. */
async function carryPublished(
  table: 'posts' | 'tips',
  trx: Trx,
  { old, saw }: Replaced
): Promise<void> {
  const columns = ['id', 'author_id', 'photo_url', 'hidden_at', 'created_at', 'place_id'] as const;
  const text = sql.ref<string>(table === 'posts' ? 'caption' : 'text').as('words');
  const read = (db: Db) => db.selectFrom(table).select(columns).select(text).execute();
  const latest = new Map((await read(old)).map((row) => [row.id, row]));

  for (const row of await read(trx)) {
    const last = latest.get(row.id);
    if (!last && saw(row.created_at)) {
      if (table === 'posts') await deletePost(trx, row.author_id, row.id);
      else await deleteTip(trx, { id: row.id });
    } else if (last && JSON.stringify(last) !== JSON.stringify(row)) {
      await sql`
        update ${sql.table(table)}
        set photo_url = ${last.photo_url}, hidden_at = ${last.hidden_at}, ${text.expression} = ${last.words}
        where id = ${row.id}`.execute(trx);
      if (row.photo_url) await releaseUnusedPhotos(trx, row.author_id, [row.photo_url]);
      if (table === 'tips' && row.place_id) await refreshSummary(trx, row.place_id);
    }
  }
}

async function carryRecipes(trx: Trx, { old }: Replaced): Promise<void> {
  const recipesIn = (db: Db) =>
    db.selectFrom('sync_records').where('collection', '=', ownRecipes.name);
  const saved = recipesIn(trx).where('data', 'is not', null);
  for (const row of await saved.select(['user_id', 'id', 'updated_at']).execute()) {
    const later = await recipesIn(old)
      .select(['updated_at', 'data'])
      .where((eb) => eb.and({ user_id: row.user_id, id: row.id }))
      .where('updated_at', '>', row.updated_at)
      .executeTakeFirst();
    if (!later) continue;
    const data: unknown = JSON.parse(later.data ?? 'null');
    const change = { collection: ownRecipes, id: row.id, updatedAt: later.updated_at, data };
    const batch = await Batch.open(trx, row.user_id, [change]);
    batch.put(change);
    await batch.write();
  }
}

async function carryPhotos(trx: Trx, { old, saw }: Replaced): Promise<void> {
  const read = (db: Db) =>
    db.selectFrom('photos').selectAll().where('owner_id', 'is not', null).execute();
  const latest = new Map((await read(old)).map((photo) => [photo.id, photo]));
  const gone = (await read(trx)).filter(({ id, created_at }) => !latest.has(id) && saw(created_at));
  // The files of these are still in the store, and without a row would be adopted.
  const released = [...latest.values()].filter(({ state }) => state === 'released');
  const accounts = await accountsIn(trx);

  for (const photo of [...gone, ...released]) {
    if (!photo.owner_id || !accounts.has(photo.owner_id)) continue;
    await trx
      .insertInto('photos')
      .values({ ...photo, state: 'released' })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ state: 'released' }))
      .execute();
    const owner = old.selectFrom('users').select('avatar_url').where('id', '=', photo.owner_id);
    const avatar = (await owner.executeTakeFirst())?.avatar_url ?? null;
    await trx
      .updateTable('users')
      .set({ avatar_url: avatar && latest.has(photoIdOf(avatar) ?? '') ? avatar : null })
      .where((eb) => eb.and({ id: photo.owner_id ?? '', avatar_url: photoUrlOf(photo.id) }))
      .execute();
  }
}

async function carryBlocksAndFollows(trx: Trx, { old, saw }: Replaced): Promise<void> {
  const accounts = await accountsIn(trx);
  const blocksIn = (db: Db) =>
    db.selectFrom('blocks').select(['blocker_id', 'blocked_id', 'created_at']).execute();
  const followsIn = (db: Db) =>
    db.selectFrom('follows').select(['follower_id', 'followee_id', 'created_at']).execute();
  const blocks = await blocksIn(old);
  const standing = new Set(
    [...blocks, ...(await followsIn(old))].map((row) => JSON.stringify(row))
  );
  const hasEnded = (row: { created_at: number }): boolean =>
    !standing.has(JSON.stringify(row)) && saw(row.created_at);

  for (const block of (await blocksIn(trx)).filter(hasEnded)) {
    await trx
      .deleteFrom('blocks')
      .where((eb) => eb.and(block))
      .execute();
  }
  for (const follow of (await followsIn(trx)).filter(hasEnded)) {
    await trx
      .deleteFrom('follows')
      .where((eb) => eb.and(follow))
      .execute();
  }
  for (const block of blocks) {
    const pair = [block.blocker_id, block.blocked_id];
    if (!pair.every((id) => accounts.has(id))) continue;
    await trx
      .insertInto('blocks')
      .values(block)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx
      .deleteFrom('follows')
      .where('follower_id', 'in', pair)
      .where('followee_id', 'in', pair)
      .execute();
  }
}

/** Only what takes access away: the rest of a circle may name accounts and spins that are lost. */
async function carryCircles(trx: Trx, from: Replaced, platform: Platform): Promise<void> {
  if (!from.saw(from.backupMadeAt)) throw new Error('The backup has the later circles');
  const accounts = await accountsIn(trx);
  for (const { id, document } of await rowsIfAny(from.old, 'circles')) {
    const last = JSON.parse(document) as Circle;
    await UnitOfWork.run(platform, trx, async (work) => {
      const [circle] = await work.lockCircles([id]);
      if (!circle) return;
      circle.key = last.key;
      circle.barredIds = last.barredIds.filter((userId) => accounts.has(userId));
      for (const member of circle.members) {
        if (!member.userId) continue;
        const kept = memberFor(last, member.userId);
        if (kept?.standing === 'joined' || kept?.standing === member.standing)
          member.diets = kept.diets;
        else dropFromCircle(circle, [member]);
      }
    });
  }
}

/** A password or address that was changed may have been changed to lock somebody out. */
async function carryCredentials(trx: Trx, { old, saw, backupMadeAt }: Replaced): Promise<void> {
  if (!saw(backupMadeAt)) throw new Error('The backup has the later credentials');
  const users = await old
    .selectFrom('users')
    .select(['id', 'email', 'email_proven_at', 'password_hash'])
    .where('deleting_at', 'is', null)
    .execute();
  // Addresses are set aside first, since one may have passed from one account to another.
  for (const { id } of users) {
    await trx.updateTable('users').set({ email: id }).where('id', '=', id).execute();
  }
  for (const { id, ...credentials } of users) {
    await trx.updateTable('users').set(credentials).where('id', '=', id).execute();
  }
}

/** Such a device clears its data when it next connects, and a plain end would let it keep them. */
async function carrySignedOutDevices(trx: Trx, { old }: Replaced): Promise<void> {
  const accounts = await accountsIn(trx);
  for (const row of await rowsIfAny(old, 'revoked_sessions')) {
    if (!accounts.has(row.user_id)) continue;
    await trx
      .insertInto('revoked_sessions')
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** In order: photos are settled once all that shows them is. */
export const CARRIED_OVER: CarriedOver[] = [
  { what: 'deleted and hidden posts', apply: (trx, from) => carryPublished('posts', trx, from) },
  { what: 'deleted and hidden tips', apply: (trx, from) => carryPublished('tips', trx, from) },
  { what: 'unshared and deleted recipes', apply: carryRecipes },
  { what: 'deleted photos', apply: carryPhotos },
  { what: 'blocks and ended follows', apply: carryBlocksAndFollows },
  {
    what: 'who left or was removed from a circle, its link and the diets shared in it',
    apply: carryCircles,
  },
  { what: 'changed passwords and addresses', apply: carryCredentials },
  { what: 'devices signed out from another', apply: carrySignedOutDevices },
];
