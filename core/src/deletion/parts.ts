import * as z from '../z';

/** What a person can erase on its own, while their account stays. */
export const DATA_PARTS = [
  'wheels',
  'groups',
  'plans',
  'recipes',
  'budget',
  'places',
  'social',
] as const;

export const dataPartSchema = z.enum(DATA_PARTS, `The parts are ${DATA_PARTS.join(', ')}.`);

export type DataPart = (typeof DATA_PARTS)[number];

/** What belongs to the account itself goes only when the account does. */
export type PartOrAccount = DataPart | 'account';

export const PARTS_AND_ACCOUNT = [...DATA_PARTS, 'account'] as const;

export const PART_TITLES: Record<PartOrAccount, string> = {
  wheels: 'Wheels and history',
  groups: 'Group spins',
  plans: 'Plans and groceries',
  recipes: 'Recipes',
  budget: 'Budget',
  places: 'Places and tips',
  social: 'Posts and follows',
  account: 'Your account',
};

export const SEEN_ONLY_BY_YOU = 'Seen only by you';
