import { storesByLifetime } from '@meal-decider/core/deletion/device-stores';
import type { PrivacyNotice } from '@meal-decider/core/deletion/request';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sentences } from '~/components/deletion/Sentences';
import { Button } from '~/components/kit/Button';
import { Card } from '~/components/kit/Card';
import { Loaded } from '~/components/kit/Loaded';
import { Text } from '~/components/kit/Text';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { usePrivacyNotice } from '~/hooks/deletion/useDeletion';
import { InnerFrame } from '~/layouts/InnerFrame';

function OnTheServer({ stored, stays }: PrivacyNotice): ReactElement {
  const { t } = useTranslation('deletion');
  return (
    <>
      <Card title={t('privacy.afterDeletion')}>
        <Sentences sentences={[t('privacy.deletion'), ...stays]} />
      </Card>
      <Card title={t('privacy.onTheServer')}>
        {stored.map(({ name, what, why, keptFor }, index) => (
          <View key={name} className={`gap-0.5 py-3 ${index > 0 ? 'border-t border-line' : ''}`}>
            <Text variant="smallStrong">{what}</Text>
            <Text variant="small" tone="muted">
              {t('privacy.why', { why })}
            </Text>
            <Text variant="small" tone="muted">
              {t('privacy.keptFor', { keptFor })}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation('deletion');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const notice = usePrivacyNotice();
  return (
    <InnerFrame title={t('privacy.title')}>
      <Card title={t('privacy.inShortTitle')}>
        <Sentences sentences={t('privacy.inShort', { returnObjects: true })} />
      </Card>
      {user && (
        <Button
          variant="outline"
          label={t('data.title')}
          onPress={() => navigation.navigate('YourData')}
        />
      )}
      <Button
        variant="outline"
        label={t(user ? 'title' : 'privacy.toDeletion')}
        onPress={() => navigation.navigate('EraseAccount')}
      />
      <Loaded query={notice}>{(data) => <OnTheServer {...data} />}</Loaded>
      <Card title={t('privacy.onThisDeviceTitle')}>
        {storesByLifetime().map(({ keptFor, stores }) => (
          <View key={keptFor} className="pt-2">
            <Text variant="smallStrong">{keptFor}</Text>
            <Sentences sentences={stores.map(({ holds }) => holds)} />
          </View>
        ))}
      </Card>
    </InnerFrame>
  );
}
