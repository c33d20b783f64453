import { Refusal } from '@meal-decider/core/common/refusal';
import { ownRecipes } from '@meal-decider/core/recipes/collections';

import { eraseOwned, type PersonalData, type Subject } from '../../platform/personal-data';
import { idsThatOutliveErasure } from '../sync/erasure';
import { onWrite } from '../sync/hooks';

export const shareOnWrite = onWrite(ownRecipes, {
  async check({ trx, userId, id, after }) {
    if (!after?.isPublic) return;
    const taken = await trx
      .selectFrom('shared_recipes')
      .select('id')
      .where('id', '=', id)
      .where('author_id', '!=', userId)
      .executeTakeFirst();
    if (taken) throw new Refusal(409, 'recipe_id_taken', 'That id is another person’s recipe.');
  },
  async react({ trx, userId, id, after }) {
    if (!after?.isPublic) return;
    await trx
      .insertInto('shared_recipes')
      .values({ id, author_id: userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  },
});

const SHARED = { name: 'shared_recipes', owner: 'author_id' };

async function eraseShares(subject: Subject, limit: number): Promise<number> {
  const { db, userId, only } = subject;
  if (!only) return eraseOwned(SHARED, subject, limit);
  const batch = db
    .selectFrom('shared_recipes')
    .select('id')
    .where('author_id', '=', userId)
    .where('id', 'not in', idsThatOutliveErasure(subject, ownRecipes))
    .limit(limit);
  const erased = await db.deleteFrom('shared_recipes').where('id', 'in', batch).executeTakeFirst();
  return Number(erased.numDeletedRows);
}

export const sharedRecipesData: PersonalData = {
  name: SHARED.name,
  personal: true,
  part: 'recipes',
  what: 'Which of your recipes you have shared.',
  why: 'So that other people can open them from a post, a group or a link.',
  keptFor: 'Until you erase your recipes or delete your account',
  stays:
    'Other people’s wheels, plans and recipe books keep the title of a recipe that you shared, as plain text.',
  // The recipes are counted and exported with the synced records, each saying if it is shared.
  holdings: [],
  erase: eraseShares,
};
