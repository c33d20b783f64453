import { recipeIdOf, type PlanSlot } from '../planner/plan';
import { scaleIngredients } from '../recipes/amounts';
import { packSizeOf } from '../recipes/ingredient-line';
import { isWater, singularName } from '../recipes/ingredient-name';
import { AISLES, type Aisle, type Ingredient, type Recipe } from '../recipes/recipe';
import { unitOf, type AddedItem, type GroceryItem, type Mark, type Measured } from './item';

export interface GroceryLine {
  key: string;
  name: string;
  unit: string | null;
  aisle: Aisle;
  /** All that the week needs, bought or not. */
  quantity: number | null;
  /** The sizes of the cans or packs that recipes call for. */
  packSizes: string[];
  /** Whether a planned recipe calls for it. */
  planned: boolean;
  /** The manual items that are part of it. */
  added: AddedItem[];
  /** More than one only where a singular and a plural were marked apart. */
  marks: Mark[];
}

export interface AisleSection {
  aisle: Aisle;
  lines: GroceryLine[];
}

// Thirds summed in another order differ in the last digit, which is not "more to buy".
const ROUNDING_SLACK = 1 + 1e-9;

/** The ingredients of the recipe slots, each scaled to its slot's servings. */
export function plannedIngredients(
  slots: readonly PlanSlot[],
  recipeById: (id: string) => Pick<Recipe, 'servings' | 'ingredients'> | undefined
): Ingredient[] {
  return slots.flatMap((slot) => {
    const id = recipeIdOf(slot);
    const recipe = id && recipeById(id);
    const needed = recipe ? scaleIngredients(recipe, slot.servings) : [];
    return needed.filter(({ name }) => !isWater(name));
  });
}

/** Equal for items that merge: the same name, singular or plural, and the same unit or no amount. */
export function mergeKey(item: Measured): string {
  return `${singularName(item.name)}\n${item.quantity ? (unitOf(item) ?? '#') : ''}`;
}

function merge(lines: Map<string, GroceryLine>, item: Ingredient): GroceryLine {
  const key = mergeKey(item);
  const line = lines.get(key) ?? {
    ...{ key, name: item.name, unit: unitOf(item), aisle: item.aisle, quantity: null },
    ...{ packSizes: [], planned: false, added: [], marks: [] },
  };
  if (item.quantity) line.quantity = (line.quantity ?? 0) + item.quantity;
  if (line.aisle === 'other') line.aisle = item.aisle;
  const size = packSizeOf(item);
  if (size && !line.packSizes.includes(size)) line.packSizes.push(size);
  lines.set(key, line);
  return line;
}

/** How much was bought or removed; 0 for an item without an amount, and null if none was. */
export function marked({ marks }: GroceryLine, action: Mark['action']): number | null {
  const amounts = marks
    .filter((mark) => mark.action === action)
    .flatMap((mark) => (mark.unticked ? (mark.boughtBefore ?? []) : (mark.quantity ?? 0)));
  return amounts.length > 0 ? amounts.reduce((sum, amount) => sum + amount) : null;
}

function isAll(line: GroceryLine, action: Mark['action']): boolean {
  const amount = marked(line, action);
  return amount !== null && (line.quantity ?? 0) <= amount * ROUNDING_SLACK;
}

export const isChecked = (line: GroceryLine): boolean => isAll(line, 'checked');
export const isRemoved = (line: GroceryLine): boolean => isAll(line, 'removed');

/** How much of it has been dealt with, by buying or removing it. */
export function settledOf(line: GroceryLine): number {
  return Math.max(marked(line, 'checked') ?? 0, marked(line, 'removed') ?? 0);
}

/** The amount that its row shows: what is still to buy, or once ticked, what was bought. */
export function shownAmount(line: GroceryLine): number | null {
  const leftOut = isChecked(line) ? (marked(line, 'removed') ?? 0) : settledOf(line);
  return line.quantity && line.quantity - leftOut;
}

/**
 * The week's lines by name, removed ones too: what the plan needs, with what the person did laid
 * over it.
 */
export function groceryLines(
  ingredients: readonly Ingredient[],
  items: readonly GroceryItem[]
): GroceryLine[] {
  const lines = new Map<string, GroceryLine>();
  for (const ingredient of ingredients) merge(lines, ingredient).planned = true;
  for (const item of items) if (item.action === 'added') merge(lines, item).added.push(item);
  for (const item of items) {
    if (item.action === 'added') continue;
    // What has been bought stays on the list after its meal leaves the plan.
    (lines.get(mergeKey(item)) ?? merge(lines, item)).marks.push(item);
  }
  return [...lines.values()].sort((a, b) => (a.key < b.key ? -1 : 1));
}

export function byAisle(lines: readonly GroceryLine[]): AisleSection[] {
  return AISLES.map((aisle) => ({
    aisle,
    lines: lines.filter((line) => line.aisle === aisle),
  })).filter((section) => section.lines.length > 0);
}
