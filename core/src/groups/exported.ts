import { memberFor, type Group } from './group';

/** One account's own part in a group, for their data export. It holds nobody else's words. */
export function exportedGroup(group: Group, userId: string): Record<string, unknown> {
  const member = memberFor(group, userId);
  return {
    code: group.code,
    createdAt: new Date(group.createdAt).toISOString(),
    titleYouWrote: group.titleAuthorId === userId ? group.title : null,
    standing: member?.standing ?? null,
    saidAnythingIsFine: member?.passed ?? false,
    usedVeto: member?.vetoSpent ?? false,
    sharedDiets: member?.diets ?? [],
    peopleYouAdded: group.members.flatMap(({ seat }) =>
      seat?.addedBy === userId ? seat.name : []
    ),
    picksYouEntered: group.picks
      .filter(({ authorId }) => authorId === userId)
      .map(({ id, choice, struck, standIn }) => ({
        ...choice,
        vetoed: struck,
        stoodIn: standIn,
        won: id === group.resultPickId,
      })),
  };
}
