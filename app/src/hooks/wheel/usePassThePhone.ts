import type { Choice } from '@meal-decider/core/food/choice';
import { sameChoice } from '@meal-decider/core/groups/sameness';
import { PASS_THE_PHONE_ID } from '@meal-decider/core/wheel/diners';
import type { WheelSpin } from '@meal-decider/core/wheel/flight';
import { useState } from 'react';

import { newRecordId } from '~/hooks/records/edits';

import { attempt } from './optionEdits';
import { rememberPicks } from './useDiners';
import { keepResult, useSoloSpin } from './useSoloSpin';

export interface Picker {
  name: string;
  color?: string;
}

interface SecretPick {
  id: string;
  choice: Choice;
  owners: [Picker];
}

export interface Decision {
  /** Of its record in the history. */
  id: string;
  /** Null when everyone picked the same. */
  spin: WheelSpin | null;
  choice: Choice;
  /** All whose pick equals the winning one. */
  winners: Picker[];
}

interface PassThePhone {
  /** Held in memory only, so that nothing on the phone can give one away. */
  picks: SecretPick[];
  decision: Decision | undefined;
  /** Takes one person's pick. The last one starts the spin. */
  pick: (picker: Picker, choice: Choice, isLast: boolean) => void;
  spinAgain: () => void;
  startOver: () => void;
}

export function usePassThePhone(): PassThePhone {
  const [picks, setPicks] = useState<SecretPick[]>([]);
  const [agreed, setAgreed] = useState<SecretPick>();
  const { round, start, dismiss } = useSoloSpin<SecretPick>(PASS_THE_PHONE_ID);

  function pick(picker: Picker, choice: Choice, isLast: boolean): void {
    const latest: SecretPick = { id: newRecordId(), choice, owners: [picker] };
    const all = [...picks, latest];
    setPicks(all);
    if (!isLast) return;
    attempt(rememberPicks(all.map((each) => ({ ...each, name: each.owners[0].name }))));
    const [first = latest] = all;
    if (!all.every((other) => sameChoice(other.choice, first.choice))) return start(all);
    setAgreed(first);
    attempt(keepResult(PASS_THE_PHONE_ID, first, first.id));
  }

  const won = round?.won ?? agreed;
  return {
    picks,
    decision: won && {
      id: (round ?? won).id,
      spin: round,
      choice: won.choice,
      winners: picks.flatMap(({ choice, owners }) =>
        sameChoice(choice, won.choice) ? owners : []
      ),
    },
    pick,
    spinAgain: () => start(picks),
    startOver() {
      dismiss();
      setAgreed(undefined);
      setPicks([]);
    },
  };
}
