import type { UntimedState } from '@meal-decider/core/groups/state';
import { useMutation } from '@tanstack/react-query';

import { makeMove, type Moves } from '~/api/groups';
import { refreshGroups } from '~/services/groups/groupQueries';
import { receiveState } from '~/services/groups/lobbies';

interface Move<Body> {
  submit: (body: Body) => Promise<UntimedState>;
  isBusy: boolean;
}

/** One of the things that can be done in a lobby. Its answer shows at once. */
export function useMove<Name extends keyof Moves>(code: string, name: Name): Move<Moves[Name]> {
  const { mutateAsync: submit, isPending } = useMutation({
    mutationFn: (body: Moves[Name]) => receiveState(() => makeMove(code, name, body)),
    // A refusal often means that what is shown has gone out of date.
    onSettled: refreshGroups,
  });
  return { submit, isBusy: isPending };
}
