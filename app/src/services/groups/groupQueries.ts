import { serverCache } from '~/api/serverCache';

/** The key of anything about a person's groups and circles but a lobby, which has its own watch. */
export const groupsKey = (...parts: (string | undefined)[]): unknown[] => ['groups', ...parts];

/** Reads again what is on screen, and the rest when it is next shown. */
export function refreshGroups(): void {
  void serverCache().invalidateQueries({ queryKey: groupsKey() });
}
