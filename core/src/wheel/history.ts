import { dayOf, type Day } from '../common/calendar';
import type { StoredRecord } from '../sync/replica';
import type { SpinResult } from './collections';

export interface HistoryDay {
  day: Day;
  results: StoredRecord<SpinResult>[];
}

/** Results by the device's own calendar day, newest first. */
export function historyByDay(records: readonly StoredRecord<SpinResult>[]): HistoryDay[] {
  const timed = records.map((record) => ({ record, at: new Date(record.data.spunAt) }));
  const days: HistoryDay[] = [];
  for (const { record, at } of timed.sort((a, b) => b.at.getTime() - a.at.getTime())) {
    const day = dayOf(at);
    const latest = days.at(-1);
    if (latest?.day === day) latest.results.push(record);
    else days.push({ day, results: [record] });
  }
  return days;
}
