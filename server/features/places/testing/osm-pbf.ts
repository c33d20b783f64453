import { deflateSync } from 'node:zlib';

import type { OsmElement, Tags } from '../import/osm-file';

// A small writer of the .osm.pbf format, so that tests and benchmarks make their own extracts.

function varint(value: number): number[] {
  const bytes = [];
  for (; value >= 128; value = Math.floor(value / 128)) bytes.push((value % 128) + 128);
  return [...bytes, value];
}

const zigzag = (value: number) => (value < 0 ? -2 * value - 1 : 2 * value);
const deltas = (values: number[]) => values.map((value, i) => zigzag(value - (values[i - 1] ?? 0)));
const whole = (tag: number, value: number) => Buffer.from([...varint(tag * 8), ...varint(value)]);
const packed = (tag: number, values: number[]) => field(tag, Buffer.from(values.flatMap(varint)));

function field(tag: number, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from([...varint(tag * 8 + 2), ...varint(body.length)]), body]);
}

function fileBlock(type: string, content: Buffer, isRaw = false): Buffer {
  const blob = isRaw
    ? field(1, content)
    : Buffer.concat([whole(2, content.length), field(3, deflateSync(content))]);
  const header = Buffer.concat([field(1, Buffer.from(type)), whole(3, blob.length)]);
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

export const pbfHeader = () => fileBlock('OSMHeader', field(4, Buffer.from('OsmSchema-V0.6')));

export function pbfBlock(elements: OsmElement[], { isRaw = false } = {}): Buffer {
  const strings = new Map([['', 0]]);
  const stringId = (text: string) => {
    if (!strings.has(text)) strings.set(text, strings.size);
    return strings.get(text)!;
  };
  const tagIds = (tags: Tags = {}) =>
    Object.entries(tags).map((tag) => tag.map((text) => stringId(text!)));
  const tagFields = (tags?: Tags) =>
    [0, 1].map((side) =>
      packed(
        2 + side,
        tagIds(tags).map((ids) => ids[side]!)
      )
    );

  const nodes = elements.filter((element) => element.type === 'node');
  const dense = field(
    2,
    packed(1, deltas(nodes.map(({ id }) => id))),
    packed(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7)))),
    packed(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7)))),
    packed(
      10,
      nodes.flatMap(({ tags }) => [...tagIds(tags).flat(), 0])
    )
  );
  const ways = elements
    .filter((element) => element.type === 'way')
    .map(({ id, tags, refs }) =>
      field(3, whole(1, id), ...tagFields(tags), packed(8, deltas(refs)))
    );
  const relations = elements
    .filter((element) => element.type === 'relation')
    .map(({ id, tags, members }) =>
      field(
        4,
        whole(1, id),
        ...tagFields(tags),
        packed(
          8,
          members.map(({ role }) => stringId(role))
        ),
        packed(9, deltas(members.map(({ ref }) => ref))),
        packed(
          10,
          members.map(({ type }) => ['node', 'way', 'relation'].indexOf(type))
        )
      )
    );
  const groups = [nodes.length > 0 ? [dense] : [], ways, relations].filter(
    (group) => group.length > 0
  );
  const table = field(1, ...[...strings.keys()].map((text) => field(1, Buffer.from(text))));
  return fileBlock(
    'OSMData',
    Buffer.concat([table, ...groups.map((group) => field(2, ...group))]),
    isRaw
  );
}

/** A whole file, with one block for each list. */
export const pbfFile = (...blocks: OsmElement[][]) =>
  Buffer.concat([pbfHeader(), ...blocks.map((block) => pbfBlock(block))]);

export const node = (id: number, lat: number, lon: number, tags?: Tags): OsmElement => ({
  type: 'node',
  id,
  lat,
  lon,
  tags,
});

export const eatery = (id: number, lat: number, lon: number, tags: Tags = {}) =>
  node(id, lat, lon, { amenity: 'restaurant', name: `Place ${id}`, ...tags });

export const way = (id: number, refs: number[], tags?: Tags): OsmElement => ({
  type: 'way',
  id,
  refs,
  tags,
});
