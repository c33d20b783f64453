import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/kit/EmptyState';
import { InnerFrame } from '~/layouts/InnerFrame';

export function StillToCome(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <InnerFrame title="">
      <EmptyState title={t('stillToCome')} />
    </InnerFrame>
  );
}
