export type Trait =
  | 'meat'
  /** Beef, pork, lamb and cured meat; always listed together with `meat`. */
  | 'redMeat'
  /** Fish and shellfish, and sauces made from them. */
  | 'fish'
  | 'dairy'
  /** Butter, cream and coconut fat. */
  | 'richFat'
  /** Cheese that is by rule or custom set with animal rennet. */
  | 'rennet'
  | 'egg'
  | 'honey'
  | 'gluten'
  | 'starch'
  | 'sugar';

/** `each` is counted without a unit, and `some` is never measured. */
export type Measure = 'g' | 'ml' | 'tbsp' | 'tsp' | 'clove' | 'slice' | 'each' | 'some';

/**
 * An ingredient has one measure, so that its grocery lines always merge. Net carbohydrate and
 * protein are rough grams per 100 g or 100 ml as bought (bones and tin liquid included), or else
 * per one of the measure.
 */
export type Row = readonly [measure: Measure, carbs: number, protein: number, ...traits: Trait[]];
export type IngredientTable = Record<string, Row>;
