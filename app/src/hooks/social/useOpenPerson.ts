import { StackActions, useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '~/hooks/account/useCurrentUser';

/** Pushes, so that Back returns from one person's page to the one before it. */
export function useOpenPerson(): (handle: string) => void {
  const navigation = useNavigation();
  const ownHandle = useCurrentUser()?.handle;
  // Your own page names no handle, since you can change that while it is open.
  return (handle) =>
    navigation.dispatch(StackActions.push('Person', handle === ownHandle ? undefined : { handle }));
}
