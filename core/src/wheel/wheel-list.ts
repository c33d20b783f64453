import { characters, foldText, shorten } from '../common/text';
import type { StoredRecord } from '../sync/replica';
import { MAX_WHEEL_NAME_LENGTH } from './collections';

/**
 * Wheels that exist without a record. Their ids are the same everywhere, so a fresh install
 * writes nothing, and two devices' first wheels join instead of becoming twins.
 */
export const BUILT_IN_WHEELS = {
  first: '00000000-0000-4000-8000-000000000001',
  quickIdea: '00000000-0000-4000-8000-000000000002',
  cuisines: '00000000-0000-4000-8000-000000000003',
  nearMe: '00000000-0000-4000-8000-000000000004',
} as const;

export const STARTERS = ['quickIdea', 'cuisines', 'nearMe'] as const;
export type Starter = (typeof STARTERS)[number];

export interface ListedWheel {
  id: string;
  /** `recovered` holds options that were edited on one device after another deleted their wheel. */
  origin: Starter | 'first' | 'made' | 'recovered';
  /** Only what the person typed; the app names the others by their origin. */
  name?: string;
}

const FIRST_WHEEL: ListedWheel = { id: BUILT_IN_WHEELS.first, origin: 'first' };

export function isStarter(origin: ListedWheel['origin']): origin is Starter {
  return STARTERS.some((starter) => starter === origin);
}

function listWheels(
  named: readonly StoredRecord<{ name: string }>[],
  idsWithOptions: readonly string[]
): ListedWheel[] {
  const names = new Map(named.map(({ id, data }) => [id, data.name]));
  const ids = new Set([...names.keys(), ...idsWithOptions]);
  const starters = STARTERS.map((origin) => ({ id: BUILT_IN_WHEELS[origin], origin })).filter(
    ({ id }) => ids.delete(id)
  );
  const own = [...ids].map((id): ListedWheel => {
    const name = names.get(id);
    return { id, name, origin: id === FIRST_WHEEL.id ? 'first' : name ? 'made' : 'recovered' };
  });
  const sortKey = ({ name = '', id }: ListedWheel): string => `${foldText(name)}\0${id}`;
  own.sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
  return [...(own.length > 0 ? own : [FIRST_WHEEL]), ...starters];
}

export interface WheelList {
  /** The person's own wheels by name, then the starters that hold something. */
  all: ListedWheel[];
  /** The wheel last opened on this device, or the first in the list if that one is gone. */
  active: ListedWheel;
}

export function arrangeWheels(
  named: readonly StoredRecord<{ name: string }>[],
  idsWithOptions: readonly string[],
  lastId: string | null
): WheelList {
  // A built-in wheel must not vanish from under someone who deletes its last option.
  const open = Object.values(BUILT_IN_WHEELS).filter((id) => id === lastId);
  const all = listWheels(named, [...idsWithOptions, ...open]);
  return { all, active: all.find(({ id }) => id === lastId) ?? all[0] ?? FIRST_WHEEL };
}

/** The first of "Weeknights copy", "Weeknights copy 2" and so on that no wheel has. */
export function nameOfCopy(name: string, copyWord: string, taken: readonly string[]): string {
  const original = name.replace(new RegExp(` ${copyWord}( \\d+)?$`), '');
  for (let nth = 1; ; nth += 1) {
    const ending = nth === 1 ? ` ${copyWord}` : ` ${copyWord} ${nth}`;
    const copy = shorten(original, MAX_WHEEL_NAME_LENGTH - characters(ending).length) + ending;
    if (!taken.some((other) => foldText(other) === foldText(copy))) return copy;
  }
}
