import { hasRoom, progressOf } from '@meal-decider/core/groups/lobby';
import type { LobbyMember, UntimedState } from '@meal-decider/core/groups/state';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Leaf from 'lucide-react-native/icons/leaf';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { IconButton } from '~/components/kit/IconButton';
import { InnerFrame } from '~/layouts/InnerFrame';
import { useColumnWidth } from '~/theme/sizes';

import { DietSheet } from './DietSheet';
import { GroupMenu } from './GroupMenu';
import { GroupWheel } from './GroupWheel';
import { InviteCard } from './InviteCard';
import { LobbyFooter } from './LobbyFooter';
import { InvitedRow, MemberRow } from './MemberRow';
import { OpenInApp } from './OpenInApp';
import { PickSheet } from './PickSheet';
import { RuleBadges } from './RuleBadges';
import { SeatSheet } from './SeatSheet';
import { StruckPicks } from './StruckPicks';
import { Tally } from './Tally';

/** Beyond this many slices the wheel grows, so that its labels stay readable. */
const SMALL_WHEEL_SLICES = 8;

type OpenSheet = { kind: 'menu' | 'seat' | 'diet' } | { kind: 'pick'; memberId: string };

interface OpenLobbyProps {
  state: UntimedState;
  viewerId: string;
  banner: ReactNode;
  onLeave: () => void;
}

export function OpenLobby({ state, viewerId, banner, onLeave }: OpenLobbyProps): ReactElement {
  const { t } = useTranslation('groups');
  const width = useColumnWidth();
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);
  const pickFor = ({ id }: LobbyMember): void => setSheet({ kind: 'pick', memberId: id });

  const { code, members, picks } = state;
  const viewer = members.find(({ userId }) => userId === viewerId);
  const chooser = members.find(({ id }) => sheet?.kind === 'pick' && id === sheet.memberId);

  return (
    <InnerFrame
      title={state.title}
      action={
        <IconButton
          icon={Ellipsis}
          tone="ink"
          label={t('groupMenu')}
          onPress={() => setSheet({ kind: 'menu' })}
        />
      }
      footer={
        <>
          {banner}
          {viewer && <LobbyFooter state={state} viewer={viewer} onPickFor={pickFor} />}
        </>
      }>
      <InviteCard state={state} />
      <RuleBadges state={state} />
      <GroupWheel picks={picks} size={width * (picks.length > SMALL_WHEEL_SLICES ? 0.82 : 0.52)} />
      <View>
        <View aria-live="polite">
          <SectionTitle
            title={t('picked', progressOf(state))}
            action={
              state.hostId === viewerId &&
              hasRoom(state) && (
                <Button
                  variant="text"
                  className="-me-2"
                  icon={UserPlus}
                  label={t('addSeat')}
                  onPress={() => setSheet({ kind: 'seat' })}
                />
              )
            }
          />
        </View>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            {...{ state, member, viewerId }}
            onPick={() => pickFor(member)}
          />
        ))}
        {state.invited.map((guest) => (
          <InvitedRow key={guest.id} {...{ state, guest, viewerId }} />
        ))}
      </View>
      <StruckPicks struck={state.struck} />
      <Tally state={state} isRevealed={false} />
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Button
          variant="text"
          className="max-w-full"
          icon={Leaf}
          label={t(viewer?.diets.length ? 'changeDiet' : 'shareDiet')}
          onPress={() => setSheet({ kind: 'diet' })}
        />
        <OpenInApp code={code} />
      </View>

      {chooser && <PickSheet key={chooser.id} state={state} member={chooser} onClose={close} />}
      {sheet?.kind === 'seat' && <SeatSheet code={code} onAdded={pickFor} onClose={close} />}
      {sheet?.kind === 'diet' && (
        <DietSheet code={code} shared={viewer?.diets ?? []} onClose={close} />
      )}
      {sheet?.kind === 'menu' && <GroupMenu {...{ state, viewerId, onLeave }} onClose={close} />}
    </InnerFrame>
  );
}
