import { budgetHeadsUps, budgets, expenses } from '@meal-decider/core/budget/collections';
import { favourites } from '@meal-decider/core/places/collections';
import { markedName } from '@meal-decider/core/places/snapshot';
import { groceryItems, menus, planSlots } from '@meal-decider/core/planner/collections';
import { MEALS } from '@meal-decider/core/planner/plan';
import { formatAmount } from '@meal-decider/core/recipes/amounts';
import { ownRecipes, savedRecipes } from '@meal-decider/core/recipes/collections';
import { settings } from '@meal-decider/core/settings/collections';
import { photosOf, type Collection } from '@meal-decider/core/sync/collection';
import { spinResults, wheelOptions, wheels } from '@meal-decider/core/wheel/collections';

type Words = string | null | undefined | false;

/** One exported entry as a person reads it. It is plain text, which the page escapes. */
export interface ShownEntry {
  title: string;
  details?: Words[];
  lists?: { heading?: string; lines: string[]; numbered?: boolean }[];
  photoUrls?: string[];
  /** Entries that have it are sorted by it, and so held in memory. */
  order?: string;
}

export interface PageContext {
  currency?: string;
  wheelNames: Map<string, string>;
}

type Show = (entry: never, context: PageContext) => ShownEntry;

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const INSTANT = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d)[\d:.]*Z$/;
/** Fields that only a program can use. They are in the JSON files. */
const TECHNICAL = /^(id|kind|file|url|updatedAt|\w+(Id|Ids|Url))$/;
const TITLES = ['placeName', 'displayName', 'titleYouWrote', 'name', 'label', 'title'];

/** "dining_out" and "signedInAt" become "Dining out" and "Signed in at". */
export function inPlainWords(name: string): string {
  const words = name.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function describe(value: unknown): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (Array.isArray(value)) return value.map(describe).filter(Boolean).join('; ');
  if (typeof value === 'object') return describeFields(value).join(', ');
  return String(value).replace(INSTANT, '$1 $2 UTC');
}

function describeFields(fields: object, except?: string): string[] {
  return Object.entries(fields).flatMap(([name, value]) => {
    const words = name === except || TECHNICAL.test(name) || value === false ? '' : describe(value);
    return words ? `${inPlainWords(name)}: ${words}` : [];
  });
}

/** Any entry that has no view of its own, field by field. */
function showFields(entry: Record<string, unknown>): ShownEntry {
  const titleField = TITLES.find((name) => entry[name]);
  const { photoUrl, avatarUrl, url, createdAt } = entry;
  return {
    title: titleField ? describe(entry[titleField]) : '',
    details: describeFields(entry, titleField),
    photoUrls: [photoUrl, avatarUrl, url].filter((address) => typeof address === 'string'),
    order: typeof createdAt === 'string' ? createdAt : undefined,
  };
}

const formatter = <Data>(
  { name }: Collection<Data>,
  show: (data: Data, context: PageContext) => ShownEntry
): [string, Show] => [name, show];

const money = (amount: number, { currency = '' }: PageContext): string =>
  `${amount.toLocaleString('en', { minimumFractionDigits: amount % 1 ? 2 : 0 })} ${currency}`.trim();

const showLimit = (
  { month, limit }: { month: string; limit: number },
  context: PageContext
): ShownEntry => ({ title: month, details: [`Limit: ${money(limit, context)}`] });

const FORMATTERS = new Map<string, Show>([
  formatter(settings, ({ key, value }) => ({
    title: inPlainWords(key),
    details: [describe(value) || 'none'],
  })),
  formatter(wheels, ({ name }) => ({ title: name, order: name })),
  formatter(wheelOptions, ({ label, wheelId, position }, { wheelNames }) => ({
    title: label,
    details: [wheelNames.get(wheelId)],
    order: `${wheelNames.get(wheelId)} ${wheelId} ${position}`,
  })),
  formatter(spinResults, ({ choice, spunAt, wheelId }, { wheelNames }) => ({
    title: choice.label,
    details: [describe(spunAt), wheelNames.get(wheelId)],
    order: spunAt,
  })),
  formatter(savedRecipes, ({ title, savedAt }) => ({
    title,
    details: [`Saved ${describe(savedAt)}`],
    order: title,
  })),
  formatter(ownRecipes, (recipe) => ({
    title: recipe.title,
    details: [
      `Serves ${recipe.servings}`,
      recipe.cookMinutes !== null && `${recipe.cookMinutes} minutes`,
      ...[recipe.cuisine, ...recipe.dietTags].map(inPlainWords),
      recipe.isPublic ? 'Shared' : 'Private',
    ],
    lists: [
      {
        heading: 'Ingredients',
        lines: recipe.ingredients.map(({ quantity, unit, name, note }) =>
          [`${formatAmount(quantity, unit)} ${name}`.trim(), note].filter(Boolean).join(', ')
        ),
      },
      { heading: 'Steps', lines: recipe.steps.map(({ text }) => text), numbered: true },
    ],
    photoUrls: photosOf(ownRecipes, recipe),
  })),
  formatter(favourites, ({ placeSnapshot: place }) => ({
    title: markedName(place),
    details: [place.address],
    order: place.name,
  })),
  formatter(planSlots, ({ label, date, meal, servings }) => ({
    title: label,
    details: [date, inPlainWords(meal), `Serves ${servings}`],
    order: `${date} ${MEALS.indexOf(meal)}`,
  })),
  formatter(menus, ({ name, slots }) => ({
    title: name,
    lists: [
      {
        lines: slots.map(({ dayIndex, meal, label }) => `${WEEKDAYS[dayIndex]} ${meal}: ${label}`),
      },
    ],
  })),
  formatter(groceryItems, ({ name, quantity, unit, weekStart, action }) => ({
    title: name,
    details: [formatAmount(quantity, unit), `Week of ${weekStart}`, inPlainWords(action)],
  })),
  formatter(budgets, showLimit),
  formatter(budgetHeadsUps, showLimit),
  formatter(expenses, ({ amount, date, category, placeName, note }, context) => ({
    title: money(amount, context),
    details: [date, inPlainWords(category), placeName, note],
    order: date,
  })),
]);

export function showEntry(key: string, entry: unknown, context: PageContext): ShownEntry {
  return (FORMATTERS.get(key) ?? showFields)(entry as never, context);
}
