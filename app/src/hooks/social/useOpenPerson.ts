import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes, so that Back returns from one person's page to the one before it. */
export function useOpenPerson(): (handle: string) => void {
  const navigation = useNavigation();
  return (handle) => navigation.dispatch(StackActions.push('Person', { handle }));
}
