import { MIN_PICKS } from '@meal-decider/core/groups/limits';
import {
  canSpin,
  powersOver,
  stillAwaited,
  vetoAwaitingAnswer,
} from '@meal-decider/core/groups/lobby';
import type { LobbyMember, UntimedState } from '@meal-decider/core/groups/state';
import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { Icon } from '~/components/kit/Icon';
import { Text } from '~/components/kit/Text';
import { useMove } from '~/hooks/groups/useMove';
import { ask } from '~/hooks/kit/questions';
import { listOfNames } from '~/utils/groups/wording';

interface LobbyFooterProps {
  state: UntimedState;
  viewer: LobbyMember;
  onPickFor: (member: LobbyMember) => void;
}

/** The viewer's next step: pick, spin or wait. */
export function LobbyFooter(props: LobbyFooterProps): ReactElement {
  const { t } = useTranslation('groups');
  const { state, viewer, onPickFor } = props;
  const isHost = state.hostId === viewer.userId;
  if (viewer.turn === 'choosing') {
    return (
      <>
        <YourTurn {...props} />
        {isHost && canSpin(state) && <SpinButton state={state} isNext={false} />}
      </>
    );
  }

  const vetoedSeat = state.members.find(
    (member) =>
      vetoAwaitingAnswer(state, member) && powersOver(state, viewer.userId ?? '', member).choose
  );
  // With too many passes and nobody left to wait for, only one of those who passed can help.
  const isStalled = viewer.turn === 'passed' && !canSpin(state) && stillAwaited(state).length === 0;
  return (
    <>
      {vetoedSeat && (
        <>
          <VetoNote state={state} member={vetoedSeat} />
          <Button
            label={t('pickAgainFor', { name: vetoedSeat.displayName })}
            onPress={() => onPickFor(vetoedSeat)}
          />
        </>
      )}
      {isStalled && <Button label={t('addPick')} onPress={() => onPickFor(viewer)} />}
      {isHost ? <SpinButton state={state} isNext={!vetoedSeat} /> : <Waiting state={state} />}
    </>
  );
}

function Waiting({ state }: { state: UntimedState }): ReactElement {
  const { t } = useTranslation('groups');
  const name = state.members.find(({ userId }) => userId === state.hostId)?.displayName ?? '';
  return (
    <View
      role="status"
      className="min-h-12 flex-row items-center justify-center gap-2 rounded-sheet bg-surfaceDim px-4 py-2">
      <Icon icon={Hourglass} size={18} tone="mutedOnTint" />
      <Text variant="label" tone="mutedOnTint" className="shrink">
        {canSpin(state) ? t('waitingForHost', { name }) : t('needsPicks', { count: MIN_PICKS })}
      </Text>
    </View>
  );
}

function VetoNote({
  state,
  member,
}: {
  state: UntimedState;
  member: LobbyMember;
}): ReactElement | null {
  const { t } = useTranslation('groups');
  const veto = vetoAwaitingAnswer(state, member);
  if (!veto) return null;
  const words = { label: veto.label, name: veto.struckBy ?? t('formerMember') };
  return (
    <Callout
      kind="warning"
      icon={Ban}
      message={t(member.seatedBy ? 'seatPickVetoed' : 'yourPickVetoed', words)}
    />
  );
}

function YourTurn({ state, viewer, onPickFor }: LobbyFooterProps): ReactElement {
  const { t } = useTranslation('groups');
  const pass = useMove(state.code, 'pass');
  return (
    <>
      <VetoNote state={state} member={viewer} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="max-w-full grow"
          label={t('addPick')}
          onPress={() => onPickFor(viewer)}
        />
        <Button
          className="max-w-full grow"
          variant="outline"
          label={t('pass')}
          busy={pass.isBusy}
          onPress={() => void pass.attempt({})}
        />
      </View>
    </>
  );
}

function SpinButton({ state, isNext }: { state: UntimedState; isNext: boolean }): ReactElement {
  const { t } = useTranslation('groups');
  const spin = useMove(state.code, 'spin');

  async function spinOnceSure(): Promise<void> {
    const awaited = stillAwaited(state);
    const isSure =
      awaited.length === 0 ||
      (await ask({
        title: t('spinEarlyTitle'),
        message: t('spinEarlyMessage', { count: awaited.length, names: listOfNames(awaited) }),
        yes: t('spinAnyway'),
        no: t('wait'),
      }));
    if (isSure) await spin.attempt(undefined);
  }

  return (
    <>
      {!canSpin(state) && (
        <Text variant="small" tone="muted" className="text-center">
          {t('needsPicks', { count: MIN_PICKS })}
        </Text>
      )}
      <Button
        variant={isNext ? 'primary' : 'secondary'}
        label={t('spin')}
        disabled={!canSpin(state)}
        busy={spin.isBusy}
        onPress={spinOnceSure}
      />
    </>
  );
}
