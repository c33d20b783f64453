import { recipeIdOf, type PlanSlot } from '../planner/plan';
import { scaleIngredients } from '../recipes/amounts';
import { AISLES, type Aisle, type Ingredient, type Recipe } from '../recipes/recipe';
import { mergeKey, unitOf, type GroceryItem } from './item';

export interface GroceryLine {
  key: string;
  name: string;
  unit: string | null;
  aisle: Aisle;
  /** All that the week needs, bought or not. */
  quantity: number | null;
  /** What was ticked before the amount grew; null unless more is still to buy. */
  alreadyBought: number | null;
  checked: boolean;
  /** Whether a planned recipe calls for it. */
  planned: boolean;
  /** The manual items that are part of it. */
  added: GroceryItem[];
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
    return recipe ? scaleIngredients(recipe, slot.servings) : [];
  });
}

function merge(lines: Map<string, GroceryLine>, key: string, item: Ingredient): GroceryLine {
  const line = lines.get(key) ?? {
    key,
    name: item.name,
    unit: unitOf(item),
    aisle: item.aisle,
    quantity: null,
    alreadyBought: null,
    checked: false,
    planned: false,
    added: [],
  };
  if (item.quantity) line.quantity = (line.quantity ?? 0) + item.quantity;
  if (line.aisle === 'other') line.aisle = item.aisle;
  lines.set(key, line);
  return line;
}

/** The week's list, by name: what the plan needs, with what the person did laid over it. */
export function groceryLines(
  ingredients: readonly Ingredient[],
  items: readonly GroceryItem[]
): GroceryLine[] {
  const done = (action: GroceryItem['action']): GroceryItem[] =>
    items.filter((item) => item.action === action);
  const removed = new Set(done('removed').map(mergeKey));
  const lines = new Map<string, GroceryLine>();

  for (const ingredient of ingredients) {
    const key = mergeKey(ingredient);
    if (!removed.has(key)) merge(lines, key, ingredient).planned = true;
  }
  for (const item of done('added')) merge(lines, mergeKey(item), item).added.push(item);
  for (const tick of done('checked')) {
    const key = mergeKey(tick);
    // What has been bought stays on the list after its meal leaves the plan.
    const line = lines.get(key) ?? merge(lines, key, tick);
    line.checked = (line.quantity ?? 0) <= (tick.quantity ?? 0) * ROUNDING_SLACK;
    line.alreadyBought = line.checked ? null : tick.quantity;
  }
  return [...lines.values()].sort((a, b) => (a.key < b.key ? -1 : 1));
}

export function stillToBuy({ quantity, alreadyBought }: GroceryLine): number | null {
  return quantity && quantity - (alreadyBought ?? 0);
}

export function byAisle(lines: readonly GroceryLine[]): AisleSection[] {
  return AISLES.map((aisle) => ({
    aisle,
    lines: lines.filter((line) => line.aisle === aisle),
  })).filter((section) => section.lines.length > 0);
}
