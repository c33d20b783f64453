import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '~/components/kit/Skeleton';
import { STANDBY_ID } from '~/invitation-page/form';

/** Waits, and leaves in front the first screen that the server wrote, if there is one. */
export function Standby({ isCovered }: { isCovered?: boolean }): ReactElement {
  return (
    <View id={STANDBY_ID} aria-hidden className="grow bg-surface p-4">
      {!isCovered && <Skeleton />}
    </View>
  );
}
