import { cleanLine } from '../common/text';

const ASIDE = / ?\(+([^()]*)\)+/g;
/** A comma ends the name, but not in "skinless, boneless thighs" or "1,5% milk". */
const NAME_END = /(?<!less|small|large|fresh|ripe|firm),(?!\d)| (?=to taste|to serve|to garnish)/i;
/** What "red, white and green sprinkles" would be left with. */
const NO_NAME = /^(red|white|green|yellow|black|brown)?$/i;

/** "butter (soft), plus extra" is "butter" on a grocery list; the rest is a note for the cook. */
export function splitName(text: string): { name: string; note: string } {
  const asides = [...text.matchAll(ASIDE)].map(([, aside = '']) => aside.replace(/^,/, ''));
  const [name = '', ...after] = text.replace(ASIDE, '').split(NAME_END).map(cleanLine);
  if (NO_NAME.test(name)) return { name: cleanLine(text), note: '' };
  return { name, note: [...after, ...asides.map(cleanLine)].filter(Boolean).join(', ') };
}
