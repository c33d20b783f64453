import { vetoAwaitingAnswer } from '@meal-decider/core/groups/lobby';
import type { LobbyMember, UntimedState } from '@meal-decider/core/groups/state';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '~/components/kit/Callout';

interface VetoNoteProps {
  state: UntimedState;
  member: LobbyMember;
}

/** Says that a member's pick was struck, until they answer again. */
export function VetoNote({ state, member }: VetoNoteProps): ReactElement | null {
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
