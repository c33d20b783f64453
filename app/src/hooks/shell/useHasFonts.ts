import { useFonts } from 'expo-font';

import { fonts } from '~/theme/tokens';

const FILES = {
  [fonts.regular]: require('../../../generated/Roboto_400Regular.ttf') as number,
  [fonts.medium]: require('../../../generated/Roboto_500Medium.ttf') as number,
  [fonts.bold]: require('../../../generated/Roboto_700Bold.ttf') as number,
};

/** If they fail to load, text is drawn in the system's font. */
export function useHasFonts(): boolean {
  const [isLoaded, failure] = useFonts(FILES);
  return isLoaded || failure !== null;
}
