import { t } from 'i18next';

import { showNotice } from '~/hooks/kit/notices';
import { ask, inform } from '~/hooks/kit/questions';
import { eraseDevice } from '~/store/session';
import { logError } from '~/utils/log';

export async function askToEraseDevice(): Promise<void> {
  const isSure = await ask({
    title: t('deletion:device.question'),
    message: t('deletion:device.warning'),
    yes: t('deletion:device.confirm'),
  });
  if (!isSure) return;
  try {
    await eraseDevice();
    showNotice(t('deletion:device.done'));
  } catch (error) {
    logError('erase the device', error);
    await inform(t('deletion:wipeFailedTitle'), t('deletion:wipeFailed'));
  }
}
