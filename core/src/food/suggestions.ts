import { foldText } from '../common/text';
import { sameChoice } from '../groups/sameness';
import type { Choice } from './choice';

const lettersOf = (text: string): string => foldText(text).replace(/[\s'’.&-]/g, '');

/** The first `count` of the choices, without those that equal an earlier one. */
export function distinctChoices(choices: readonly Choice[], count: number): Choice[] {
  const kept: Choice[] = [];
  for (const choice of choices) {
    if (kept.length === count) break;
    if (!kept.some((other) => sameChoice(other, choice))) kept.push(choice);
  }
  return kept;
}

/** The known choices that hold what is typed so far. Those that begin with it come first. */
export function completions(typed: string, known: readonly Choice[], count: number): Choice[] {
  const letters = lettersOf(typed);
  if (letters === '') return [];
  const found = known.map((choice) => ({ choice, at: lettersOf(choice.label).indexOf(letters) }));
  const best = [...found.filter(({ at }) => at === 0), ...found.filter(({ at }) => at > 0)];
  return distinctChoices(
    best.map(({ choice }) => choice),
    count
  );
}

/** Typed words as a choice, in the spelling that they already have among the known ones. */
export function typedChoice(label: string, known: readonly Choice[]): Choice {
  const typed: Choice = { kind: 'text', label };
  return { ...typed, label: known.find((choice) => sameChoice(choice, typed))?.label ?? label };
}
