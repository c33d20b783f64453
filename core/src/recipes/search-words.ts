import { foldText } from '../common/text';
import { DIETS, type Diet } from '../food/diets';

/** American and other names, with the one that the built-in recipes use. */
const SAME_AS = new Map(
  `eggplant:aubergine,zucchini:courgette,cilantro:coriander,shrimp:prawn,arugula:rocket,
  scallion:spring onion,green onion:spring onion,bell pepper:pepper,garbanzo bean:chickpea,
  garbanzo:chickpea,snow pea:mangetout,bok choy:pak choi,beet:beetroot,rutabaga:swede,
  cornstarch:cornflour,all purpose flour:plain flour,baking soda:bicarbonate,broth:stock,
  heavy cream:double cream,sour cream:soured cream,canned:tinned,tomato paste:tomato puree,
  ground beef:beef mince,ground pork:pork mince,ground lamb:lamb mince,minced:mince,
  ground turkey:turkey mince,ground chicken:chicken mince,oatmeal:porridge,lasagna:lasagne,
  chili:chilli,chile:chilli,yogurt:yoghurt,pita:pitta,omelet:omelette,phyllo:filo,
  mac:macaroni,veggie:vegetarian`
    .split(/,\s*/)
    .map((pair) => pair.split(':') as [string, string])
);
const OTHER_NAME = new RegExp(`\\b(${[...SAME_AS.keys()].join('|')})(?:e?s)?\\b`, 'g');
const FILLERS = new Set(['and', 'n', 'with', 'the', 'of']);

/** A diet as one word, so that "gluten free" is not "free" of something else. */
export const dietWord = (diet: string): string => diet.replace('-', '');
const TWO_WORD_DIET = new RegExp(
  `\\b(${DIETS.filter((diet) => diet.includes('-'))
    .join('|')
    .replaceAll('-', ' ')})\\b`,
  'g'
);

/** Folded words, each after a space. */
export function plainWords(text: string): string {
  const words = foldText(text)
    .replace(/'/g, '')
    .split(/[\s!-/:-@[-`{-~–—“”]+/);
  return words.map((word) => (word ? ` ${word}` : '')).join('');
}

/** The words of `plainWords` under the names by which they are searched. */
export function searchWords(words: string): string[] {
  const all = words
    .replace(OTHER_NAME, (_, name: string) => SAME_AS.get(name) ?? name)
    .replace(TWO_WORD_DIET, (diet) => diet.replace(' ', ''))
    .split(' ')
    .filter(Boolean);
  const telling = all.filter((word) => !FILLERS.has(word));
  return telling.length > 0 ? telling : all;
}

export function dietsTypedIn(q: string): Diet[] {
  return searchWords(plainWords(q)).flatMap(
    (word) => DIETS.find((diet) => dietWord(diet) === word) ?? []
  );
}

/** Drops a plural ending, so that "tomatoes" finds "tomato" and "berries" finds "berry". */
export function stemOf(word: string): string {
  return /^(.{4,}?)i?es$/.exec(word)?.[1] ?? /^(.{3,})s$/.exec(word)?.[1] ?? word;
}

/** A word's ends, so that "berry" finds "blueberry". Scripts without spaces need every one. */
export function endsOf(word: string): string[] {
  const shortest = /^[a-z\d]+$/.test(word) ? 4 : 1;
  return Array.from({ length: word.length - shortest }, (_, cut) => word.slice(cut + 1));
}
