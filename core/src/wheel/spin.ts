import { drawIndex, type FillRandom } from '../common/random';
import { sliceAngle, wrapAngle } from './geometry';

export const MIN_SLICES = 2;
export const MAX_SLICES = 20;

/** In degrees a second. */
export const MIN_FLICK_SPEED = 180;

/** How far from a slice's middle the pointer may stop, as a share of the slice. */
const MAX_DRIFT = 0.25;
const DRIFT_STEPS = 100;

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

/** A drift that varies from spin to spin, for devices that share nothing but a text about it. */
export function sharedDrift(seed: string): number {
  let hash = 0;
  for (const character of seed) hash = (hash * 131 + character.charCodeAt(0)) % 1_000_003;
  return (hash % (2 * DRIFT_STEPS + 1)) / DRIFT_STEPS - 1;
}

/** The rotation, within one turn, at which the pointer shows the draw. */
export function restingAngle({ winner, drift }: Draw, count: number): number {
  return wrapAngle((drift * MAX_DRIFT * 360) / count - sliceAngle(winner, count));
}

/** How fast a finger at (x, y) from the centre turns the wheel, given its velocity. */
export function flickSpeed(x: number, y: number, velocityX: number, velocityY: number): number {
  'worklet';
  const squaredRadius = x * x + y * y;
  if (squaredRadius === 0) return 0;
  return (((x * velocityY - y * velocityX) / squaredRadius) * 180) / Math.PI;
}
