/** "18:00", and on any day but today "18:00, Friday". */
export function timeAndDay(
  instant: string,
  format: (date: Date, parts: Intl.DateTimeFormatOptions) => string
): string {
  const date = new Date(instant);
  const time = format(date, { timeStyle: 'short' });
  const isToday = date.toDateString() === new Date().toDateString();
  return isToday ? time : `${time}, ${format(date, { weekday: 'long' })}`;
}
