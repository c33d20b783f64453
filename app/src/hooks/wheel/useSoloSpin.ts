import { spinResults } from '@meal-decider/core/wheel/collections';
import { SPIN_MS, type WheelSpin } from '@meal-decider/core/wheel/flight';
import type { ListedOption } from '@meal-decider/core/wheel/options';
import { canSpin, drawSpin } from '@meal-decider/core/wheel/spin';
import { useEffect, useState } from 'react';

import { newRecordId, saveRecord } from '~/hooks/records/edits';
import { fillSecurely } from '~/utils/secureRandom';

import { attempt } from './optionEdits';
import { useCalmMotion } from './useCalmMotion';
import { useHasStopped } from './useHasStopped';

/** Under Reduce Motion, just long enough to show that something was decided. */
const CALM_MS = 400;

interface Round extends WheelSpin {
  /** Of its record in the history. */
  id: string;
  /** As they were at the draw: an edit from another device must not move them under the pointer. */
  slices: ListedOption[];
  won: ListedOption;
}

interface SoloSpin {
  round: Round | null;
  start: (speed?: number) => void;
  dismiss: () => void;
}

export function useSoloSpin(slices: ListedOption[]): SoloSpin {
  const isCalm = useCalmMotion();
  const [round, setRound] = useState<Round | null>(null);
  // Signing out or erasing empties the wheel, and its spin must not outlive it.
  if (round && slices.length === 0) setRound(null);
  const hasStopped = useHasStopped(round?.stopsAt);

  useEffect(() => {
    if (!round || !hasStopped) return;
    const { id: optionId, stored, choice } = round.won;
    const spunAt = new Date().toISOString();
    attempt(
      saveRecord(spinResults, { wheelId: stored.wheelId, optionId, choice, spunAt }, round.id)
    );
  }, [round, hasStopped]);

  function start(speed?: number): void {
    if ((round && !hasStopped) || !canSpin(slices.length)) return;
    const draw = drawSpin(slices.length, fillSecurely);
    const won = slices[draw.winner];
    const stopsAt = Date.now() + (isCalm ? CALM_MS : SPIN_MS);
    if (won) setRound({ ...draw, id: newRecordId(), slices, won, speed, stopsAt });
  }

  return { round, start, dismiss: () => setRound(null) };
}
