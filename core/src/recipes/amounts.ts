import { formatQuantity } from 'format-quantity';

import { cleanLine } from '../common/text';
import * as z from '../z';
import { quantitySchema, type Ingredient } from './recipe';
import { isMetric, normaliseUnit, pluralOf } from './units';

const MAX_TYPED_LENGTH = 24;
const DECIMAL = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const SPACED_THOUSANDS = /^[1-9]\d{0,2}( \d{3})+$/;
// "1,500" is 1500 in London and 1.5 in Berlin, and "1.500" the other way round.
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const KITCHEN_FRACTIONS = [0, 1 / 8, 1 / 4, 1 / 3, 3 / 8, 1 / 2, 5 / 8, 2 / 3, 3 / 4, 7 / 8, 1];
/** How far, as a share of the amount, a kitchen fraction may be from the true value. */
const FRACTION_TOLERANCE = 0.02;

/** "1½" as "1 1/2", and wide or Arabic-Indic digits as plain ones. */
function plainNumerals(text: string): string {
  return cleanLine(text.replace(/[¼-¾⅐-⅞]/g, ' $&').normalize('NFKC'))
    .replace(/⁄/g, '/')
    .replace(/٫/g, '.')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** An amount as a person types it ("1,5", "1 1/2", "1½"), or null if it is none or is ambiguous. */
export function parseAmount(typed: string): number | null {
  if (typed.trim().length > MAX_TYPED_LENGTH) return null;
  const text = plainNumerals(typed);
  if (AMBIGUOUS.test(text)) return null;
  if (DECIMAL.test(text)) return Number(text.replace(',', '.'));
  if (SPACED_THOUSANDS.test(text)) return Number(text.replace(/ /g, ''));
  const [, whole = '0', top, bottom] = FRACTION.exec(text) ?? [];
  return Number(bottom) > 0 ? Number(whole) + Number(top) / Number(bottom) : null;
}

/** Why `parseAmount` gave null, in words for a person. */
export function explainBadAmount(typed: string): string {
  const text = plainNumerals(typed);
  if (!AMBIGUOUS.test(text)) return 'Write the amount as a number, such as 2, 1.5 or 1 1/2.';
  const decimal = Number(text.replace(',', '.'));
  return `“${text}” could mean two amounts. Write ${text.replace(/[.,]/, '')} or ${unambiguous(decimal)}.`;
}

/** A form's optional amount field: text in, a quantity or null out. */
export const typedAmountSchema = z.pipe(
  z.pipe(
    z.string().check(
      z.refine((text) => cleanLine(text) === '' || parseAmount(text) !== null, {
        error: ({ input }) => explainBadAmount(String(input)),
      })
    ),
    z.transform(parseAmount)
  ),
  z.nullable(quantitySchema)
);

function unambiguous(quantity: number): string {
  const text = quantity.toFixed(8).replace(/\.?0+$/, '');
  return AMBIGUOUS.test(text) ? `${text}0` : text;
}

/** A stored quantity as text for a form, which `parseAmount` reads back unrounded. */
export function amountForEditing(quantity: number | null | undefined): string {
  if (!quantity) return '';
  const decimal = unambiguous(quantity);
  if (/^\d+(\.\d\d?)?$/.test(decimal)) return decimal;
  const fraction = formatQuantity(quantity) ?? '';
  return Math.abs((parseAmount(fraction) ?? 0) - quantity) < 1e-9 ? fraction : decimal;
}

/** Unrounded, so that sums stay exact; `formatAmount` rounds. */
export function scaleIngredients(
  recipe: { servings: number; ingredients: readonly Ingredient[] },
  servings: number
): Ingredient[] {
  return recipe.ingredients.map((ingredient) =>
    ingredient.quantity
      ? { ...ingredient, quantity: (ingredient.quantity * servings) / recipe.servings }
      : ingredient
  );
}

/** Whole numbers from 100 up, and below that enough digits that nothing rounds to 0. */
function roundDecimal(quantity: number, digits: number): number {
  return quantity >= 100 ? Math.round(quantity) : Number(quantity.toPrecision(digits));
}

function nearKitchenFraction(quantity: number): number | undefined {
  const [nearest = 0] = KITCHEN_FRACTIONS.map((fraction) => Math.floor(quantity) + fraction).sort(
    (a, b) => Math.abs(a - quantity) - Math.abs(b - quantity)
  );
  return Math.abs(nearest - quantity) <= quantity * FRACTION_TOLERANCE ? nearest : undefined;
}

/** "267 g", "1½ cups", "3". Without a quantity it is the unit alone ("pinch"), or empty. */
export function formatAmount(
  quantity: number | null | undefined,
  typedUnit?: string | null
): string {
  const unit = normaliseUnit(typedUnit) ?? '';
  if (!quantity) return unit;
  const fraction = isMetric(unit) || quantity >= 100 ? undefined : nearKitchenFraction(quantity);
  const shown = fraction ?? roundDecimal(quantity, isMetric(unit) && quantity >= 1 ? 3 : 2);
  const number = fraction ? formatQuantity(fraction, { vulgarFractions: true }) : String(shown);
  return `${number} ${shown > 1 ? pluralOf(unit) : unit}`.trim();
}
