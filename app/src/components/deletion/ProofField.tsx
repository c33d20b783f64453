import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { Field } from '~/components/kit/Field';
import { Text } from '~/components/kit/Text';
import type { Proof } from '~/hooks/deletion/useProof';

const INPUTS = {
  password: { secureTextEntry: true, autoComplete: 'current-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} as const;

export function ProofField({
  proof,
  onSubmit,
}: {
  proof: Proof;
  onSubmit: () => void;
}): ReactElement {
  const { t } = useTranslation('deletion');
  const mail = useMutation({ mutationFn: proof.mailCode });
  const { user, kind } = proof;
  const { email } = user;
  const codeHint =
    proof.awaited?.delivery === 'outbox' ? t('codeInOutbox') : t('codeSent', { email });
  return (
    <>
      <View>
        {kind ? (
          <Field
            key={kind}
            label={t(kind)}
            hint={kind === 'code' ? codeHint : t('signedInAs', { email })}
            error={proof.mistake}
            value={proof.typed}
            onChangeText={proof.retype}
            onSubmitEditing={onSubmit}
            autoCapitalize="none"
            autoCorrect={false}
            {...INPUTS[kind]}
          />
        ) : (
          <Text variant="small">{t('codeNeeded', { email })}</Text>
        )}
        <View className="-mx-2 -mb-2 flex-row flex-wrap justify-between">
          <Button
            variant="text"
            className="max-w-full"
            label={t(`mailCode.${kind ?? 'first'}`)}
            busy={mail.isPending}
            onPress={() => mail.mutate()}
          />
          {kind === 'code' && user.hasPassword && (
            <Button
              variant="text"
              className="max-w-full"
              label={t('passwordInstead')}
              onPress={proof.switchToPassword}
            />
          )}
        </View>
      </View>
      <ActionFailure error={mail.error} />
    </>
  );
}
