import { mondayOf, type Day } from '@meal-decider/core/common/calendar';
import { carryingOver } from '@meal-decider/core/grocery/changes';
import { groceryItems } from '@meal-decider/core/planner/collections';
import { useEffect } from 'react';

import { showFailure } from '~/hooks/kit/notices';
import { editRecords } from '~/hooks/records/edits';
import { useRecords, usePartitions } from '~/hooks/records/useRecords';
import { useToday } from '~/hooks/wheel/useToday';

// Each week that is opened takes over from those before it, so few can hold anything.
const WEEKS_LOOKED_AT = 4;

/** On this week's list, brings along the manual items that earlier weeks left unbought. */
export function useCarryOver(monday: Day): void {
  const isThisWeek = monday === mondayOf(useToday());
  const earlier = usePartitions(groceryItems).partitions.filter((week) => week < monday);
  const { records } = useRecords(groceryItems, isThisWeek ? earlier.slice(-WEEKS_LOOKED_AT) : []);
  useEffect(() => {
    const edits = carryingOver(
      monday,
      records.map(({ data }) => data)
    );
    if (edits.length > 0) editRecords(edits).catch(showFailure);
  }, [monday, records]);
}
