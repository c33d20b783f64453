import { instantSchema } from '../common/calendar';
import { defineCollection, type AnyCollection } from '../sync/collection';
import * as z from '../z';
import { placeIdSchema, placeSnapshotSchema } from './snapshot';

const favouriteSchema = z
  .object({ placeId: placeIdSchema, placeSnapshot: placeSnapshotSchema, createdAt: instantSchema })
  .check(
    z.refine(
      ({ placeId, placeSnapshot }) => placeId === placeSnapshot.id,
      'The snapshot is of another place.'
    )
  );

export type Favourite = z.infer<typeof favouriteSchema>;

export const favourites = defineCollection({
  name: 'favourites',
  noun: ['Favourite place', 'Favourite places'],
  part: 'places',
  seenBy: 'Seen by you and your followers',
  schema: favouriteSchema,
  idOf: ({ placeId }) => placeId,
  tierLimit: 'addFavourite',
  describe: ({ placeSnapshot }) => placeSnapshot.name,
});

export const PLACE_COLLECTIONS: AnyCollection[] = [favourites];
