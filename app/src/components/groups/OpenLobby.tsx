import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { IconButton } from '~/components/kit/IconButton';
import { DecisionWheel } from '~/components/wheel/DecisionWheel';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { Lobby } from '~/services/groups/lobbies';
import { useColumnWidth } from '~/theme/sizes';
import { slicesOf } from '~/utils/groups/faces';

import { DietSheet } from './DietSheet';
import { GroupMenu } from './GroupMenu';
import { InviteCard } from './InviteCard';
import { LobbyBadges } from './LobbyBadges';
import { LobbyFooter } from './LobbyFooter';
import { LobbyPeople } from './LobbyPeople';
import { OwnPick } from './OwnPick';
import { PickSheet } from './PickSheet';
import { SpinInviteSheet } from './SpinInviteSheet';
import { SpinSeatSheet } from './SpinSeatSheet';
import { StatusCard } from './StatusCard';
import { StruckPicks } from './StruckPicks';
import { Tally } from './Tally';
import { TimerSheet } from './TimerSheet';

/** Beyond this many slices the wheel grows, so that its labels stay readable. */
const SMALL_WHEEL_SLICES = 8;

type SheetName = 'menu' | 'seat' | 'diet' | 'timer' | 'invite' | 'pick';

interface OpenLobbyProps {
  lobby: Lobby;
  viewerId: string;
  banner: ReactNode;
  onLeave: () => void;
}

export function OpenLobby({ lobby, viewerId, banner, onLeave }: OpenLobbyProps): ReactElement {
  const { t } = useTranslation('groups');
  const room = Math.min(useColumnWidth(), useWindowDimensions().height / 2);
  const [sheet, setSheet] = useState<{ name: SheetName; forId?: string }>();
  const open = (name: SheetName): void => setSheet({ name });
  const pickFor = (forId?: string): void => setSheet({ name: 'pick', forId });
  const close = (): void => setSheet(undefined);

  const { state } = lobby;
  const { code, members, invited, picks } = state;
  const viewer = members.find(({ userId }) => userId === viewerId);
  const isAlone = invited.length === 0 && members.every(({ userId: id }) => !id || id === viewerId);
  const invites = isAlone && !state.locked;
  const wheelSize = Math.round(room * (picks.length > SMALL_WHEEL_SLICES ? 0.72 : 0.58));

  return (
    <InnerFrame
      title={state.title}
      scroll={false}
      action={
        <IconButton icon={Share2} tone="ink" label={t('share')} onPress={() => open('invite')} />
      }>
      <ScrollView className="flex-1" contentContainerClassName="gap-2.5 px-4 pb-6 pt-2">
        {invites && <InviteCard state={state} onEnlarge={() => open('invite')} />}
        {(!invites || state.spinAt) && <StatusCard lobby={lobby} viewerId={viewerId} />}
        <LobbyBadges state={state} />
        <Tally state={state} viewerId={viewerId} isRevealed={false} />
        <DecisionWheel slices={slicesOf({ picks, members })} size={wheelSize} />
        <OwnPick state={state} viewerId={viewerId} onOther={() => open('pick')} />
        <LobbyPeople state={state} viewerId={viewerId} onPickFor={pickFor} onOpen={open} />
        <StruckPicks struck={state.struck} />
      </ScrollView>
      <LobbyFooter {...{ lobby, viewerId, banner }} onPickFor={pickFor} />

      {sheet?.name === 'pick' && (
        <PickSheet {...{ state, viewerId }} forId={sheet.forId} onClose={close} />
      )}
      {sheet?.name === 'menu' && (
        <GroupMenu {...{ state, viewerId, onLeave }} onOpen={open} onClose={close} />
      )}
      {sheet?.name === 'seat' && <SpinSeatSheet state={state} onAdded={pickFor} onClose={close} />}
      {sheet?.name === 'timer' && <TimerSheet state={state} onClose={close} />}
      {sheet?.name === 'invite' && <SpinInviteSheet state={state} onClose={close} />}
      {sheet?.name === 'diet' && viewer && (
        <DietSheet code={code} member={viewer} onClose={close} />
      )}
    </InnerFrame>
  );
}
