import type { CircleState } from '@meal-decider/core/circles/state';
import { useEffect } from 'react';

import { circleMoves } from '~/api/circles';
import { refreshGroups } from '~/services/groups/groupQueries';
import { deviceTimeZone } from '~/utils/groups/times';
import { logged } from '~/utils/log';

/** A circle that knows only its offset from UTC takes the zone of its owner's device. */
export function useOwnersZone(circles: CircleState[] | undefined, viewerId: string): void {
  const id = circles?.find(
    ({ timeZoneGuessed, ownerId }) => timeZoneGuessed && ownerId === viewerId
  )?.id;
  useEffect(() => {
    if (id)
      circleMoves(id, refreshGroups)
        .change({ timeZone: deviceTimeZone() })
        .catch(logged('set a circle’s time zone'));
  }, [id]);
}
