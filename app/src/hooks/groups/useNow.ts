import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The device's time, read again every `stepMs` and when the app wakes. */
export function useNow(stepMs = 60_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const read = (): void => setNow(Date.now());
    const timer = setInterval(read, stepMs);
    const waking = AppState.addEventListener('change', read);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [stepMs]);
  return now;
}
