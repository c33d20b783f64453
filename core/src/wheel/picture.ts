import { foldText } from '../common/text';
import type { Choice } from '../food/choice';
import { PLAIN_PICTURE, type Picture } from '../food/pictures';
import {
  CUISINE_WORDS,
  DISH_SIGNS,
  DISH_WORDS,
  INGREDIENT_WORDS,
  type PictureWords,
} from './picture-words';

type Pictured = Pick<Choice, 'label' | 'place'>;
type WordIndex = Map<string, Picture>;

const LONGEST_PHRASE = 3;
const SIDE_DISHES: Picture[] = ['bread', 'flatbread', 'french-fries', 'falafel'];

function indexWords(table: PictureWords): WordIndex {
  return new Map(
    Object.entries(table).flatMap(([picture, words]) =>
      words.split(' ').map((word) => [word, picture as Picture] as const)
    )
  );
}

const DISHES = indexWords(DISH_WORDS);
const CUISINES = indexWords(CUISINE_WORDS);
const INGREDIENTS = indexWords(INGREDIENT_WORDS);
const SIGNS = [...indexWords(DISH_SIGNS)];

/** Reads from the end, where English puts the dish: a "taco salad" is a salad. */
function lookUp(index: WordIndex, text: string): Picture | undefined {
  const words = text.replaceAll('&', ' and ').match(/[a-z]+/g) ?? [];
  for (let end = words.length; end > 0; end -= 1) {
    for (let start = Math.max(0, end - LONGEST_PHRASE); start < end; start += 1) {
      const phrase = words.slice(start, end).join('-');
      const picture =
        index.get(phrase) ??
        index.get(phrase.replace(/s$/, '')) ??
        index.get(phrase.replace(/(?<=o|ch)es$/, ''));
      if (picture) return picture;
    }
  }
  return undefined;
}

/** The picture that a label or a place's cuisine calls for, if any does. */
export function matchPicture({ label, place }: Pictured): Picture | undefined {
  const [main = '', ...sides] = foldText(label).split(' with ');
  const categories = place?.categories.map(foldText) ?? [];
  const clues: [WordIndex, string][] = [
    [DISHES, main],
    ...categories.flatMap((category): [WordIndex, string][] => [
      [DISHES, category],
      [CUISINES, category],
    ]),
    [INGREDIENTS, main],
    [CUISINES, main],
    [DISHES, sides.join(' ')],
    [INGREDIENTS, sides.join(' ')],
  ];
  for (const [index, text] of clues) {
    const picture = lookUp(index, text);
    if (picture) return picture;
  }
  const signs = SIGNS.filter(([sign]) => label.includes(sign));
  return signs.sort(([a], [b]) => label.indexOf(a) - label.indexOf(b))[0]?.[1];
}

/** What some words name, as far as the pictures' words tell. */
export function kindOfFood(text: string): 'meal' | 'side' | undefined {
  const words = foldText(text);
  const dish = lookUp(DISHES, words);
  if (dish) return SIDE_DISHES.includes(dish) ? 'side' : 'meal';
  if (lookUp(CUISINES, words)) return 'meal';
  return lookUp(INGREDIENTS, words) && 'side';
}

/** The matching picture, or a plate. */
export function pictureFor(choice: Pictured): Picture {
  return matchPicture(choice) ?? PLAIN_PICTURE;
}
