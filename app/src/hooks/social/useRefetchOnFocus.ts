import { useFocusEffect } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useCallback } from 'react';

/** A screen stays mounted behind others, so coming back to it would otherwise show old answers. */
export function useRefetchOnFocus(refetch: ((options: RefetchOptions) => unknown) | null): void {
  useFocusEffect(useCallback(() => void refetch?.({ cancelRefetch: false }), [refetch]));
}
