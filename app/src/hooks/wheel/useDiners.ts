import type { Choice } from '@meal-decider/core/food/choice';
import { withDiner, withPicks, type Diner } from '@meal-decider/core/wheel/diners';

import { useStored } from '~/hooks/records/useStored';
import { diners } from '~/store/wheel/diners';

const NOBODY: Diner[] = [];

/** Everyone whom this phone has been passed to. */
export function useDiners(): { known: Diner[]; loading: boolean } {
  const { value, loading } = useStored(diners);
  return { known: value ?? NOBODY, loading };
}

async function changeDiners(change: (known: Diner[]) => Diner[]): Promise<void> {
  await diners.update((known) => change(known ?? []));
}

export function addDiner(name: string): Promise<void> {
  return changeDiners((known) => withDiner(known, name));
}

export function setEating(name: string, isEating: boolean): Promise<void> {
  return changeDiners((known) =>
    known.map((diner) => (diner.name === name ? { ...diner, isEating } : diner))
  );
}

export function forgetDiner(name: string): Promise<void> {
  return changeDiners((known) => known.filter((diner) => diner.name !== name));
}

/** Puts a forgotten diner back, unless the name has been typed again since. */
export function restoreDiner(diner: Diner, index: number): Promise<void> {
  return changeDiners((known) =>
    known.some(({ name }) => name === diner.name)
      ? known
      : [...known.slice(0, index), diner, ...known.slice(index)]
  );
}

export function rememberPicks(picks: readonly { name: string; choice: Choice }[]): Promise<void> {
  return changeDiners((known) => withPicks(known, picks));
}
