import type { CircleState } from '@meal-decider/core/circles/state';

import { fetchCalendar } from '~/api/circles';
import { download } from '~/utils/download.web';

export async function saveCalendar({ id, name }: CircleState): Promise<void> {
  download(new Blob([await fetchCalendar(id)], { type: 'text/calendar' }), `${name}.ics`);
}
