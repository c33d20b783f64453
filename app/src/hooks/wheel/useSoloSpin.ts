import type { Choice } from '@meal-decider/core/food/choice';
import { spinResults } from '@meal-decider/core/wheel/collections';
import { SPIN_MS, type WheelSpin } from '@meal-decider/core/wheel/flight';
import { canSpin, drawSpin } from '@meal-decider/core/wheel/spin';
import { useEffect, useState } from 'react';

import { newRecordId, saveRecord } from '~/hooks/records/edits';
import { fillSecurely } from '~/utils/secureRandom';

import { attempt } from './optionEdits';
import { useCalmMotion } from './useCalmMotion';
import { useHasStopped } from './useHasStopped';

/** Under Reduce Motion, just long enough to show that something was decided. */
const CALM_MS = 400;

interface Drawable {
  id: string;
  choice: Choice;
}

interface Round<Slice> extends WheelSpin {
  /** Of its record in the history. */
  id: string;
  /** As they were at the draw: an edit from another device must not move them under the pointer. */
  slices: readonly Slice[];
  won: Slice;
}

interface SoloSpin<Slice> {
  round: Round<Slice> | null;
  /** Spins some slices, unless a spin is under way. */
  start: (slices: readonly Slice[], speed?: number) => void;
  dismiss: () => void;
}

export async function keepResult(wheelId: string, won: Drawable, id: string): Promise<void> {
  const spunAt = new Date().toISOString();
  await saveRecord(spinResults, { wheelId, optionId: won.id, choice: won.choice, spunAt }, id);
}

/** A spin that this device decides. Its result goes into the history once the wheel has stopped. */
export function useSoloSpin<Slice extends Drawable>(wheelId: string): SoloSpin<Slice> {
  const isCalm = useCalmMotion();
  const [round, setRound] = useState<Round<Slice> | null>(null);
  const hasStopped = useHasStopped(round?.stopsAt);

  useEffect(() => {
    if (round && hasStopped) attempt(keepResult(wheelId, round.won, round.id));
  }, [wheelId, round, hasStopped]);

  function start(slices: readonly Slice[], speed?: number): void {
    if ((round && !hasStopped) || !canSpin(slices.length)) return;
    const draw = drawSpin(slices.length, fillSecurely);
    const won = slices[draw.winner];
    const stopsAt = Date.now() + (isCalm ? CALM_MS : SPIN_MS);
    if (won) setRound({ ...draw, id: newRecordId(), slices, won, speed, stopsAt });
  }

  return { round, start, dismiss: () => setRound(null) };
}
