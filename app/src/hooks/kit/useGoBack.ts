import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves the screen; with nothing behind it, for the wheel. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  }, [navigation]);
}
