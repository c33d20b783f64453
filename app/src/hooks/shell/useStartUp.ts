import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { startUp, type OpenScope } from '~/services/startup';
import { STORAGE_FAILED } from '~/services/storage/device';
import { useLiveScope } from '~/store/scope';
import { describeFailure, isRefusal } from '~/utils/failure';

const PATIENCE_MS = 10_000;

interface StartUp {
  /** Null until the app has started, and while the device changes hands. */
  open: OpenScope | null;
  /** Why nothing is open, in words. */
  trouble: string | null;
  retry(): void;
}

function describeTrouble(error: unknown): string {
  if (!isRefusal(error, STORAGE_FAILED)) return describeFailure(error);
  return t(error.message === t('sync:storage.full') ? 'sync:startUp.full' : 'sync:startUp.broken');
}

export function useStartUp(): StartUp {
  const [attempt, setAttempt] = useState(0);
  const [opened, setOpened] = useState<OpenScope | null>(null);
  const [trouble, setTrouble] = useState<string | null>(null);
  const open = useLiveScope() === opened?.scope ? opened : null;

  useEffect(
    () =>
      startUp({
        onOpen(next) {
          setOpened(next);
          setTrouble(null);
        },
        onFailure: (error) => setTrouble(describeTrouble(error)),
      }),
    [attempt]
  );

  const isWaiting = !open && !trouble;
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setTrouble(t('sync:startUp.slow')), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  function retry(): void {
    setTrouble(null);
    setAttempt(attempt + 1);
  }
  return { open, trouble, retry };
}
