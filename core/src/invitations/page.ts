import type { Invitation, InvitationLink } from './invitation';

/** The web build's module that writes an invitation's first screen, for the server to import. */
export const PAGE_RENDERER_FILE = 'invitation-page.mjs';

export interface PageRequest {
  /** The web app's index.html. */
  shell: string;
  link: InvitationLink;
  invitation: Invitation;
  publicUrl: string;
  /** Opens the same link in the phone app, where the visitor's phone can. */
  appUrl?: string;
}

export interface PageRenderer {
  renderPage(request: PageRequest): string;
  /** The page's inline script, which its content security policy must allow. */
  script: string;
}
