import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDeletion } from '~/components/deletion/ConfirmDeletion';
import { DownloadButton } from '~/components/deletion/DownloadButton';
import { ErasurePreview } from '~/components/deletion/ErasurePreview';
import { Outcome } from '~/components/deletion/Outcome';
import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { SignedInOnly } from '~/components/kit/SignedInOnly';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useTier } from '~/hooks/billing/useTier';
import { useDeletionAttempt } from '~/hooks/deletion/useDeletion';
import { InnerFrame } from '~/layouts/InnerFrame';

export function EraseAccountScreen(): ReactElement {
  const { t } = useTranslation('deletion');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const tier = useTier();
  const attempt = useDeletionAttempt();

  if (!user && (attempt.isPending || attempt.isSuccess)) {
    return (
      <InnerFrame>
        <Outcome isDone={false} title={t('receipt.erasing')} message={t('wipingDevice')} />
      </InnerFrame>
    );
  }
  return (
    <InnerFrame title={t('title')}>
      <Callout
        kind="warning"
        icon={TriangleAlert}
        title={t('warningTitle')}
        message={t('warning')}
      />
      <SignedInOnly reason={t('signInReason')}>
        <ErasurePreview />
        {tier === 'premium' && <Callout icon={Crown} message={t('subscription')} />}
        <DownloadButton label={t('downloadFirst')} />
        {user && <ConfirmDeletion key={user.id} user={user} attempt={attempt} />}
      </SignedInOnly>
      {!user && (
        <Button
          variant="text"
          label={t('toPrivacy')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      )}
    </InnerFrame>
  );
}
