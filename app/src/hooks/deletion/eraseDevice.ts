import { t } from 'i18next';

import { showNotice } from '~/hooks/kit/notices';
import { ask, inform } from '~/hooks/kit/questions';
import { heldReceipt } from '~/services/deletion/request';
import { wipeDevice } from '~/services/deletion/wipeDevice';

export async function askToEraseDevice(): Promise<void> {
  const isSure = await ask({
    title: t('deletion:device.question'),
    message: t('deletion:device.warning'),
    yes: t('deletion:device.confirm'),
  });
  if (!isSure) return;
  try {
    await wipeDevice();
    await heldReceipt.remove();
    showNotice(t('deletion:device.done'));
  } catch {
    await inform(t('deletion:wipeFailedTitle'), t('deletion:wipeFailed'));
  }
}
