import { deferred } from '~/components/kit/deferred';
import { CircleLinkScreen, SpinLinkScreen } from '~/screens/invitations/linkScreens';

import { outOfAddress } from '../outOfAddress';
import type { ScreenTable } from '../screenTable';

export interface GroupsParams {
  /** `starting` opens the new group's sheet, also after the sign-in that it took. */
  GroupSpins: { starting?: boolean } | undefined;
  Lobby: { code: string; key?: string; replay?: boolean };
  CircleInvitation: { key: string };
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
  Lobby: {
    component: SpinLinkScreen,
    link: { path: 'join/:code', ...outOfAddress('replay') },
  },
  CircleInvitation: { component: CircleLinkScreen, link: 'circle/:key' },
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
