import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useRef } from 'react';

import { ask } from './questions';

/** Asks before typed text is thrown away, and resolves to whether it may be. */
export function askToDiscard(): Promise<boolean> {
  return ask({
    title: t('kit:discardTitle'),
    message: t('kit:discardMessage'),
    yes: t('kit:discard'),
    no: t('kit:keepEditing'),
  });
}

/** Asks before a screen with unsaved input is left. Call the result once the input is saved. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  onDiscard?: () => Promise<void>
): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isSaved.current) {
      if (!(await askToDiscard())) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return useCallback(() => {
    isSaved.current = true;
  }, []);
}
