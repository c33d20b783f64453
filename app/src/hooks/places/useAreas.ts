import { cleanLine } from '@meal-decider/core/common/text';
import { SAMPLE_AREA } from '@meal-decider/core/places/sample/area';
import type { Area, AreaResults } from '@meal-decider/core/places/search';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchAreas } from '~/api/places';
import { useSettledValue } from '~/hooks/kit/useSettledValue';
import { isSampleOffered } from '~/services/places/search';

/** The cities and streets that match what is being typed; null while nothing is. */
export function useAreaSearch(typed: string): UseQueryResult<AreaResults> | null {
  const q = useSettledValue(cleanLine(typed));
  const query = useQuery({
    queryKey: ['areas', q],
    queryFn: ({ signal }) => fetchAreas(q, signal),
    enabled: q !== '',
    placeholderData: keepPreviousData,
  });
  return q === '' ? null : query;
}

/** The sample district, for as long as the server has no real places. */
export function useSampleArea(): Area | null {
  return useQuery({ queryKey: ['sampleOffered'], queryFn: isSampleOffered }).data
    ? SAMPLE_AREA
    : null;
}
