import { dietListSchema } from '../food/diets';
import { defineCollection, type AnyCollection, type RecordWords } from '../sync/collection';
import * as z from '../z';

const currencySchema = z
  .string('Choose a currency.')
  .check(
    z.trim(),
    z.overwrite((code) => code.toUpperCase())
  )
  .check(z.regex(/^[A-Z]{3}$/, 'A currency is a three-letter code, such as EUR.'));

/** Each setting is its own record, so that changing one never undoes another device's change. */
const settingSchema = z.discriminatedUnion(
  'key',
  [
    z.object({ key: z.literal('diets'), value: dietListSchema }),
    z.object({ key: z.literal('currency'), value: currencySchema }),
    // What the first amount was confirmed in. A record of its own, so it never overwrites a choice.
    z.object({ key: z.literal('amountsIn'), value: currencySchema }),
    z.object({ key: z.literal('units'), value: z.enum(['metric', 'imperial']) }),
    z.object({ key: z.literal('notifications'), value: z.boolean() }),
  ],
  'There is no such setting.'
);

export type Setting = z.infer<typeof settingSchema>;
export type Settings = { [S in Setting as Exclude<S['key'], 'amountsIn'>]: S['value'] };

/** What an account's records settle. The rest follows each device's locale. */
export function settledBy(records: Setting[]): Partial<Settings> {
  const { amountsIn, ...chosen } = Object.fromEntries(
    records.map(({ key, value }) => [key, value])
  );
  return typeof amountsIn === 'string' ? { currency: amountsIn, ...chosen } : chosen;
}

function describeSetting({ key, value }: Setting, words: RecordWords): string {
  switch (key) {
    case 'diets':
      return value.length > 0 ? `You eat ${value.map(words.diet).join(', ')}` : 'No diet';
    case 'currency':
    case 'amountsIn':
      return `Amounts are in ${value}`;
    case 'units':
      return `Measures are ${value}`;
    case 'notifications':
      return value ? 'Notifications are on' : 'Notifications are off';
  }
}

export const settings = defineCollection({
  name: 'settings',
  noun: ['Setting', 'Settings'],
  part: 'account',
  schema: settingSchema,
  idOf: ({ key }) => key,
  describe: describeSetting,
});

export const SETTINGS_COLLECTIONS: AnyCollection[] = [settings];
