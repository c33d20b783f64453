import { wheelOptions } from '@meal-decider/core/wheel/collections';
import { listOptions, type ListedOption } from '@meal-decider/core/wheel/options';
import { useMemo } from 'react';

import { useRecords } from '~/hooks/records/useRecords';

import { useToday } from './useToday';

interface WheelOptions {
  options: ListedOption[];
  /** The options that can win today. */
  slices: ListedOption[];
  loading: boolean;
}

export function useWheelOptions(wheelId: string): WheelOptions {
  const today = useToday();
  const { records, loading } = useRecords(wheelOptions, wheelId);
  return useMemo(() => {
    const options = listOptions(records, today);
    return { options, slices: options.filter(({ standing }) => standing === 'on'), loading };
  }, [records, today, loading]);
}
