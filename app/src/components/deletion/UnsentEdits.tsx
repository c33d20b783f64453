import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '~/components/kit/Callout';

export function UnsentEdits({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation('deletion');
  return count > 0 ? <Callout icon={CloudOff} message={t('unsent.notCounted', { count })} /> : null;
}
