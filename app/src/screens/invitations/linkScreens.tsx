import type { ReactElement } from 'react';

import { Standby } from '~/components/invitations/Standby';
import { deferred } from '~/components/kit/deferred';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import type { ScreenProps } from '~/navigation/screenTable';

const Invitation = deferred(
  async () => (await import('./InvitationScreen')).InvitationScreen,
  <Standby />
);
const Lobby = deferred(async () => (await import('~/screens/groups/LobbyScreen')).LobbyScreen);

/** A lobby's address is its invitation link, without the key. */
export function SpinLinkScreen({ route }: ScreenProps<'Lobby'>): ReactElement {
  const { code, key } = route.params;
  const user = useCurrentUser();
  return user && !key ? (
    <Lobby route={route} viewerId={user.id} />
  ) : (
    <Invitation link={{ kind: 'spin', code, key }} />
  );
}

export function CircleLinkScreen({ route }: ScreenProps<'CircleInvitation'>): ReactElement {
  return <Invitation link={{ kind: 'circle', key: route.params.key }} />;
}
