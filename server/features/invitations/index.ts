import type { Feature } from '../../platform/feature';
import { appLinkRoutes } from './app-links';
import { invitationPages, invitationRoutes } from './routes';

/** What a spin's or a circle's link shows before sign-in. It stores nothing. */
export const invitations: Feature = {
  name: 'invitations',
  routes: invitationRoutes,
  pages(web, platform) {
    web.register((scope) => invitationPages(scope, platform));
    appLinkRoutes(web, platform.settings);
  },
};
