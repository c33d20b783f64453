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
/** An avatar's width, as a share of the picture's beside it. */
const AVATAR = 0.75;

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
  picture?: Spot & { name: Picture };
  /** Where its owners' avatars go. A narrow slice has room for fewer than it may have. */
  avatars: Spot[];
}

/** A circle near the rim. Its `offset` is the angle from the slice's middle. */
export interface Spot {
  size: number;
  distance: number;
  offset: number;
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
 * Places one slice's label, picture and owners; no other slice has a say. For a long label the
 * picture shrinks, and then gives way before any word is cut. An owner always keeps a place.
 */
export function layOutSlice(
  choice: Choice,
  count: number,
  frame: WheelFrame,
  owners = 0
): SliceLayout {
  const name = matchPicture(choice);
  const withRow = (share: number, picture?: Picture): SliceLayout => {
    const size = picture || owners > 0 ? Math.floor(frame.face * share) : 0;
    return {
      ...layOutLabel(choice.label, size, count, frame),
      ...layOutRow(size, picture, owners, count, frame),
    };
  };
  const large = withRow(Math.min(LARGE_PICTURE, 1.25 * spreadOf(count)), name);
  if (large.isWhole && large.fontSize > MIN_FONT_SIZE) return large;
  const small = withRow(SMALL_PICTURE, name);
  return small.isWhole || owners > 0 ? small : withRow(0);
}

/** Sets the picture and the avatars side by side along the rim. */
function layOutRow(
  size: number,
  name: Picture | undefined,
  owners: number,
  count: number,
  { face }: WheelFrame
): Pick<SliceLayout, 'picture' | 'avatars'> {
  const distance = face - GAP - size / 2;
  const sweepOf = (width: number): number =>
    (Math.asin((width + 2) / 2 / distance) * 360) / Math.PI;
  const avatarSize = Math.round(size * AVATAR);
  const step = sweepOf(avatarSize);
  const hasPicture = name && (owners === 0 || sweepOf(size) + step <= 360 / count);
  const taken = hasPicture ? sweepOf(size) : 0;
  const shown = Math.min(owners, Math.max(1, Math.floor((360 / count - taken) / step)));
  const start = -(taken + shown * step) / 2;
  return {
    picture: hasPicture ? { name, size, distance, offset: start + taken / 2 } : undefined,
    avatars: Array.from({ length: shown }, (_, nth) => ({
      size: avatarSize,
      distance,
      offset: start + taken + (nth + 0.5) * step,
    })),
  };
}

/** Half a slice's width at a distance of 1 from the centre. */
function spreadOf(count: number): number {
  return count > 2 ? Math.tan(Math.PI / count) : Infinity;
}

function layOutLabel(
  label: string,
  rowSize: number,
  count: number,
  { face, hub }: WheelFrame
): Omit<SliceLayout, 'picture' | 'avatars'> {
  const spread = spreadOf(count);
  const outer = face - 2 * GAP - rowSize;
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
    return { ...fitted, reads: 'across', width: widthAt(height), height, distance };
  }

  const endAt = (height: number): number =>
    Math.min(outer, Math.sqrt((face - GAP) ** 2 - (height / 2) ** 2));
  const widthAt = (height: number): number => endAt(height) - Math.max(inner, height / 2 / spread);
  const fitted = fitLabel(label, { sizes, widthAt });
  const height = heightOf(fitted);
  const width = widthAt(height);
  return { ...fitted, reads: 'along', width, height, distance: endAt(height) - width / 2 };
}

function heightOf({ lines, fontSize }: FittedLabel): number {
  return lines.length * fontSize * LINE_HEIGHT;
}
