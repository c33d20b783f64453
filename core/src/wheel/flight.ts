// A spin's whole movement follows from its draw, so no code needs to run while the wheel turns.
import { sliceUnderPointer, turnBetween } from './geometry';
import { restingAngle, type Draw } from './spin';

export const SPIN_MS = 3000;

/** Speeds are degrees a second; a negative one is anticlockwise. */
const TAP_SPEED = 1500;
const MAX_SPEED = 2600;
const MIN_TURNS = 2;
/** The share of the way covered at a share t of the time is 1 − (1 − t)³. */
const SLOWING_POWER = 3;
/** The same curve, as the control points of a cubic Bézier. */
export const SLOWING_CURVE = [1 / 3, 1, 2 / 3, 1] as const;
/** Quicker ticks than this would blur into a buzz. */
const MIN_TICK_GAP_MS = 100;

export interface WheelSpin extends Draw {
  /** When it stops, in milliseconds by this device's clock. If that is past, nothing turns. */
  stopsAt: number;
  /** Of the flick. */
  speed?: number;
}

/** From one rotation to another in `SPIN_MS`. A device that hears of it late joins part-way. */
export interface Flight {
  from: number;
  to: number;
  startsAt: number;
}

/** Sets off at about the spin's speed, and stops with the pointer on its draw. */
export function planFlight(spin: WheelSpin, count: number, from: number): Flight {
  const { speed = TAP_SPEED, stopsAt } = spin;
  const coast = (Math.min(Math.abs(speed), MAX_SPEED) * SPIN_MS) / 1000 / SLOWING_POWER;
  const freeStop = from + (speed < 0 ? -1 : 1) * Math.max(coast, (MIN_TURNS + 0.5) * 360);
  const to = freeStop + turnBetween(freeStop, restingAngle(spin, count));
  return { from, to, startsAt: stopsAt - SPIN_MS };
}

export interface Tick {
  /** Since the flight's start. */
  afterMs: number;
  /** The slice that comes under the pointer. */
  slice: number;
}

/** The moments at which an edge passes the pointer, leaving out those that come too fast. */
export function ticksOf({ from, to }: Flight, count: number): Tick[] {
  const step = (Math.sign(to - from) * 360) / count;
  const ticks: Tick[] = [];
  // From the end, so that the tick which brings the winner is always kept.
  for (let middle = Math.round(to / step) * step; ; middle -= step) {
    const shareLeft = (to - (middle - step / 2)) / (to - from);
    const afterMs = SPIN_MS * (1 - shareLeft ** (1 / SLOWING_POWER));
    if (!(afterMs >= MIN_TICK_GAP_MS)) return ticks;
    if ((ticks[0]?.afterMs ?? Infinity) - afterMs >= MIN_TICK_GAP_MS) {
      ticks.unshift({ afterMs, slice: sliceUnderPointer(middle, count) });
    }
  }
}
