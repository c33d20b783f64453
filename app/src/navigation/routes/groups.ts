import { deferred } from '~/components/kit/deferred';

import { outOfAddress } from '../outOfAddress';
import type { ScreenTable } from '../screenTable';

export interface GroupsParams {
  /** `starting` opens the new group's sheet, also after the sign-in that it took. */
  GroupSpins: { starting?: boolean } | undefined;
  Lobby: { code: string; key?: string; replay?: boolean };
  Circle: { id: string };
  CircleSettings: { id: string };
}

export const groupsScreens: ScreenTable<GroupsParams> = {
  GroupSpins: {
    component: deferred(
      async () => (await import('~/screens/groups/GroupSpinsScreen')).GroupSpinsScreen
    ),
    link: { path: 'groups', ...outOfAddress('starting') },
  },
  // A lobby's address is its invitation link.
  Lobby: {
    component: deferred(async () => (await import('~/screens/groups/LobbyScreen')).LobbyScreen),
    link: { path: 'join/:code', ...outOfAddress('replay') },
  },
  Circle: {
    component: deferred(async () => (await import('~/screens/circles/CircleScreen')).CircleScreen),
    link: 'circles/:id',
  },
  CircleSettings: {
    component: deferred(
      async () => (await import('~/screens/circles/CircleSettingsScreen')).CircleSettingsScreen
    ),
    link: 'circles/:id/settings',
  },
};
