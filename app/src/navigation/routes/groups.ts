import { StillToCome } from '~/screens/StillToCome';

import type { ScreenTable } from '../screenTable';

export interface GroupsParams {
  GroupSpins: undefined;
  Lobby: { code: string };
}

export const groupsScreens: ScreenTable<GroupsParams> = {
  GroupSpins: { component: StillToCome, link: 'groups' },
  Lobby: { component: StillToCome, link: 'join/:code' },
};
