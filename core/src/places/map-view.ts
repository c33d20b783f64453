import type { Offset } from './geometry';

export interface Size {
  width: number;
  height: number;
}

export interface Spot {
  x: number;
  y: number;
}

/** What a drawn map shows: the offset at its middle, and how many pixels a kilometre takes. */
export interface MapView extends Offset {
  scale: number;
}

const MAX_SCALE = 20_000;
const MIN_SCALE = 0.004;
const MIN_SPAN_KM = 0.4;
const MARGIN_PX = 36;
/** Kept clear at the bottom, for the zoom buttons and the names under pins. */
const FOOT_PX = 52;

const clampScale = (scale: number): number => Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));

/** The closest view that shows every offset. */
export function viewOfAll(offsets: readonly Offset[], { width, height }: Size): MapView {
  const range = (values: number[]): [middle: number, span: number] => {
    const [low, high] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [0, 0];
    return [(low + high) / 2, Math.max(MIN_SPAN_KM, high - low)];
  };
  const [east, across] = range(offsets.map((offset) => offset.east));
  const [north, up] = range(offsets.map((offset) => offset.north));
  const room = {
    across: width - 2 * MARGIN_PX,
    up: Math.max(MARGIN_PX, height - 2 * MARGIN_PX - FOOT_PX),
  };
  const scale = clampScale(Math.min(room.across / across, room.up / up));
  return { east, north: north - FOOT_PX / 2 / scale, scale };
}

export function spotOf({ east, north }: Offset, view: MapView, { width, height }: Size): Spot {
  return {
    x: width / 2 + (east - view.east) * view.scale,
    y: height / 2 - (north - view.north) * view.scale,
  };
}

export function panned(view: MapView, { x, y }: Spot): MapView {
  return { ...view, east: view.east - x / view.scale, north: view.north + y / view.scale };
}

/** Zooms so that what lies under `focus` stays there. */
export function zoomed(
  view: MapView,
  factor: number,
  { width, height }: Size,
  focus?: Spot
): MapView {
  const { x, y } = focus ? { x: focus.x - width / 2, y: focus.y - height / 2 } : { x: 0, y: 0 };
  const centred = panned(view, { x: -x, y: -y });
  return panned({ ...centred, scale: clampScale(view.scale * factor) }, { x, y });
}

/** Takes spots in order, and keeps each that is at least a box's size away from those kept. */
export function spacedOut<Entry extends Spot>(
  spots: readonly Entry[],
  { width, height }: Size
): Entry[] {
  const kept: Entry[] = [];
  for (const spot of spots) {
    const collides = kept.some(
      ({ x, y }) => Math.abs(x - spot.x) < width && Math.abs(y - spot.y) < height
    );
    if (!collides) kept.push(spot);
  }
  return kept;
}
