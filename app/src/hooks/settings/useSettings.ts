import { DIETS, type Diet } from '@meal-decider/core/food/diets';
import { settings, type Setting, type Settings } from '@meal-decider/core/settings/collections';
import { resolveSettings } from '@meal-decider/core/settings/defaults';
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';

import { editRecords, saveRecord, updating } from '~/hooks/records/edits';
import { useRecords } from '~/hooks/records/useRecords';
import { replica } from '~/services/records/replica';

/** The person's settings. While `loading`, they are the locale's defaults. */
export function useSettings(): Settings & { loading: boolean } {
  const { records, loading } = useRecords(settings);
  const [{ regionCode, currencyCode, measurementSystem }] = useLocales();
  return useMemo(() => {
    const chosen = records.map(({ data }) => data);
    return { ...resolveSettings(chosen, { regionCode, currencyCode, measurementSystem }), loading };
  }, [records, loading, regionCode, currencyCode, measurementSystem]);
}

export async function changeSetting(setting: Setting): Promise<void> {
  await saveRecord(settings, setting);
}

/** Without this, a device with another locale would relabel the amounts. */
export async function noteAmountsIn(currency: string): Promise<void> {
  // Until its first sync, a device cannot tell whether the account has amounts already.
  if (!(await replica.transact(async ({ state }) => state.syncedAt))) return;
  const first: Setting = { key: 'amountsIn', value: currency };
  await editRecords([updating(settings, first.key, (noted) => (noted ? undefined : first))]);
}

/** Works on the stored list, so that two quick taps do not undo each other. */
export function toggleDiet(diet: Diet): Promise<void> {
  const toggled = (stored: Setting | null): Setting => {
    const diets = stored?.key === 'diets' ? stored.value : [];
    return { key: 'diets', value: DIETS.filter((d) => diets.includes(d) !== (d === diet)) };
  };
  return editRecords([updating(settings, 'diets', toggled)]);
}
