import { choiceOf, type Outcome } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import { sharedDrift } from '@meal-decider/core/wheel/spin';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { Stage } from '~/components/stage/Stage';
import { useQuestion } from '~/hooks/kit/questions';
import { useGoBack } from '~/hooks/kit/useGoBack';
import { useHasStopped } from '~/hooks/wheel/useHasStopped';
import { describeOutcome } from '~/utils/groups/wording';

import { GroupResult } from './GroupResult';

interface RevealProps {
  state: UntimedState;
  outcome: Outcome;
  stopsAt: number;
  viewerId: string;
  banner: ReactNode;
}

/** The shared moment: the wheel turns until `stopsAt`. Whoever comes later sees the result at once. */
export function Reveal({ state, outcome, stopsAt, viewerId, banner }: RevealProps): ReactElement {
  const goBack = useGoBack();
  const hasStopped = useHasStopped(stopsAt);

  // A question still open in the lobby, such as whether to veto, has come too late.
  const question = useQuestion();
  useEffect(() => {
    if (!hasStopped) question?.answer(false);
  }, [hasStopped, question]);

  return (
    <Stage
      title={state.title}
      slices={state.picks.map((pick) => ({ id: pick.id, choice: choiceOf(pick) }))}
      spin={{ winner: outcome.index, drift: sharedDrift(outcome.pick.id), stopsAt }}
      verdict={{ choice: choiceOf(outcome.pick), caption: describeOutcome(outcome, viewerId) }}
      onClose={goBack}>
      {banner}
      <GroupResult state={state} outcome={outcome} />
    </Stage>
  );
}
