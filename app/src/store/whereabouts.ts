import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import { haversineKm, type Point } from '@meal-decider/core/places/geometry';
import { areaSchema, type Area } from '@meal-decider/core/places/search';

import { readPosition, type NoPosition } from '~/services/places/position';
import { defineStore } from '~/services/storage';
import { createScoped, currentScope, perScope } from '~/store/scope';
import { logged } from '~/utils/log';

interface Whereabouts {
  device: Point | null;
  /** Null before the first look, and while there is a position. */
  whyNoDevice: NoPosition | null;
  isLocating: boolean;
  /** An area that the person chose in place of their position. */
  area: Area | null;
}

// A position that wobbles by less than this would only repeat the same search.
const MIN_MOVE_KM = 0.025;

/** Where searches start from. The device's position lives in memory only. */
export const useWhereabouts = createScoped<Whereabouts>(() => ({
  device: null,
  whyNoDevice: null,
  isLocating: false,
  area: null,
}));

const keptArea = defineStore({ ...DEVICE_STORES.nearbyArea, schema: areaSchema });

const recallArea = perScope(async () => {
  const kept = await keptArea.get();
  useWhereabouts.setState(({ area }) => ({ area: area ?? kept }));
});

export function chooseArea(area: Area | null): void {
  useWhereabouts.setState({ area });
  keptArea.update(() => area).catch(logged('keep the area'));
}

/** Looks where the device is. The system asks for permission only if `mayAsk` is set. */
export async function locate(mayAsk: boolean): Promise<Point | NoPosition> {
  useWhereabouts.setState({ isLocating: true });
  await recallArea().catch(logged('recall the area'));
  const found = await currentScope().guard(readPosition(mayAsk));
  useWhereabouts.setState(({ device }) => {
    if (typeof found === 'string') {
      // Indoors a fix can fail, and the last one is still the best there is.
      return {
        isLocating: false,
        whyNoDevice: found,
        device: found === 'unavailable' ? device : null,
      };
    }
    const hasMoved = !device || haversineKm(device, found) >= MIN_MOVE_KM;
    return { isLocating: false, whyNoDevice: null, device: hasMoved ? found : device };
  });
  return found;
}
