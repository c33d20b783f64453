import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '~/components/kit/Text';

export function MapCredit(): ReactElement {
  const { t } = useTranslation('places');
  return (
    <Text variant="caption" tone="muted" className="py-2 text-center">
      {t('credit')}
    </Text>
  );
}
