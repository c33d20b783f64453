import type { Destination } from '@meal-decider/core/accounts/destination';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignUpForm } from '~/components/accounts/SignUpForm';
import { Button } from '~/components/kit/Button';
import { Text } from '~/components/kit/Text';
import { ChoicePicture } from '~/components/wheel/ChoicePicture';
import { useMailDelivery } from '~/hooks/account/signIn';

interface SignUpStepProps {
  destination: Destination;
  onChangePick?(): unknown;
}

export function SignUpStep({ destination, onChangePick }: SignUpStepProps): ReactElement {
  const { t } = useTranslation('invitation');
  const navigation = useNavigation();
  const delivery = useMailDelivery();
  const { path, pick } = destination;
  return (
    <>
      {onChangePick && (
        <View className="flex-row flex-wrap items-center gap-x-3 rounded-2xl bg-surfaceDim py-2 pe-1 ps-3">
          <ChoicePicture choice={{ kind: 'text', label: pick ?? '' }} size={32} />
          <View className="min-w-24 flex-1">
            <Text variant="caption" tone="mutedOnTint">
              {t('pick')}
            </Text>
            <Text variant="strong">{pick ?? t(pick === null ? 'anything' : 'noPickYet')}</Text>
          </View>
          <Button
            variant="text"
            label={t('changePick')}
            spokenLabel={t('changePickSpoken')}
            onPress={onChangePick}
          />
        </View>
      )}
      <SignUpForm
        asksForPassword={delivery === 'outbox'}
        destination={destination}
        after={
          <Button
            variant="text"
            label={t('haveAccount')}
            onPress={() => navigation.navigate('SignIn', { next: path })}
          />
        }
      />
    </>
  );
}
