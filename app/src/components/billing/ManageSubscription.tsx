import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { useCancelPremium } from '~/hooks/billing/useBilling';
import { useGoBack } from '~/hooks/kit/useGoBack';

export function ManageSubscription(): ReactElement {
  const { t } = useTranslation('billing');
  const goBack = useGoBack();
  const cancel = useCancelPremium();
  return (
    <>
      <ActionFailure error={cancel.error} />
      <Button label={t('done')} onPress={goBack} />
      <Button
        variant="text"
        label={t('end')}
        busy={cancel.isPending}
        onPress={() => cancel.mutate()}
      />
    </>
  );
}
