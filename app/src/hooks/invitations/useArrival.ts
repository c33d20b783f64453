import type { InvitationLink } from '@meal-decider/core/invitations/invitation';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { arrive } from '~/services/invitations/arrive';

import type { LiveInvitation } from './useInvitation';

interface Arrival {
  isUnderWay: boolean;
  error: unknown;
  retry(): void;
}

/** Sends a signed-in person on from an invitation: at once, and again when they press Continue. */
export function useArrival(link: InvitationLink, { kept, loading, page }: LiveInvitation): Arrival {
  const navigation = useNavigation();
  const isSignedIn = useCurrentUser() !== null;
  // Covered, it may be waiting for them to give their name.
  const isFocused = useIsFocused();
  const { mutate, status, data, error } = useMutation({ mutationFn: () => arrive(link) });

  const start = (): void =>
    mutate(undefined, {
      onSuccess: (screen) =>
        screen && navigation.dispatch(StackActions.replace(screen.name, screen.params)),
    });

  const hasPick = kept !== null;
  // What they began to type before the app loaded is theirs to finish.
  const isPicking = page === 'drafted' || (page === 'submitted' && !hasPick);
  const mayStart = isSignedIn && isFocused && !loading && !isPicking;
  const onReady = useEffectEvent(() => {
    if (hasPick || status === 'idle') start();
  });
  useEffect(() => {
    if (mayStart) onReady();
  }, [mayStart, hasPick]);

  const hasStayed = status === 'error' || (status === 'success' && !data && !hasPick);
  return { isUnderWay: isSignedIn && !hasStayed, error, retry: start };
}
