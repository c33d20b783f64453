import { dayOf, type Day } from '@meal-decider/core/common/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 60_000;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const returning = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    returning.remove();
  };
}

/** The device's calendar day, which moves on in an app left open overnight. */
export function useToday(): Day {
  return useSyncExternalStore(subscribe, () => dayOf(new Date()));
}
