import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { Loaded } from '~/components/kit/Loaded';
import { Text } from '~/components/kit/Text';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useOffers, usePurchase, useRestore } from '~/hooks/billing/useBilling';

export function Offers(): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const offers = useOffers();
  const purchase = usePurchase();
  const restore = useRestore();
  const latest = purchase.submittedAt > restore.submittedAt ? purchase : restore;

  if (!user) {
    return (
      <>
        <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
        <Text variant="small" tone="muted" className="text-center">
          {t('signInReason')}
        </Text>
      </>
    );
  }
  return (
    <>
      <ActionFailure error={latest.error} />
      <Loaded query={offers}>
        {(all) =>
          all.map(({ id, price }) => (
            <Button
              key={id}
              variant={id === 'yearly' ? 'primary' : 'outline'}
              label={t(`offers.${id}.label`, { price })}
              busy={purchase.isPending && purchase.variables === id}
              disabled={purchase.isPending && purchase.variables !== id}
              onPress={() => purchase.mutate(id)}
            />
          ))
        }
      </Loaded>
      <Button
        variant="text"
        label={t('restore')}
        busy={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}
