import { daysOfWeek, shiftDay, type Day } from '../common/calendar';
import { slotAt, timesOfWeek, type Menu, type PlanSlot, type SlotTime } from './plan';

export type ApplyMode = 'overwrite' | 'fillEmpty';

/** A slot's new content; null empties it. */
export interface SlotChange {
  time: SlotTime;
  slot: PlanSlot | null;
}

export function menuOfWeek(name: string, monday: Day, slots: readonly PlanSlot[]): Menu {
  const days = daysOfWeek(monday);
  return {
    name,
    slots: slots
      .map(({ date, ...planned }) => ({ ...planned, dayIndex: days.indexOf(date) }))
      .filter(({ dayIndex }) => dayIndex >= 0),
  };
}

/** Overwriting makes the week the same as the menu, so it also empties what the menu leaves out. */
export function changesToApply(
  menu: Menu,
  monday: Day,
  planned: readonly PlanSlot[],
  mode: ApplyMode
): SlotChange[] {
  const wanted = menu.slots.map(({ dayIndex, ...slot }) => ({
    ...slot,
    date: shiftDay(monday, dayIndex),
  }));
  return timesOfWeek(monday).flatMap((time) => {
    const slot = slotAt(wanted, time) ?? null;
    const isChanged = slotAt(planned, time) ? mode === 'overwrite' : slot !== null;
    return isChanged ? [{ time, slot }] : [];
  });
}
