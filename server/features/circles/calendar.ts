import type { Circle } from '@meal-decider/core/circles/circle';
import { REMIND_BEFORE_MS } from '@meal-decider/core/circles/limits';
import { circleRefusal } from '@meal-decider/core/circles/refusals';
import { canonicalZone, timesAfter } from '@meal-decider/core/circles/zones';
import ical, { ICalAlarmType, ICalEventRepeatingFreq, ICalWeekday } from 'ical-generator';
import { DateTime } from 'luxon';
import { tzlib_get_ical_block as zoneBlockOf } from 'timezones-ical-library';

import { SECOND } from '../../platform/durations';

const { MO, TU, WE, TH, FR, SA, SU } = ICalWeekday;
const WEEKDAYS = [MO, TU, WE, TH, FR, SA, SU];

/** The schedule as one repeating event with an alarm. It links to the circle, without its key. */
export function calendarOf(circle: Circle, publicUrl: string): string {
  const { id, name, schedule, timeZone, timeZoneGuessed, version } = circle;
  if (!schedule) throw circleRefusal('no_schedule');
  // A guessed zone is a bare offset, which calendars have no name for, and which UTC gives exactly.
  const [block, zoneLine] = zoneBlockOf(timeZoneGuessed ? 'UTC' : canonicalZone(timeZone));
  const zone = zoneLine?.replace('TZID=', '') ?? timeZone;
  // A day on which the clocks skip the time would give every later event the wrong hour.
  const starts = timesAfter(Date.now(), schedule, timeZone)
    .map((time) => DateTime.fromMillis(time, { zone: timeZone }))
    .filter((time) => time.toFormat('HH:mm') === schedule.time)
    .map((time) => time.setZone(zone));
  const [start = DateTime.now()] = starts;

  const calendar = ical({ prodId: { company: 'Meal Decider', product: 'Circles' } });
  calendar.timezone({ name: null, generator: () => block ?? null });
  calendar.createEvent({
    id,
    sequence: version,
    summary: `${name}: the wheel spins`,
    url: `${publicUrl}/circles/${id}`,
    timezone: zone,
    start,
    end: start.plus({ minutes: 5 }),
    repeating: {
      freq: ICalEventRepeatingFreq.WEEKLY,
      byDay: WEEKDAYS.filter((_, index) => starts.some(({ weekday }) => weekday === index + 1)),
    },
    alarms: [{ type: ICalAlarmType.display, triggerBefore: REMIND_BEFORE_MS / SECOND }],
  });
  return calendar.toString();
}
