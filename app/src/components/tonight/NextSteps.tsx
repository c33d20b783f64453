import { canSpin, choiceOf, powersOver } from '@meal-decider/core/groups/lobby';
import type { LobbyMember } from '@meal-decider/core/groups/state';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Icon } from '~/components/kit/Icon';
import { PickChip } from '~/components/picker/PickChips';
import { ChoicePicture } from '~/components/wheel/ChoicePicture';
import { useReminder } from '~/hooks/circles/reminders';
import { useDecision } from '~/hooks/groups/useDecision';
import { useTakeOver } from '~/hooks/groups/useTakeOver';
import { shareText } from '~/hooks/kit/sharing';
import type { Lobby } from '~/services/groups/lobbies';
import { nudgeText } from '~/utils/groups/invitations';
import { mayNudge } from '~/utils/groups/progress';

interface NextStepsProps {
  lobby: Lobby;
  viewer: LobbyMember;
  viewerId: string;
  /** Opens the picker, for a seat or else for the viewer. */
  onPick: (forId?: string) => void;
}

/** The viewer's own answer, and what they can do to bring the spin on. */
export function NextSteps({ lobby, viewer, viewerId, onPick }: NextStepsProps): ReactElement {
  const { t } = useTranslation(['groups', 'circles']);
  const navigation = useNavigation();
  const { state } = lobby;
  const decision = useDecision(state);
  const takeOver = useTakeOver(lobby, viewerId);
  const reminder = useReminder(state.circleId ?? state.id);
  const own = state.picks.find(({ memberId }) => memberId === viewer.id);
  const ownLabel = own?.label ?? t('pass');
  const seat = state.members.find(
    (member) => member.turn === 'choosing' && powersOver(state, viewerId, member).choose
  );
  const decides = state.hostId === viewerId && decision && (decision.isDue || canSpin(state));

  async function decide(): Promise<void> {
    await decision?.onPress();
    navigation.navigate('Lobby', { code: state.code });
  }

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {viewer.turn !== 'sittingOut' && (
        <PickChip
          isChosen
          label={ownLabel}
          spokenLabel={t('changePick', { label: ownLabel })}
          leading={own && <ChoicePicture choice={choiceOf(own)} size={22} />}
          onPress={() => onPick()}
        />
      )}
      {seat && (
        <PickChip
          label={t('pickFor', { name: seat.displayName })}
          onPress={() => onPick(seat.id)}
        />
      )}
      {mayNudge(state, viewerId) && (
        <PickChip
          label={t('nudge')}
          leading={<Icon icon={BellRing} size={18} />}
          onPress={() => shareText(nudgeText(state))}
        />
      )}
      {state.circleId && state.spinAt && reminder.isUndecided && (
        <PickChip
          label={t('circles:reminder.nextTime')}
          leading={<Icon icon={Bell} size={18} />}
          onPress={() => reminder.turn(true)}
        />
      )}
      {takeOver && (
        <Button compact className="max-w-full grow" label={t('takeOver')} onPress={takeOver} />
      )}
      {decides && (
        <Button
          compact
          className="max-w-full grow"
          {...decision}
          variant={decision.isDue ? 'primary' : 'light'}
          onPress={decide}
        />
      )}
    </View>
  );
}
