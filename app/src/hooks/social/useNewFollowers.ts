import { useQuery } from '@tanstack/react-query';

import { fetchPeople } from '~/api/social';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';

import { SOCIAL } from './socialCache';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** How many followers wait to be accepted, up to a page of them. */
export function useNewFollowerCount(): number {
  const enabled = useCurrentUser() !== null;
  const { data, refetch } = useQuery({
    queryKey: [SOCIAL, 'newFollowers'],
    queryFn: () => fetchPeople({ list: 'new-followers' }),
    enabled,
  });
  useRefetchOnFocus(enabled ? refetch : null);
  return data?.people.length ?? 0;
}
