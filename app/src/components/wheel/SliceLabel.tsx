import type { Choice } from '@meal-decider/core/food/choice';
import {
  pointAt,
  sliceAngle,
  wrapAngle,
  type Point,
  type SliceTone,
} from '@meal-decider/core/wheel/geometry';
import { LINE_HEIGHT } from '@meal-decider/core/wheel/label-fit';
import { layOutSlice, wheelFrame, type Spot } from '@meal-decider/core/wheel/layout';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { FoodPicture } from '~/components/food/FoodPicture';
import { Text } from '~/components/kit/Text';
import { colors, type Tone } from '~/theme/tokens';

import { OwnerAvatar } from './OwnerAvatar';

const INK: Record<SliceTone, Tone> = {
  primary: 'onDark',
  ink: 'onDark',
  accent: 'ink',
  primaryTint: 'ink',
};
/** Widths are estimates, so the box is wider than the text: a wide font must not wrap or clip. */
const SLACK = 1.5;

/** A person, as far as their avatar needs. */
export interface Owner {
  name: string;
  photoUrl?: string | null;
  color?: string;
  /** They did not answer, and the slice is one of their usuals. */
  standsIn?: boolean;
}

interface SliceLabelProps {
  choice: Choice;
  owners?: readonly Owner[];
  tone: SliceTone;
  index: number;
  count: number;
  size: number;
  uprightAt: number;
}

/** A slice's words, picture and owners. They are views, since SVG text on phones cannot shape Arabic. */
export const SliceLabel = memo(function SliceLabel({
  choice,
  owners = [],
  tone,
  index,
  count,
  size,
  uprightAt,
}: SliceLabelProps): ReactElement {
  const ownerCount = owners.length;
  const { lines, fontSize, reads, width, height, distance, picture, avatars } = useMemo(
    () => layOutSlice(choice, count, wheelFrame(size), ownerCount),
    [choice, count, size, ownerCount]
  );
  const angle = sliceAngle(index, count);

  const place = ({ x, y }: Point, boxWidth: number, boxHeight: number, turn: number): ViewStyle => {
    return {
      position: 'absolute',
      left: size / 2 + x - boxWidth / 2,
      top: size / 2 + y - boxHeight / 2,
      width: boxWidth,
      height: boxHeight,
      transform: [{ rotate: `${turn}deg` }],
    };
  };

  const disc = (spot: Spot): ViewStyle[] => [
    styles.disc,
    place(pointAt(angle + spot.offset, spot.distance), spot.size, spot.size, -uprightAt),
  ];

  // Turned so that it is the right way up where the wheel comes to rest.
  const baseline = reads === 'along' ? angle - 90 : angle;
  const tilt = wrapAngle(baseline + uprightAt);
  const turn = tilt > 76 && tilt <= 256 ? baseline + 180 : baseline;

  return (
    <>
      <View style={place(pointAt(angle, distance), width * SLACK, height, turn)}>
        <Text
          variant="strong"
          tone={INK[tone]}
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
        <View style={disc(picture)}>
          <FoodPicture picture={picture.name} size={Math.round(picture.size * 0.72)} />
        </View>
      )}
      {owners.map(
        (owner, nth) =>
          avatars[nth] && (
            <View key={nth} testID="slice-owner" style={disc(avatars[nth])}>
              <OwnerAvatar {...owner} size={avatars[nth].size - 3} />
            </View>
          )
      )}
    </>
  );
});

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    backgroundColor: colors.surface,
  },
});
