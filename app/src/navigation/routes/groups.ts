import { deferred } from '~/components/kit/deferred';

import type { ScreenTable } from '../screenTable';

export interface GroupsParams {
  GroupSpins: undefined;
  Lobby: { code: string };
}

export const groupsScreens: ScreenTable<GroupsParams> = {
  GroupSpins: {
    component: deferred(
      async () => (await import('~/screens/groups/GroupSpinsScreen')).GroupSpinsScreen
    ),
    link: 'groups',
  },
  // A lobby's address is its invitation link.
  Lobby: {
    component: deferred(async () => (await import('~/screens/groups/LobbyScreen')).LobbyScreen),
    link: 'join/:code',
  },
};
