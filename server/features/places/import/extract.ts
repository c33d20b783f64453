import { frameOf, type Point } from '@meal-decider/core/places/geometry';

import { NodePositions } from './node-positions';
import { readBlocks, unusableFile, type OsmElement, type Tags } from './osm-file';
import { isDistrict, isEatery, isStreet } from './tags';

/** An eatery, or a street or district, with the one point that stands for it. */
export interface MapFeature extends Point {
  is: 'eatery' | 'area';
  id: string;
  tags: Tags;
}

export type OnProgress = (step: string, share: number) => void;

/** What a first reading learns, so that the next can place every outline. */
export interface Survey {
  positions: NodePositions;
  /** The nodes of each way that is part of a multipolygon. */
  memberNodes: Map<number, number[]>;
}

function roleOf({ type, tags }: OsmElement): MapFeature['is'] | null {
  if (!tags || (type === 'relation' && tags.type !== 'multipolygon')) return null;
  if (isEatery(tags)) return 'eatery';
  return isDistrict(tags) || (type === 'way' && isStreet(tags)) ? 'area' : null;
}

/** The nodes that place a way: all of an outline, but only the middle and ends of a street. */
function anchorsOf(refs: number[], role: MapFeature['is']): number[] {
  if (role === 'eatery') return refs;
  return [refs[refs.length >> 1], refs[0], refs.at(-1)].filter((ref) => ref !== undefined);
}

function outerWaysOf({ members }: Extract<OsmElement, { type: 'relation' }>): number[] {
  return members
    .filter(({ type, role }) => type === 'way' && role !== 'inner')
    .map(({ ref }) => ref);
}

/** Reads the whole file before anything is written, so that damage anywhere in it stops the import. */
export async function surveyExtract(path: string, onProgress: OnProgress): Promise<Survey> {
  const wanted: number[] = [];
  const memberNodes = new Map<number, number[]>();
  let eateries = 0;

  for await (const block of readBlocks(path, (share) => onProgress('Checking the file', share))) {
    for (const element of block) {
      const role = roleOf(element);
      if (role === 'eatery') eateries += 1;
      if (role && element.type === 'way') wanted.push(...anchorsOf(element.refs, role));
      if (role === 'eatery' && element.type === 'relation') {
        for (const wayId of outerWaysOf(element)) memberNodes.set(wayId, []);
      }
    }
  }
  if (eateries === 0) throw unusableFile(path, 'holds no named restaurant, cafe or fast food.');

  if (memberNodes.size > 0) {
    for await (const block of readBlocks(path, (share) => onProgress('Finding outlines', share))) {
      for (const element of block) {
        if (element.type !== 'way' || !memberNodes.has(element.id)) continue;
        memberNodes.set(element.id, element.refs);
        wanted.push(...element.refs);
      }
    }
  }
  return { positions: new NodePositions(wanted), memberNodes };
}

/** Streams the file's eateries, streets and districts. */
export async function* readFeatures(
  path: string,
  { positions, memberNodes }: Survey,
  onProgress: OnProgress
): AsyncGenerator<MapFeature> {
  // Outlines that come before their nodes, or that the extract's edge cuts off, wait for the end.
  const waiting: { feature: Omit<MapFeature, keyof Point>; nodeIds: number[] }[] = [];

  function* placed({ feature, nodeIds }: (typeof waiting)[number]): Generator<MapFeature> {
    const points = positions.of(nodeIds);
    const point = feature.is === 'eatery' ? frameOf(points) : points[0];
    if (point) yield { ...feature, lat: point.lat, lng: point.lng };
  }

  for await (const block of readBlocks(path, (share) => onProgress('Loading places', share))) {
    for (const element of block) {
      if (element.type === 'node') positions.offer(element.id, element.lat, element.lon);
      const role = roleOf(element);
      if (!role) continue;

      const feature = {
        is: role,
        id: `osm-${element.type}-${element.id}`,
        tags: element.tags ?? {},
      };
      if (element.type === 'node') {
        yield { ...feature, lat: element.lat, lng: element.lon };
        continue;
      }
      const nodeIds =
        element.type === 'way'
          ? anchorsOf(element.refs, role)
          : outerWaysOf(element).flatMap((wayId) => memberNodes.get(wayId) ?? []);
      if (positions.of(nodeIds).length < nodeIds.length) waiting.push({ feature, nodeIds });
      else yield* placed({ feature, nodeIds });
    }
  }
  for (const outline of waiting) yield* placed(outline);
}
