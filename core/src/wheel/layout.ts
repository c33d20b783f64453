import type { Choice } from '../food/choice';
import type { Picture } from '../food/pictures';
import { fitLabel, LINE_HEIGHT, type FittedLabel } from './label-fit';
import { matchPicture } from './picture';

export const MIN_FONT_SIZE = 10;
const MAX_SLICES_READ_ACROSS = 3;
const GAP = 4;
/** A picture's width, as a share of the face's radius. */
const LARGE_PICTURE = 0.25;
const SMALL_PICTURE = 0.165;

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

/**
 * Places one slice's label and picture; no other slice has a say. The picture shrinks for a long
 * label, and gives way altogether only where that saves the label from being cut.
 */
export function layOutSlice(choice: Choice, count: number, frame: WheelFrame): SliceLayout {
  const name = matchPicture(choice);
  const bare = (): SliceLayout => layOutAround(undefined, choice.label, count, frame);
  if (!name) return bare();

  const withPicture = (share: number): SliceLayout => {
    const size = Math.floor(frame.face * share);
    const picture = { name, size, distance: frame.face - GAP - size / 2 };
    return layOutAround(picture, choice.label, count, frame);
  };
  const large = withPicture(Math.min(LARGE_PICTURE, 1.25 * spreadOf(count)));
  if (large.isWhole && large.fontSize > MIN_FONT_SIZE) return large;
  const small = withPicture(SMALL_PICTURE);
  if (small.isWhole) return small;
  const wordsOnly = bare();
  return wordsOnly.isWhole ? wordsOnly : small;
}

/** Half a slice's width at a distance of 1 from the centre. */
function spreadOf(count: number): number {
  return count > 2 ? Math.tan(Math.PI / count) : Infinity;
}

function layOutAround(
  picture: SliceLayout['picture'],
  label: string,
  count: number,
  { face, hub }: WheelFrame
): SliceLayout {
  const spread = spreadOf(count);
  const outer = face - 2 * GAP - (picture?.size ?? 0);
  const inner = hub + GAP;
  const sizes = fontSizes(face, count);

  if (count <= MAX_SLICES_READ_ACROSS) {
    const distance = (inner + outer) / 2 + GAP / 2;
    const widthAt = (height: number): number => {
      if (height > outer - inner) return 0;
      const toRim = Math.sqrt(face ** 2 - (distance + height / 2) ** 2);
      return 2 * (Math.min(toRim, (distance - height / 2) * spread) - 2 * GAP);
    };
    const fitted = fitLabel(label, { sizes, widthAt });
    const height = heightOf(fitted);
    return { ...fitted, reads: 'across', width: widthAt(height), height, distance, picture };
  }

  const endAt = (height: number): number =>
    Math.min(outer, Math.sqrt((face - GAP) ** 2 - (height / 2) ** 2));
  const widthAt = (height: number): number => endAt(height) - Math.max(inner, height / 2 / spread);
  const fitted = fitLabel(label, { sizes, widthAt });
  const height = heightOf(fitted);
  const width = widthAt(height);
  return { ...fitted, reads: 'along', width, height, distance: endAt(height) - width / 2, picture };
}

function heightOf({ lines, fontSize }: FittedLabel): number {
  return lines.length * fontSize * LINE_HEIGHT;
}
