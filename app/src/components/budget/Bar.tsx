import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors, type Tone } from '~/theme/tokens';

const HEIGHT = 10;

/** Decoration for a figure that stands beside it in words. `share` runs from 0 to 1. */
export function Bar({ share, tone }: { share: number; tone: Tone }): ReactElement {
  const filled = share > 0 ? Math.min(Math.max(share * 100, 3), 100) : 0;
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.surfaceDim} />
        <Rect width={`${filled}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors[tone]} />
      </Svg>
    </View>
  );
}
