const CIRCLE_LINK = /\/circle\/([0-9a-f]{32})(?![0-9a-z])/i;

const rootOf = (publicUrl: string): string => publicUrl.replace(/\/$/, '');

/** With its key, a spin's link shows the invitation before sign-in. Six characters can be guessed. */
export function inviteLink(publicUrl: string, code: string, key?: string): string {
  return `${rootOf(publicUrl)}/join/${code}${key ? `?key=${key}` : ''}`;
}

export function circleLink(publicUrl: string, key: string): string {
  return `${rootOf(publicUrl)}/circle/${key}`;
}

/** The key of a circle's link, in pasted or scanned text. */
export function readCircleKey(text: string): string | null {
  return CIRCLE_LINK.exec(text)?.[1]?.toLowerCase() ?? null;
}
