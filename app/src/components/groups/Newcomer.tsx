import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignUpForm } from '~/components/accounts/SignUpForm';
import { Button } from '~/components/kit/Button';
import { Text } from '~/components/kit/Text';
import { InnerFrame } from '~/layouts/InnerFrame';

import { BigCode } from './BigCode';
import { OpenInApp } from './OpenInApp';

/** An invitation opened while signed out. The lobby takes its place as soon as they are in. */
export function Newcomer({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  return (
    <InnerFrame title={t('invitedTitle')}>
      <View className="gap-1 rounded-card bg-ink p-4">
        <BigCode code={code} caption={t('groupCode')} />
        <Text variant="small" tone="line">
          {t('invitedMessage')}
        </Text>
      </View>
      <SignUpForm asksForPassword />
      <View>
        <Button
          variant="text"
          label={t('haveAccount')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <OpenInApp code={code} />
      </View>
    </InnerFrame>
  );
}
