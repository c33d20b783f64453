import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '~/components/kit/ListRow';
import { askToEraseDevice } from '~/hooks/deletion/eraseDevice';

/** For someone who is signed out. */
export function EraseDeviceRow({ last }: { last?: boolean }): ReactElement {
  const { t } = useTranslation('deletion');
  return (
    <ListRow
      icon={Eraser}
      tone="primary"
      title={t('device.title')}
      onPress={() => void askToEraseDevice()}
      last={last}
    />
  );
}
