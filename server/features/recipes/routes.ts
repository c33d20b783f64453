import { Refusal } from '@meal-decider/core/common/refusal';
import { refIdSchema } from '@meal-decider/core/food/choice';
import {
  foundRecipesSchema,
  recipeLookupSchema,
  recipePageSchema,
  recipeQuerySchema,
} from '@meal-decider/core/recipes/api';
import { recipeSchema } from '@meal-decider/core/recipes/recipe';
import { filterWish } from '@meal-decider/core/recipes/filter';
import * as z from '@meal-decider/core/z';
import type { FastifyReply } from 'fastify';

import type { Api } from '../../platform/feature';
import type { Platform } from '../../platform/platform';
import { assertTierAllows } from '../billing/queries';
import { Catalogue } from './catalogue';
import { findPublicRecipes, findRecipeFor } from './queries';

/** Recipes were checked when stored; cleaning all of their text again would cost more than the search. */
function sendAsStored(reply: FastifyReply, body: object): FastifyReply {
  return reply.type('application/json').send(JSON.stringify(body));
}

export function routes(api: Api, { db }: Platform): void {
  const catalogue = new Catalogue(db);

  api.get(
    '/recipes',
    {
      config: { access: 'optional' },
      schema: {
        summary:
          'Search the catalogue. Several cuisines, several diets and maxMinutes need Premium',
        querystring: recipeQuerySchema,
        response: { 200: recipePageSchema },
      },
    },
    async ({ query, session }, reply) => {
      const { q = '', cuisine = [], diet = [], maxMinutes = null, cursor = '' } = query;
      const search = { q, cuisines: cuisine, diets: diet, maxMinutes };
      await assertTierAllows(db, session?.userId, filterWish(search));
      return sendAsStored(reply, await catalogue.search(search, Number(cursor)));
    }
  );

  api.post(
    '/recipes/lookup',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Several catalogue or shared recipes by id; those that are gone are left out',
        body: recipeLookupSchema,
        response: { 200: foundRecipesSchema },
      },
    },
    async ({ body }, reply) =>
      sendAsStored(reply, { recipes: await findPublicRecipes(db, [...new Set(body.ids)]) })
  );

  api.get(
    '/recipes/:id',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'A catalogue recipe, a shared one, or one of your own',
        params: z.object({ id: refIdSchema }),
        response: { 200: recipeSchema },
      },
    },
    async ({ params, session }, reply) => {
      const recipe = await findRecipeFor(db, session?.userId, params.id);
      if (!recipe) throw new Refusal(404, 'recipe_gone', 'That recipe is no longer available.');
      return sendAsStored(reply, recipe);
    }
  );
}
