// Angles are degrees, clockwise from the pointer at the top. On a wheel that has not turned,
// slice 0 is centred under the pointer. Functions marked as worklets also run on the UI thread.

export interface Point {
  x: number;
  y: number;
}

const SLICE_TONES = ['primary', 'ink', 'accent', 'primaryTint'] as const;
export type SliceTone = (typeof SLICE_TONES)[number];

/** The same angle, from 0 up to 360. */
export function wrapAngle(angle: number): number {
  'worklet';
  return ((angle % 360) + 360) % 360;
}

/** The shortest turn from one angle to another, from −180 up to 180. */
export function turnBetween(from: number, to: number): number {
  'worklet';
  return wrapAngle(to - from + 180) - 180;
}

/** The direction of a point from the wheel's centre, in screen coordinates. */
export function angleOf(x: number, y: number): number {
  'worklet';
  return (Math.atan2(x, -y) * 180) / Math.PI;
}

export function sliceUnderPointer(rotation: number, count: number): number {
  'worklet';
  return Math.round((wrapAngle(-rotation) * count) / 360) % count;
}

export function sliceAngle(index: number, count: number): number {
  return (index * 360) / count;
}

export function pointAt(angle: number, radius: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** The SVG path of a wedge around the origin. It takes two arcs, since one cannot close a circle. */
export function wedgePath(middle: number, sweep: number, radius: number): string {
  const [start, half, end] = [-sweep / 2, 0, sweep / 2].map((offset) => {
    const { x, y } = pointAt(middle + offset, radius);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  const arc = `A${radius} ${radius} 0 0 1 `;
  return `M${sweep < 360 ? '0 0L' : ''}${start}${arc}${half}${arc}${end}Z`;
}

/** Tones repeat in order, except where that would give the last slice the first one's. */
export function sliceTone(index: number, count: number): SliceTone {
  const tone = SLICE_TONES[index % SLICE_TONES.length] ?? 'primary';
  return index > 0 && index === count - 1 && tone === 'primary' ? 'accent' : tone;
}
