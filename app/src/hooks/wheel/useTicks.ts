import type { Flight, Tick } from '@meal-decider/core/wheel/flight';
import { useEffect, useEffectEvent } from 'react';

/** Calls back at each of a flight's ticks. Those that a busy moment holds up come as one. */
export function useTicks(
  flight: Flight | undefined,
  ticks: readonly Tick[] | undefined,
  onTick: (tick: Tick) => void
): void {
  const notify = useEffectEvent(onTick);
  const startsAt = flight?.startsAt;
  useEffect(() => {
    if (startsAt === undefined || !ticks) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const elapsed = (): number => Date.now() - startsAt;
    const awaitTickAfter = (ms: number): void => {
      const next = ticks.find(({ afterMs }) => afterMs > ms);
      if (!next) return;
      timer = setTimeout(() => {
        const now = Math.max(elapsed(), next.afterMs);
        notify(ticks.findLast(({ afterMs }) => afterMs <= now) ?? next);
        awaitTickAfter(now);
      }, next.afterMs - elapsed());
    };
    awaitTickAfter(0);
    return () => clearTimeout(timer);
  }, [startsAt, ticks]);
}
