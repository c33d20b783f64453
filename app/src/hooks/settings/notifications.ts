import { t } from 'i18next';

import { showNotice } from '~/hooks/kit/notices';
import { pushService } from '~/services/push/pushService';

import { changeSetting } from './useSettings';

export async function switchNotifications(isOn: boolean): Promise<void> {
  await changeSetting({ key: 'notifications', value: isOn });
  if (isOn && !(await pushService.requestPermission())) showNotice(t('settings:noticesBlocked'));
}
