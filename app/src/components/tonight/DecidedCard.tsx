import type { CircleState } from '@meal-decider/core/circles/state';
import { choiceOf, type Outcome } from '@meal-decider/core/groups/lobby';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { PickChip } from '~/components/picker/PickChips';
import { ChoicePicture } from '~/components/wheel/ChoicePicture';
import { useStartTonight } from '~/hooks/circles/useTonight';
import { useWasWatched } from '~/hooks/groups/useWatched';
import type { Lobby } from '~/services/groups/lobbies';
import { dotted } from '~/utils/dotted';
import { timeOf } from '~/utils/groups/times';
import { turnedTheWheel, whoWon } from '~/utils/groups/wording';

import { CardFrame } from './CardFrame';

interface DecidedCardProps {
  lobby: Lobby;
  outcome: Outcome;
  /** The one in which the next spin would start. */
  circle?: CircleState;
  viewerId: string;
}

/** It keeps the answer back until the viewer has seen the wheel stop. */
export function DecidedCard(props: DecidedCardProps): ReactElement | null {
  const { lobby, outcome, circle, viewerId } = props;
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const start = useStartTonight();
  const { state } = lobby;
  const { code, title, revealAt, circleId } = state;
  const wasWatched = useWasWatched(state.id);
  if (wasWatched === undefined) return null;

  const startChip = circle && (
    <PickChip
      label={circle.id === circleId ? t('newSpin') : t('newSpinOf', { name: circle.name })}
      onPress={() => start(circle.id)}
    />
  );
  if (!wasWatched && turnedTheWheel(state)) {
    const watch = (): void => navigation.navigate('Lobby', { code, replay: true });
    return (
      <CardFrame
        title={title}
        detail={t('spunAt', { time: timeOf(revealAt ?? 0) })}
        action={startChip}
        onOpen={watch}>
        <Button compact icon={Play} label={t('watch')} onPress={watch} />
      </CardFrame>
    );
  }
  return (
    <CardFrame
      title={outcome.pick.label}
      detail={dotted(title, whoWon(state, outcome, viewerId))}
      leading={<ChoicePicture choice={choiceOf(outcome.pick)} size={44} />}
      action={startChip}
      onOpen={() => navigation.navigate('Lobby', { code })}
    />
  );
}
