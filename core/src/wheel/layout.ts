import type { Choice } from '../food/choice';
import type { Picture } from '../food/pictures';
import { fitLabel, LINE_HEIGHT, type FittedLabel } from './label-fit';
import { matchPicture } from './picture';

export const MIN_FONT_SIZE = 10;
const MAX_SLICES_READ_ACROSS = 3;
const GAP = 4;

/** The radii of a wheel that is `size` wide. */
export interface WheelFrame {
  rim: number;
  face: number;
  hub: number;
}

export interface SliceLayout extends FittedLabel {
  /** Wide slices are read across; narrow ones along the radius. */
  reads: 'across' | 'along';
  /** The label's box, and the distance of its centre from the wheel's. */
  width: number;
  height: number;
  distance: number;
  picture?: { name: Picture; size: number; distance: number };
}

export function wheelFrame(size: number): WheelFrame {
  const rim = size / 2;
  return { rim, face: rim * 0.925, hub: rim * 0.155 };
}

function fontSizes(face: number, count: number): number[] {
  const share = count <= MAX_SLICES_READ_ACROSS ? 0.135 : count <= 12 ? 0.1 : 0.085;
  const largest = Math.max(MIN_FONT_SIZE, Math.round(face * share));
  return Array.from({ length: largest - MIN_FONT_SIZE + 1 }, (_, step) => largest - step);
}

/** Places one slice's label and picture. No other slice's label has a say in it. */
export function layOutSlice(choice: Choice, count: number, { face, hub }: WheelFrame): SliceLayout {
  // Half the slice's width at a distance of 1 from the centre.
  const spread = count > 2 ? Math.tan(Math.PI / count) : Infinity;
  const name = matchPicture(choice);
  const size = Math.floor(face * Math.min(0.25, 1.45 * spread));
  const picture = name && { name, size, distance: face - GAP - size / 2 };
  const outer = face - 2 * GAP - (picture ? size : 0);
  const inner = hub + GAP;
  const sizes = fontSizes(face, count);

  if (count <= MAX_SLICES_READ_ACROSS) {
    const distance = (inner + outer) / 2 + GAP / 2;
    const widthAt = (height: number): number => {
      if (height > outer - inner) return 0;
      const toRim = Math.sqrt(face ** 2 - (distance + height / 2) ** 2);
      return 2 * (Math.min(toRim, (distance - height / 2) * spread) - 2 * GAP);
    };
    const fitted = fitLabel(choice.label, { sizes, widthAt });
    const height = heightOf(fitted);
    return { ...fitted, reads: 'across', width: widthAt(height), height, distance, picture };
  }

  const endAt = (height: number): number =>
    Math.min(outer, Math.sqrt((face - GAP) ** 2 - (height / 2) ** 2));
  const widthAt = (height: number): number => endAt(height) - Math.max(inner, height / 2 / spread);
  const fitted = fitLabel(choice.label, { sizes, widthAt });
  const height = heightOf(fitted);
  const width = widthAt(height);
  return { ...fitted, reads: 'along', width, height, distance: endAt(height) - width / 2, picture };
}

function heightOf({ lines, fontSize }: FittedLabel): number {
  return lines.length * fontSize * LINE_HEIGHT;
}
