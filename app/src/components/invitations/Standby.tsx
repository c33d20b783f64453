import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '~/components/kit/Skeleton';
import { STANDBY_ID } from '~/invitation-page/form';

/** Waits, and leaves in front the first screen that the server wrote, if there is one. */
export function Standby({ isCovered }: { isCovered?: boolean }): ReactElement {
  // A screen above this one, such as sign-in, must not be hidden by it.
  const isFocused = useIsFocused();
  return (
    <View id={isFocused ? STANDBY_ID : undefined} aria-hidden className="grow bg-surface p-4">
      {!isCovered && <Skeleton />}
    </View>
  );
}
