export interface Point {
  lat: number;
  lng: number;
}

/** A rectangle of degrees that does not cross the date line. */
export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Kilometres east and north of a point. */
export interface Offset {
  east: number;
  north: number;
}

export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS = Math.PI / 180;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

/** The same longitude, or turn, between -180 and 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

export function haversineKm(from: Point, to: Point): number {
  const halfChordSquared =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
}

/** Boxes that cover a circle: one, or two where it crosses the date line. */
export function boxesAround(centre: Point, radiusKm: number): [Box] | [Box, Box] {
  const reach = radiusKm / KM_PER_DEGREE;
  const south = centre.lat - reach;
  const north = centre.lat + reach;
  if (south <= -90 || north >= 90) return [{ south, north, west: -180, east: 180 }];

  const width = Math.asin(Math.sin(reach * RADIANS) / Math.cos(centre.lat * RADIANS)) / RADIANS;
  const west = centre.lng - width;
  const east = centre.lng + width;
  if (west > -180 && east < 180) return [{ south, north, west, east }];
  return [
    { south, north, west: west <= -180 ? west + 360 : west, east: 180 },
    { south, north, west: -180, east: east >= 180 ? east - 360 : east },
  ];
}

/** Where a point lies on a flat map centred on `origin`. */
export function offsetOf(point: Point, origin: Point): Offset {
  return {
    east: wrapLongitude(point.lng - origin.lng) * KM_PER_DEGREE * Math.cos(origin.lat * RADIANS),
    north: (point.lat - origin.lat) * KM_PER_DEGREE,
  };
}

/** The inverse of `offsetOf`. */
export function pointAt({ east, north }: Offset, origin: Point): Point {
  return {
    lat: origin.lat + north / KM_PER_DEGREE,
    lng: wrapLongitude(origin.lng + east / (KM_PER_DEGREE * Math.cos(origin.lat * RADIANS))),
  };
}

/** The smallest view that holds every point: its middle, and its size in degrees. */
export function frameOf(
  points: readonly Point[]
): (Point & { latSpan: number; lngSpan: number }) | null {
  const lats = points.map(({ lat }) => lat).sort((a, b) => a - b);
  const lngs = points.map(({ lng }) => lng).sort((a, b) => a - b);
  const [south, north] = [lats[0], lats[lats.length - 1]];
  if (south === undefined || north === undefined) return null;

  // The view leaves out the widest empty stretch of longitude, which need not hold the date line.
  let west = 0;
  let widestGap = -1;
  let previous = (lngs[lngs.length - 1] ?? 0) - 360;
  for (const lng of lngs) {
    if (lng - previous > widestGap) [west, widestGap] = [lng, lng - previous];
    previous = lng;
  }
  const lngSpan = Math.max(0, 360 - widestGap);
  return {
    lat: (south + north) / 2,
    lng: wrapLongitude(west + lngSpan / 2),
    latSpan: north - south,
    lngSpan,
  };
}
