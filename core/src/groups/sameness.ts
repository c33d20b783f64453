import { foldText } from '../common/text';
import type { Choice } from '../food/choice';

// Spaces, punctuation and emoji, so that "Pizza! 🍕" is still pizza.
const DECORATION = /[ -/:-@[-`{-~\u2000-\u2bff\u3000-\u3003\ufe0f\u{1f000}-\u{1faff}]/gu;

function gistOf(label: string): string {
  const folded = foldText(label);
  return folded.replace(DECORATION, '') || folded;
}

/** Whether two picks mean the same meal: the same words, or the same recipe, place or cuisine. */
export function sameChoice(a: Choice, b: Choice): boolean {
  if (a.refId && a.kind === b.kind && a.refId === b.refId) return true;
  return gistOf(a.label) === gistOf(b.label);
}
