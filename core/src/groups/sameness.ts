import pluralize from 'pluralize';

import { cleanLine, foldText } from '../common/text';
import type { Choice } from '../food/choice';

// Spaces, punctuation and emoji, so that "Pizza! 🍕" is still pizza.
const DECORATION = /[ -/:-@[-`{-~\u2000-\u2bff\u3000-\u3003\ufe0f\u{1f000}-\u{1faff}]+/u;
const APOSTROPHES = /['’]/g;
const AND = /[&+]/g;

/** A label run together, and the same with each word's number taken off. */
type Spelling = [joined: string, stemmed: string];

interface Gist {
  choice: Choice;
  typed: Spelling;
  plain: Spelling;
  hasAccents: boolean;
}

// By way of the plural, since the singular of "brownies" or "quiches" is guessed wrong.
const stemOf = (word: string): string => pluralize.plural(word).replace(/s$/, '');

function spellingOf(text: string): Spelling {
  const words = text.replace(APOSTROPHES, '').replace(AND, ' and ').split(DECORATION);
  return [words.join('') || text, words.filter(Boolean).map(stemOf).join('') || text];
}

function gistOf(choice: Choice): Gist {
  const [lowered, folded] = [
    cleanLine(choice.label).normalize('NFKC').toLowerCase(),
    foldText(choice.label),
  ];
  const plain = spellingOf(folded);
  const typed = lowered === folded ? plain : spellingOf(lowered);
  return { choice, typed, plain, hasAccents: typed[0] !== plain[0] };
}

function sameGist(a: Gist, b: Gist): boolean {
  if (a.choice.refId && b.choice.refId && a.choice.kind === b.choice.kind) {
    if (a.choice.refId === b.choice.refId) return true;
    // Two branches of a chain share a name.
    if (a.choice.kind === 'place') return false;
  }
  // Accents tell words apart (cá, cà), unless one of the two was typed without any.
  const form = a.hasAccents && b.hasAccents ? 'typed' : 'plain';
  return a[form][0] === b[form][0] || a[form][1] === b[form][1];
}

/** Whether two picks mean the same meal: the same words, or the same recipe, place or cuisine. */
export function sameChoice(a: Choice, b: Choice): boolean {
  return sameGist(gistOf(a), gistOf(b));
}

/** Sorts entries into sets of the same meal, each led by its first entry. */
export function gatherEqual<Entry extends { choice: Choice }>(
  entries: readonly Entry[]
): [Entry, ...Entry[]][] {
  const sets: { gist: Gist; equal: [Entry, ...Entry[]] }[] = [];
  for (const entry of entries) {
    const gist = gistOf(entry.choice);
    const set = sets.find((other) => sameGist(other.gist, gist));
    if (set) set.equal.push(entry);
    else sets.push({ gist, equal: [entry] });
  }
  return sets.map(({ equal }) => equal);
}
