import { spinResults } from '@meal-decider/core/wheel/collections';
import type { ListedOption } from '@meal-decider/core/wheel/options';
import { canSpin, drawSpin, SPIN_MS } from '@meal-decider/core/wheel/spin';
import { useEffect, useState } from 'react';

import { saveRecord } from '~/hooks/records/edits';
import { fillSecurely } from '~/utils/secureRandom';

import { attempt } from './optionEdits';
import { useCalmMotion } from './useCalmMotion';
import { useHasStopped } from './useHasStopped';
import type { WheelSpin } from './useWheelMotion';

/** Under Reduce Motion, just long enough to show that something was decided. */
const CALM_MS = 400;

interface Round extends WheelSpin {
  /** As they were at the draw: an edit from another device must not move them under the pointer. */
  slices: ListedOption[];
}

interface SoloSpin {
  round: Round | null;
  isSpinning: boolean;
  /** The winner, once the wheel has stopped on it. */
  result: ListedOption | undefined;
  start: (speed?: number) => void;
  dismiss: () => void;
}

export function useSoloSpin(slices: ListedOption[]): SoloSpin {
  const isCalm = useCalmMotion();
  const [round, setRound] = useState<Round | null>(null);
  // Signing out or erasing empties the wheel, and its spin must not outlive it.
  if (round && slices.length === 0) setRound(null);
  const hasStopped = useHasStopped(round?.stopsAt);
  const isSpinning = round !== null && !hasStopped;
  const result = hasStopped ? round?.slices[round.winner] : undefined;

  useEffect(() => {
    if (!result) return;
    const { id: optionId, stored, choice } = result;
    attempt(
      saveRecord(spinResults, {
        wheelId: stored.wheelId,
        optionId,
        choice,
        spunAt: new Date().toISOString(),
      })
    );
  }, [result]);

  function start(speed?: number): void {
    if (isSpinning || !canSpin(slices.length)) return;
    const draw = drawSpin(slices.length, fillSecurely);
    setRound({ ...draw, slices, speed, stopsAt: Date.now() + (isCalm ? CALM_MS : SPIN_MS) });
  }

  return { round, isSpinning, result, start, dismiss: () => setRound(null) };
}
