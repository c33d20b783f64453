import type { Circle } from '@meal-decider/core/circles/circle';
import { REMIND_BEFORE_MS } from '@meal-decider/core/circles/limits';
import { circleRefusal } from '@meal-decider/core/circles/refusals';
import { timesAfter } from '@meal-decider/core/circles/zones';
import ical, { ICalAlarmType, ICalEventRepeatingFreq, ICalWeekday } from 'ical-generator';
import { DateTime } from 'luxon';
import { tzlib_get_ical_block as zoneBlockOf } from 'timezones-ical-library';

import { SECOND } from '../../platform/durations';

const { MO, TU, WE, TH, FR, SA, SU } = ICalWeekday;
const WEEKDAYS = [MO, TU, WE, TH, FR, SA, SU];

/** The schedule as one repeating event with an alarm. It links to the circle, without its key. */
export function calendarOf(circle: Circle, publicUrl: string): string {
  const { id, name, schedule, timeZone, version } = circle;
  if (!schedule) throw circleRefusal('no_schedule');
  // Calendars know a zone by one of its names, which the block gives.
  const [block, zoneLine] = zoneBlockOf(timeZone);
  const zoneName = zoneLine?.replace('TZID=', '') ?? timeZone;
  const starts = timesAfter(Date.now(), schedule, timeZone).map((time) =>
    DateTime.fromMillis(time, { zone: timeZone })
  );
  // On a day when the clocks skip the time, it would give every later event the wrong hour.
  const start = starts.find((time) => time.toFormat('HH:mm') === schedule.time) ?? DateTime.now();

  const calendar = ical({ prodId: { company: 'Meal Decider', product: 'Circles' } });
  calendar.timezone({ name: null, generator: () => block ?? null });
  calendar.createEvent({
    id,
    sequence: version,
    summary: `${name}: the wheel spins`,
    url: `${publicUrl}/circles/${id}`,
    timezone: zoneName,
    start,
    end: start.plus({ minutes: 5 }),
    repeating: {
      freq: ICalEventRepeatingFreq.WEEKLY,
      byDay: WEEKDAYS.filter((_, index) => schedule.weekdays.includes(index + 1)),
    },
    alarms: [{ type: ICalAlarmType.display, triggerBefore: REMIND_BEFORE_MS / SECOND }],
  });
  return calendar.toString();
}
