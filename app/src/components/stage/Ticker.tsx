import type { Flight, Tick } from '@meal-decider/core/wheel/flight';
import { sliceUnderPointer } from '@meal-decider/core/wheel/geometry';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { Text } from '~/components/kit/Text';
import type { Slice } from '~/components/wheel/WheelFace';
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

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // One timer at a time, so that ticks which a busy moment held up do not come in a burst.
    function awaitTick(notBefore: number): void {
      const elapsed = Date.now() - flight.startsAt;
      const next = ticks.find(({ afterMs }) => afterMs > Math.max(elapsed, notBefore));
      const passed = ticks.findLast(({ afterMs }) => afterMs <= Math.max(elapsed, notBefore));
      if (passed) setShown(passed.slice);
      if (!next) return;
      timer = setTimeout(() => {
        feelTick();
        awaitTick(next.afterMs);
      }, next.afterMs - elapsed);
    }
    awaitTick(0);
    return () => clearTimeout(timer);
  }, [flight, ticks]);

  const { choice, owners } = slices[shown] ?? {};
  return (
    <View aria-hidden style={styles.ticker}>
      <View style={styles.name}>
        {owners?.[0] && <Avatar {...owners[0]} size={40} />}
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
        {t('underPointer')}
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
