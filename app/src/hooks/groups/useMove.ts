import type { UntimedState } from '@meal-decider/core/groups/state';
import { useMutation } from '@tanstack/react-query';

import { makeMove, type Moves } from '~/api/groups';
import { showFailure } from '~/hooks/kit/notices';
import { receiveState } from '~/services/groups/lobbies';

interface Move<Body> {
  /** Rejects if the move fails, for a form that shows the reason itself. */
  submit: (body: Body) => Promise<UntimedState>;
  /** Says in a notice why the move failed, and then gives nothing. */
  attempt: (body: Body) => Promise<UntimedState | undefined>;
  isBusy: boolean;
}

/** One of the things that can be done in a lobby. Its answer shows at once. */
export function useMove<Name extends keyof Moves>(code: string, name: Name): Move<Moves[Name]> {
  const { mutateAsync: submit, isPending } = useMutation({
    mutationFn: (body: Moves[Name]) => receiveState(() => makeMove(code, name, body)),
  });
  return {
    submit,
    attempt: (body) => submit(body).catch((error) => void showFailure(error)),
    isBusy: isPending,
  };
}
