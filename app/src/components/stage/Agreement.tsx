import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { ChoicePicture } from '~/components/wheel/ChoicePicture';
import type { Verdict } from '~/components/wheel/ResultSummary';

const MAX_AVATARS = 8;

/** Stands in for the wheel when everyone picked the same: the dish, with all of them around it. */
export function Agreement({ choice, winners = [] }: Verdict): ReactElement {
  const size = Math.round(Math.min(220, useWindowDimensions().height * 0.22));
  return (
    <View aria-hidden className="flex-1 items-center justify-center pb-3">
      <View
        className="items-center justify-center rounded-full border-4 border-accent bg-surface"
        style={{ width: size, height: size }}>
        <ChoicePicture choice={choice} size={Math.round(size * 0.62)} />
      </View>
      <View className="-mt-5 flex-row ps-2">
        {winners.slice(0, MAX_AVATARS).map((winner, nth) => (
          <View key={nth} className="-ms-2 rounded-full border-2 border-surface">
            <Avatar {...winner} size={40} />
          </View>
        ))}
      </View>
    </View>
  );
}
