import { MIN_PICKS } from '@meal-decider/core/groups/limits';
import { canSpin, stillAwaited } from '@meal-decider/core/groups/lobby';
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
  onPick: () => void;
}

/** The viewer's next step: pick, spin or wait. */
export function LobbyFooter({ state, viewer, onPick }: LobbyFooterProps): ReactElement {
  const { t } = useTranslation('groups');
  const isChoosing = viewer.turn === 'choosing';
  const isHost = state.hostId === viewer.userId;
  const host = state.members.find(({ userId }) => userId === state.hostId);
  return (
    <>
      {isChoosing && <YourTurn {...{ state, viewer, onPick }} />}
      {isHost && (!isChoosing || canSpin(state)) && (
        <SpinButton state={state} isNext={!isChoosing} />
      )}
      {!isHost && !isChoosing && (
        <View
          role="status"
          className="min-h-12 flex-row items-center justify-center gap-2 rounded-sheet bg-mist px-4 py-2">
          <Icon icon={Hourglass} size={18} tone="slate" />
          <Text variant="label" tone="slate" className="shrink">
            {t('waitingForHost', { name: host?.displayName ?? '' })}
          </Text>
        </View>
      )}
    </>
  );
}

function YourTurn({ state, viewer, onPick }: LobbyFooterProps): ReactElement {
  const { t } = useTranslation('groups');
  const pass = useMove(state.code, 'pass');
  const vetoed = state.struck.filter(({ memberId }) => memberId === viewer.id).at(-1);
  return (
    <>
      {vetoed && (
        <Callout
          kind="warning"
          icon={Ban}
          message={t('yourPickVetoed', {
            label: vetoed.label,
            name: vetoed.struckBy ?? t('formerMember'),
          })}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button className="max-w-full grow" label={t('addPick')} onPress={onPick} />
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
        <Text variant="small" tone="grey" className="text-center">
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
