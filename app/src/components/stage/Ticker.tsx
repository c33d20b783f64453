import type { Flight, Tick } from '@meal-decider/core/wheel/flight';
import { sliceUnderPointer } from '@meal-decider/core/wheel/geometry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '~/components/kit/Text';
import { OwnerAvatar } from '~/components/wheel/OwnerAvatar';
import type { Slice } from '~/components/wheel/WheelFace';
import { useTicks } from '~/hooks/wheel/useTicks';
import { feelTick } from '~/utils/wheel/haptics';

interface TickerProps {
  slices: readonly Slice[];
  flight: Flight;
  ticks: readonly Tick[];
}

/** The name under the pointer. It is all that renders while the wheel turns. */
export function Ticker({ slices, flight, ticks }: TickerProps): ReactElement {
  const { t } = useTranslation('wheel');
  const [shown, setShown] = useState(() => sliceUnderPointer(flight.from, slices.length));

  useTicks(flight, ticks, ({ slice }) => {
    setShown(slice);
    feelTick();
  });

  const { choice, owners } = slices[shown] ?? {};
  return (
    <View aria-hidden style={styles.ticker}>
      <View style={styles.name}>
        {owners?.[0] && <OwnerAvatar {...owners[0]} size={40} />}
        <Text
          testID="spin-ticker"
          variant="display"
          tone="onDark"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.label}>
          {choice?.label}
        </Text>
      </View>
      <Text variant="small" tone="mutedOnDark" allowFontScaling={false} style={styles.caption}>
        {t(owners?.[0]?.standsIn ? 'standInUnderPointer' : 'underPointer')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ticker: { paddingHorizontal: 16 },
  name: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  label: { flexShrink: 1, fontSize: 28, lineHeight: 36 },
  caption: { textAlign: 'center', fontSize: 14, lineHeight: 20 },
});
