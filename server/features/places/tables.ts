import { SAMPLE_TIME_ZONE } from '@meal-decider/core/places/sample/area';
import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';
import { sql, type Generated } from 'kysely';

import type { Migration } from '../../platform/database/migrate';
import { primaryKey, required } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/tables';
import type { ReportableRow } from '../moderation/reportable';
import { columnsOf, SAMPLE_SOURCE } from './rows';
import { updateHold } from './tip-holds';

export interface PlacesTable {
  id: string;
  name: string;
  /** See `placeNameKey`. */
  name_key: string;
  lat: number;
  lng: number;
  address: string;
  /** These three are lists in the form `|pizza|kebab|`, which LIKE can search on both engines. */
  categories: string;
  diets: string;
  lacks_diets: string;
  hours: string | null;
  time_zone: string;
  country: string;
  /** The name of the file that it was last imported from. */
  source: string;
  fetched_at: number;
  /** 0 once the map data no longer has it. The row stays, for the tips and posts that name it. */
  listed: number;
  /** These three sum up its visible tips. */
  price: number | null;
  rating: number | null;
  photo_urls: Generated<string>;
}

export interface AreaRow {
  name_key: string;
  town_key: string;
  country: string;
  /** With its town and country, as it is shown. */
  name: string;
  lat: number;
  lng: number;
}

export interface TipRow extends ReportableRow {
  place_id: string;
  text: string;
  rating: number | null;
  price: number | null;
}

/** That reports have hidden a person's tip on a place. It outlives the tip, until the review. */
export interface TipHoldRow {
  author_id: string;
  /** A hash, so that it does not name the place once the tip is erased. */
  place_key: string;
  tip_id: string;
  hidden_at: number;
}

declare module '../../platform/database/tables' {
  interface Tables {
    places: PlacesTable;
    areas: AreaRow;
    tips: TipRow;
    tip_holds: TipHoldRow;
  }
}

export const migrations: Migration[] = [
  {
    name: 'places-and-areas',
    async up({ schema }: Db): Promise<void> {
      await schema
        .createTable('places')
        .addColumn('id', 'text', primaryKey)
        .addColumn('name', 'text', required)
        .addColumn('name_key', 'text', required)
        .addColumn('lat', 'double precision', required)
        .addColumn('lng', 'double precision', required)
        .addColumn('address', 'text', required)
        .addColumn('categories', 'text', required)
        .addColumn('diets', 'text', required)
        .addColumn('lacks_diets', 'text', required)
        .addColumn('hours', 'text')
        .addColumn('time_zone', 'text', required)
        .addColumn('country', 'text', required)
        .addColumn('source', 'text', required)
        .addColumn('fetched_at', 'bigint', required)
        .addColumn('listed', 'integer', required)
        .addColumn('price', 'integer')
        .addColumn('rating', 'double precision')
        .addColumn('photo_urls', 'text', (column) => column.notNull().defaultTo('[]'))
        .execute();
      // It holds what the filters read, so that a search opens only the rows that it returns.
      await schema
        .createIndex('places_by_position')
        .on('places')
        .columns(['lat', 'lng', 'categories', 'price', 'rating', 'name_key', 'id'])
        .where(sql.ref('listed'), '=', 1)
        .execute();
      await schema
        .createTable('areas')
        .addColumn('name_key', 'text', required)
        .addColumn('town_key', 'text', required)
        .addColumn('country', 'text', required)
        .addColumn('name', 'text', required)
        .addColumn('lat', 'double precision', required)
        .addColumn('lng', 'double precision', required)
        .addPrimaryKeyConstraint('areas_key', ['name_key', 'town_key', 'country'])
        .execute();
    },
  },
  {
    name: 'tips',
    async up({ schema }: Db): Promise<void> {
      await schema
        .createTable('tips')
        .addColumn('id', 'text', primaryKey)
        .addColumn('author_id', 'text', (column) => column.notNull().references('users.id'))
        .addColumn('place_id', 'text', (column) => column.notNull().references('places.id'))
        .addColumn('text', 'text', required)
        .addColumn('rating', 'double precision')
        .addColumn('price', 'integer')
        .addColumn('photo_url', 'text')
        .addColumn('created_at', 'bigint', required)
        .addColumn('hidden_at', 'bigint')
        .addUniqueConstraint('tips_one_each', ['author_id', 'place_id'])
        .execute();
      await schema
        .createIndex('tips_by_place')
        .on('tips')
        .columns(['place_id', 'created_at', 'id'])
        .execute();
    },
  },
  {
    name: 'sample-district',
    async up(db: Db): Promise<void> {
      const rows = SAMPLE_PLACES.map((place) => ({
        ...columnsOf(place),
        time_zone: SAMPLE_TIME_ZONE,
        country: '',
        source: SAMPLE_SOURCE,
        fetched_at: Date.parse(place.fetchedAt),
        price: place.price,
        rating: place.rating,
      }));
      await db.insertInto('places').values(rows).execute();
    },
  },
  {
    name: 'name-keys-without-gaps',
    async up(db: Db): Promise<void> {
      const key = [..." .-‐‒–—―−'‘ʼʻ`′"].reduce(
        (text, gap) => sql<string>`replace(${text}, ${gap}, '')`,
        sql.ref<string>('name_key')
      );
      await db.updateTable('places').set({ name_key: key }).where('name_key', '!=', key).execute();
    },
  },
  {
    name: 'tip-holds',
    async up(db: Db): Promise<void> {
      await db.schema
        .createTable('tip_holds')
        .addColumn('author_id', 'text', (column) => column.notNull().references('users.id'))
        .addColumn('place_key', 'text', required)
        .addColumn('tip_id', 'text', (column) => column.notNull().unique())
        .addColumn('hidden_at', 'bigint', required)
        .addPrimaryKeyConstraint('tip_holds_key', ['author_id', 'place_key'])
        .execute();
      const hidden = db.selectFrom('tips').selectAll().where('hidden_at', 'is not', null);
      for (const tip of await hidden.execute()) await updateHold(db, tip);
    },
  },
];
