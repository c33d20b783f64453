import { choiceOf, type Outcome } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import { SPIN_MS } from '@meal-decider/core/wheel/flight';
import { sharedDrift } from '@meal-decider/core/wheel/spin';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stage } from '~/components/stage/Stage';
import { useMarkWatched } from '~/hooks/groups/useWatched';
import { useQuestion } from '~/hooks/kit/questions';
import { useGoBack } from '~/hooks/kit/useGoBack';
import { useCalmMotion } from '~/hooks/wheel/useCalmMotion';
import { useHasStopped } from '~/hooks/wheel/useHasStopped';
import { dotted } from '~/utils/dotted';
import { formatDate } from '~/utils/formatDate';
import { faceOf, slicesOf } from '~/utils/groups/faces';
import { hostNameOf, howItWon, turnedTheWheel, whoWon } from '~/utils/groups/wording';
import { dateOf } from '~/utils/moments';

import { GroupResult } from './GroupResult';

const CALM_REPLAY_MS = 400;

interface RevealProps {
  state: UntimedState;
  outcome: Outcome;
  stopsAt: number;
  /** Turns the wheel again, for someone who missed it. */
  replays: boolean;
  viewerId: string;
  banner: ReactNode;
}

/** The shared moment: the wheel turns until `stopsAt`. Whoever comes later sees the result at once. */
export function Reveal(props: RevealProps): ReactElement {
  const { state, outcome, replays, viewerId, banner } = props;
  const { t } = useTranslation('groups');
  const goBack = useGoBack();
  const replayMs = useCalmMotion() ? CALM_REPLAY_MS : SPIN_MS;
  const [openedAt] = useState(Date.now);
  const isReplay = replays && props.stopsAt < openedAt + replayMs / 2;
  const stopsAt = isReplay ? openedAt + replayMs : props.stopsAt;
  const hasWheel = turnedTheWheel(state);
  const hasStopped = useHasStopped(stopsAt);
  useMarkWatched(state.id, hasStopped || !hasWheel);

  // A question still open in the lobby, such as whether to veto, has come too late.
  const question = useQuestion();
  const [staleQuestion] = useState(question);
  useEffect(() => staleQuestion?.answer(false), [staleQuestion]);

  const { picks, members, winnerIds } = state;
  const { pick, index: winner, owner } = outcome;
  const winners = members.filter((member) => member === owner || winnerIds.includes(member.id));
  const isOld = !isSameDay(props.stopsAt, openedAt);
  const day = isOld ? dateOf(props.stopsAt) : formatDate(props.stopsAt, { weekday: 'long' });
  const byItself = state.spinAt !== null || state.whenAllPicked;
  const spinner = byItself || state.hostId === viewerId ? 'spinning' : 'hostSpinning';

  return (
    <Stage
      title={dotted(state.title, !state.title.includes(day) && day)}
      headline={t(isReplay ? 'replaying' : spinner, { name: hostNameOf(state) })}
      slices={slicesOf({ picks, members })}
      spin={hasWheel ? { winner, drift: sharedDrift(pick.id), stopsAt } : null}
      isFresh={!hasWheel && stopsAt > openedAt - SPIN_MS}
      verdict={{
        choice: choiceOf(pick),
        caption: whoWon(state, outcome, viewerId),
        winners: pick.erased ? [] : winners.map((member) => faceOf(member, members)),
        detail: pick.erased ? t('erasedDetail') : howItWon(state, outcome),
      }}
      onClose={goBack}>
      {banner}
      <GroupResult {...{ state, outcome, viewerId }} />
    </Stage>
  );
}
