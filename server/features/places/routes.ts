import { placeDetailSchema } from '@meal-decider/core/places/place';
import {
  areaResultsSchema,
  areaSearchSchema,
  placeResultsSchema,
  placeSearchSchema,
} from '@meal-decider/core/places/search';
import { placeIdSchema } from '@meal-decider/core/places/snapshot';
import {
  ownTipSchema,
  tipDraftSchema,
  tipPageQuerySchema,
  tipPageSchema,
} from '@meal-decider/core/places/tips';
import * as z from 'zod';

import type { Api } from '../../platform/feature';
import type { Platform } from '../../platform/platform';
import { assertTierAllows } from '../billing/queries';
import { findAreas } from './geocode/find-areas';
import { isPostcode } from './geocode/names';
import { openAt } from './opening-hours';
import { findPlace, unknownPlace } from './queries';
import { placeOf } from './rows';
import { searchPlaces } from './search';
import { deleteTip, listTips, saveTip, withoutBlockedPhotos } from './tips';

const NO_POSTCODES = 'Postcodes can’t be looked up. Type a town, or a street and its town.';

const params = z.object({ id: placeIdSchema });

export function routes(api: Api, platform: Platform): void {
  const { db } = platform;

  api.get(
    '/places',
    {
      config: { access: 'optional' },
      // A screenful compresses in less time than a stream takes to start.
      compress: { syncThreshold: 64 * 1024 },
      schema: {
        summary: 'Places near a position, nearest first',
        description:
          '`radius` is in km. `cuisine` and `price` take lists separated by commas. `openNow` and several cuisines need Premium.',
        querystring: placeSearchSchema,
        response: { 200: placeResultsSchema },
      },
    },
    async ({ query, session }, reply) => {
      await assertTierAllows(db, session?.userId, {
        to: 'filter',
        cuisines: query.cuisine?.length,
        openNow: query.openNow,
      });
      const found = await searchPlaces(db, query);
      const places = await withoutBlockedPhotos(db, session?.userId, found.places);
      // Checking each place against the schema again would cost as much as finding it.
      return reply
        .serializer(JSON.stringify)
        .type('application/json')
        .send({ ...found, places });
    }
  );

  api.get(
    '/places/:id',
    {
      config: { access: 'optional' },
      schema: { summary: 'One place', params, response: { 200: placeDetailSchema } },
    },
    async ({ params: { id }, session }) => {
      const row = await findPlace(db, id);
      if (!row) throw unknownPlace();
      const openNow = row.hours === null ? null : (await openAt(new Date()))(row);
      const place = { ...placeOf(row), openNow, listed: row.listed === 1 };
      const [shown = place] = await withoutBlockedPhotos(db, session?.userId, [place]);
      return shown;
    }
  );

  api.get(
    '/geocode',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Cities, streets and districts by name',
        querystring: areaSearchSchema,
        response: { 200: areaResultsSchema },
      },
    },
    async ({ query: { q } }) =>
      isPostcode(q) ? { results: [], message: NO_POSTCODES } : { results: await findAreas(db, q) }
  );

  api.get(
    '/places/:id/tips',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'A place’s tips, and your own',
        params,
        querystring: tipPageQuerySchema,
        response: { 200: tipPageSchema },
      },
    },
    ({ params: { id }, session, query }) => listTips(db, id, session?.userId, query.cursor)
  );

  api.put(
    '/places/:id/tip',
    {
      config: { access: 'self' },
      schema: {
        summary: 'Write or edit your tip on a place',
        params,
        body: tipDraftSchema,
        response: { 200: ownTipSchema },
      },
    },
    ({ params: { id }, userId, body }) =>
      platform.writeAs(userId, (trx) => saveTip(trx, userId, id, body))
  );

  api.delete(
    '/places/:id/tip',
    {
      config: { access: 'self' },
      schema: { summary: 'Delete your tip on a place', params, response: { 204: z.undefined() } },
    },
    async ({ params: { id }, userId }, reply) => {
      await platform.writeAs(userId, (trx) => deleteTip(trx, { author_id: userId, place_id: id }));
      return reply.code(204).send();
    }
  );
}
