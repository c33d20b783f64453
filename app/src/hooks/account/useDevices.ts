import type { Device } from '@meal-decider/core/accounts/requests';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { fetchDevices, signOutDevices } from '~/api/account';
import { serverCache } from '~/api/serverCache';
import { showNotice } from '~/hooks/kit/notices';
import { ask } from '~/hooks/kit/questions';

const queryKey = ['devices'];

export const useDevices = (): UseQueryResult<Device[]> =>
  useQuery({ queryKey, queryFn: fetchDevices });

export const refreshDevices = (): Promise<void> => serverCache().invalidateQueries({ queryKey });

/** Asks first. Without a device, it signs out all the others. */
export async function signOutElsewhere(device?: Device): Promise<void> {
  const isSure = await ask({
    title: device ? t('accounts:devices.question', device) : t('accounts:devices.questionOthers'),
    message: t('accounts:devices.consequence'),
    yes: t('accounts:devices.signOut'),
  });
  if (!isSure) return;
  await signOutDevices(device?.id).finally(refreshDevices);
  showNotice(t('accounts:devices.done'));
}
