import { foldText } from '../common/text';
import type { StoredRecord } from '../sync/replica';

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

export interface ShelvedWheel {
  id: string;
  /** `recovered` holds options that were edited on one device after another deleted their wheel. */
  origin: Starter | 'first' | 'made' | 'recovered';
  /** Only what the person typed; the app names the others by their origin. */
  name?: string;
}

const FIRST_WHEEL: ShelvedWheel = { id: BUILT_IN_WHEELS.first, origin: 'first' };

export function isStarter(origin: ShelvedWheel['origin']): origin is Starter {
  return STARTERS.some((starter) => starter === origin);
}

function listWheels(
  named: readonly StoredRecord<{ name: string }>[],
  idsWithOptions: readonly string[]
): ShelvedWheel[] {
  const names = new Map(named.map(({ id, data }) => [id, data.name]));
  const ids = new Set([...names.keys(), ...idsWithOptions]);
  const starters = STARTERS.map((origin) => ({ id: BUILT_IN_WHEELS[origin], origin })).filter(
    ({ id }) => ids.delete(id)
  );
  const own = [...ids].map((id): ShelvedWheel => {
    const name = names.get(id);
    return { id, name, origin: id === FIRST_WHEEL.id ? 'first' : name ? 'made' : 'recovered' };
  });
  const sortKey = ({ name = '', id }: ShelvedWheel): string => `${foldText(name)}\0${id}`;
  own.sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
  return [...(own.length > 0 ? own : [FIRST_WHEEL]), ...starters];
}

export interface Shelf {
  /** The person's own wheels by name, then the starters that hold something. */
  shelf: ShelvedWheel[];
  /** The wheel last opened on this device, or the first on the shelf if that one is gone. */
  active: ShelvedWheel;
}

export function arrangeShelf(
  named: readonly StoredRecord<{ name: string }>[],
  idsWithOptions: readonly string[],
  lastId: string | null
): Shelf {
  // A built-in wheel must not vanish from under someone who deletes its last option.
  const open = Object.values(BUILT_IN_WHEELS).filter((id) => id === lastId);
  const shelf = listWheels(named, [...idsWithOptions, ...open]);
  return { shelf, active: shelf.find(({ id }) => id === lastId) ?? shelf[0] ?? FIRST_WHEEL };
}
