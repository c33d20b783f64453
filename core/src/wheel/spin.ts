import { drawIndex, type FillRandom } from '../common/random';
import { sliceAngle, turnBetween, wrapAngle } from './geometry';

export const MIN_SLICES = 2;
export const MAX_SLICES = 20;
export const SPIN_MS = 3000;

/** Speeds are degrees a second; a negative one is anticlockwise. */
export const TAP_SPEED = 1500;
export const MIN_FLICK_SPEED = 180;
const MAX_SPEED = 2600;
const MIN_TURNS = 2;
const SLOWING_POWER = 3;

/** How far from a slice's middle the pointer may stop, as a share of the slice. */
const MAX_DRIFT = 0.25;
const MAX_DRIFT_DEGREES = 12;
const DRIFT_STEPS = 100;
/** How near an edge the pointer starts to bend. It never overlaps the stopping zone. */
const PEG_REACH = 0.2;
const MAX_PEG_REACH_DEGREES = 7;

export interface Draw {
  winner: number;
  /** Where in its slice the pointer stops, from −1 to 1. */
  drift: number;
}

export function canSpin(count: number): boolean {
  return count >= MIN_SLICES && count <= MAX_SLICES;
}

/** Decides a spin. It takes nothing of the gesture, so no flick can change the odds. */
export function drawSpin(count: number, fill: FillRandom): Draw {
  if (!canSpin(count)) throw new RangeError(`Cannot spin ${count} slices`);
  return {
    winner: drawIndex(count, fill),
    drift: drawIndex(2 * DRIFT_STEPS + 1, fill) / DRIFT_STEPS - 1,
  };
}

/** The rotation, within one turn, at which the pointer shows the draw. */
export function restingAngle({ winner, drift }: Draw, count: number): number {
  const reach = Math.min((MAX_DRIFT * 360) / count, MAX_DRIFT_DEGREES);
  return wrapAngle(drift * reach - sliceAngle(winner, count));
}

interface Throw {
  from: number;
  restAt: number;
  speed: number;
  durationMs: number;
}

/** The rotation to animate to, so that the wheel sets off at about `speed` and stops at `restAt`. */
export function landingRotation({ from, restAt, speed, durationMs }: Throw): number {
  const direction = speed < 0 ? -1 : 1;
  const coast = (Math.min(Math.abs(speed), MAX_SPEED) * durationMs) / 1000 / SLOWING_POWER;
  // A device that hears of a group's spin late has less time, so it makes fewer turns.
  const least = Math.max(180, (MIN_TURNS + 0.5) * 360 * Math.min(1, durationMs / SPIN_MS));
  const freeStop = from + direction * Math.max(coast, least);
  return freeStop + turnBetween(freeStop, restAt);
}

/** The share of the way covered at a share of the time: fast at first, then creeping to a stop. */
export function slowDown(time: number): number {
  'worklet';
  return 1 - (1 - time) ** SLOWING_POWER;
}

/** How far a passing edge bends the pointer, from 0 (hanging free) to 1. */
export function pointerBend(rotation: number, count: number): number {
  'worklet';
  if (count < MIN_SLICES) return 0;
  const sweep = 360 / count;
  const fromEdge = Math.abs((wrapAngle(rotation) % sweep) - sweep / 2);
  return Math.max(0, 1 - fromEdge / Math.min(PEG_REACH * sweep, MAX_PEG_REACH_DEGREES));
}

/** How fast a finger at (x, y) from the centre turns the wheel, given its velocity. */
export function flickSpeed(x: number, y: number, velocityX: number, velocityY: number): number {
  'worklet';
  const squaredRadius = x * x + y * y;
  if (squaredRadius === 0) return 0;
  return (((x * velocityY - y * velocityX) / squaredRadius) * 180) / Math.PI;
}
