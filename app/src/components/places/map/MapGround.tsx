import { formatDistance, roundDistanceBelow } from '@meal-decider/core/places/distance';
import type { Size, Spot } from '@meal-decider/core/places/map-view';
import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { useSettings } from '~/hooks/settings/useSettings';
import { colors, fonts } from '~/theme/tokens';

interface MapGroundProps {
  size: Size;
  /** Pixels to a kilometre. */
  scale: number;
  /** The point that was searched from, which the rings go round. */
  centre: Spot | null;
  dots: (Spot & { id: string; isSelected: boolean })[];
}

const MAX_RING_GAP_PX = 130;
const MIN_RING_STEP_KM = 0.17;
const LABEL = { fill: colors.mutedOnTint, fontFamily: fonts.medium, fontSize: 11 };

/** What lies under the pins: distance rings or a scale, and dots for places that have no room for a pin. */
export function MapGround({ size, scale, centre, dots }: MapGroundProps): ReactElement {
  const { units } = useSettings();
  const stepKm = roundDistanceBelow(Math.max(MIN_RING_STEP_KM, MAX_RING_GAP_PX / scale), units);
  const gap = stepKm * scale;

  // Only the rings that cross the view are drawn, however far it has been dragged.
  const away = centre ? Math.hypot(centre.x - size.width / 2, centre.y - size.height / 2) : 0;
  const reach = Math.hypot(size.width, size.height) / 2;
  const first = Math.max(1, Math.ceil((away - reach) / gap));
  const rings = Array.from({ length: Math.ceil((2 * reach) / gap) }, (_, index) => first + index);

  return (
    // Out of the flow, or its last size would keep the map from shrinking.
    <Svg width={size.width} height={size.height} style={{ position: 'absolute' }} aria-hidden>
      {centre ? (
        <>
          {rings.map((ring) => (
            <Fragment key={ring}>
              <Circle
                cx={centre.x}
                cy={centre.y}
                r={ring * gap}
                fill="none"
                stroke={colors.muted}
                strokeOpacity={0.4}
                strokeDasharray="4 4"
              />
              <Text x={centre.x} y={centre.y - ring * gap - 4} textAnchor="middle" {...LABEL}>
                {formatDistance(ring * stepKm, units)}
              </Text>
            </Fragment>
          ))}
          <Circle
            cx={centre.x}
            cy={centre.y}
            r={8}
            fill={colors.ink}
            stroke={colors.surface}
            strokeWidth={3}
          />
        </>
      ) : (
        <>
          <Path d={`M12 ${size.height - 16}v5h${gap}v-5`} fill="none" stroke={colors.mutedOnTint} />
          <Text x={16} y={size.height - 17} {...LABEL}>
            {formatDistance(stepKm, units)}
          </Text>
        </>
      )}
      {dots.map(({ id, x, y, isSelected }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={4}
          fill={isSelected ? colors.ink : colors.primary}
          stroke={colors.surface}
        />
      ))}
    </Svg>
  );
}
