import type { Choice } from '@meal-decider/core/food/choice';
import { SPIN_NEAR_MS } from '@meal-decider/core/groups/limits';
import {
  allAgree,
  drawsAt,
  mayTakeOver,
  stillAwaited,
  vetoAwaitingAnswer,
} from '@meal-decider/core/groups/lobby';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Faces } from '~/components/groups/Faces';
import { PickSheet } from '~/components/groups/PickSheet';
import { TimeLeft } from '~/components/groups/TimeLeft';
import { UsualChips } from '~/components/groups/UsualChips';
import { useNow } from '~/hooks/groups/useNow';
import type { Lobby } from '~/services/groups/lobbies';
import { dotted } from '~/utils/dotted';
import { faceOf } from '~/utils/groups/faces';
import { howItSpins, howManyPicked, whoHasPicked } from '~/utils/groups/progress';
import { whenOf } from '~/utils/groups/times';
import { hostNameOf } from '~/utils/groups/wording';

import { CardFrame } from './CardFrame';
import { NextSteps } from './NextSteps';

const FACES = 3;

interface OpenSpinCardProps {
  lobby: Lobby;
  usuals: readonly Choice[];
  viewerId: string;
}

export function OpenSpinCard({ lobby, usuals, viewerId }: OpenSpinCardProps): ReactElement {
  const { t } = useTranslation(['groups', 'circles']);
  const navigation = useNavigation();
  const now = useNow(5000);
  const [picking, setPicking] = useState<{ forId?: string }>();
  const { state, aheadMs } = lobby;
  const { code, title, members } = state;
  const viewer = members.find(({ userId }) => userId === viewerId);
  const isChoosing = !viewer || viewer.turn === 'choosing';
  const answered = members.filter(({ turn }) => turn === 'picked' || turn === 'passed');

  const veto = viewer && vetoAwaitingAnswer(state, viewer);
  const news = veto
    ? t('seatPickVetoed', { label: veto.label, name: veto.struckBy ?? t('formerMember') })
    : !viewer
      ? t('invitedBy', { name: hostNameOf(state) })
      : isChoosing
        ? howManyPicked(state, viewerId)
        : allAgree(state) && stillAwaited(state).length === 0
          ? t('agree')
          : whoHasPicked(state, viewerId);
  const at = drawsAt(state);
  // Whoever has picked and has no button to spin is told what they are waiting for.
  const waitsOnOthers = !isChoosing && (state.hostId !== viewerId || state.whenAllPicked);
  const next = mayTakeOver(state, viewerId, now + aheadMs)
    ? t('isAway', { name: hostNameOf(state) })
    : at === null && waitsOnOthers && howItSpins(state, viewerId, now);
  const detail =
    at !== null && at - aheadMs - now < SPIN_NEAR_MS ? (
      <>
        <TimeLeft until={at - aheadMs} />
        {` · ${news}`}
      </>
    ) : (
      dotted(at !== null && t('circles:spinsAt', { when: whenOf(at, now) }), news, next)
    );

  return (
    <>
      <CardFrame
        title={title}
        detail={detail}
        trailing={<Faces onDark most={FACES} faces={answered.map((m) => faceOf(m, members))} />}
        onOpen={() => navigation.navigate('Lobby', { code })}>
        {isChoosing ? (
          <UsualChips {...{ state, viewerId, usuals }} onOther={() => setPicking({})} />
        ) : (
          <NextSteps {...{ lobby, viewer, viewerId }} onPick={(forId) => setPicking({ forId })} />
        )}
      </CardFrame>
      {picking && (
        <PickSheet {...{ state, viewerId, ...picking }} onClose={() => setPicking(undefined)} />
      )}
    </>
  );
}
