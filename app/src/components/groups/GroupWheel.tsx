import { choiceOf } from '@meal-decider/core/groups/lobby';
import type { LobbyPick } from '@meal-decider/core/groups/state';
import { useMemo, type ReactElement } from 'react';

import { DecisionWheel, type WheelSpin } from '~/components/wheel/DecisionWheel';

interface GroupWheelProps {
  picks: LobbyPick[];
  size: number;
  spin?: WheelSpin;
}

export function GroupWheel({ picks, size, spin }: GroupWheelProps): ReactElement {
  const slices = useMemo(
    () => picks.map((pick) => ({ id: pick.id, choice: choiceOf(pick) })),
    [picks]
  );
  return <DecisionWheel slices={slices} size={Math.round(size)} spin={spin} />;
}
