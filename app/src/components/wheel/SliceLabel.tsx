import type { Choice } from '@meal-decider/core/food/choice';
import {
  pointAt,
  sliceAngle,
  sliceTone,
  wrapAngle,
  type SliceTone,
} from '@meal-decider/core/wheel/geometry';
import { LINE_HEIGHT } from '@meal-decider/core/wheel/label-fit';
import { layOutSlice, wheelFrame } from '@meal-decider/core/wheel/layout';
import { useMemo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { FoodPicture } from '~/components/food/FoodPicture';
import { Text } from '~/components/kit/Text';
import type { Tone } from '~/theme/tokens';

const INK: Record<SliceTone, Tone> = {
  primary: 'onDark',
  ink: 'onDark',
  accent: 'ink',
  primaryTint: 'ink',
};
/** Widths are estimates, so the box is wider than the text: a wide font must not wrap or clip. */
const SLACK = 1.5;

interface SliceLabelProps {
  choice: Choice;
  index: number;
  count: number;
  size: number;
  restsAt: number;
}

/** A slice's words and picture. They are views, since SVG text on phones cannot shape Arabic. */
export function SliceLabel({ choice, index, count, size, restsAt }: SliceLabelProps): ReactElement {
  const { lines, fontSize, reads, width, height, distance, picture } = useMemo(
    () => layOutSlice(choice, count, wheelFrame(size)),
    [choice, count, size]
  );
  const angle = sliceAngle(index, count);

  const place = (from: number, boxWidth: number, boxHeight: number, turn: number): ViewStyle => {
    const { x, y } = pointAt(angle, from);
    return {
      position: 'absolute',
      left: size / 2 + x - boxWidth / 2,
      top: size / 2 + y - boxHeight / 2,
      width: boxWidth,
      height: boxHeight,
      transform: [{ rotate: `${turn}deg` }],
    };
  };

  // Turned so that it is the right way up where the wheel comes to rest.
  const baseline = reads === 'along' ? angle - 90 : angle;
  const tilt = wrapAngle(baseline + restsAt);
  const turn = tilt > 76 && tilt <= 256 ? baseline + 180 : baseline;

  return (
    <>
      <View style={place(distance, width * SLACK, height, turn)}>
        <Text
          variant="strong"
          tone={INK[sliceTone(index, count)]}
          allowFontScaling={false}
          style={{
            fontSize,
            lineHeight: fontSize * LINE_HEIGHT,
            textAlign: 'center',
            includeFontPadding: false,
          }}>
          {lines.join('\n')}
        </Text>
      </View>
      {picture && (
        <View
          className="items-center justify-center rounded-full bg-surface"
          style={place(picture.distance, picture.size, picture.size, -restsAt)}>
          <FoodPicture picture={picture.name} size={Math.round(picture.size * 0.72)} />
        </View>
      )}
    </>
  );
}
