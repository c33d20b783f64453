import { codeSchema, passwordSchema } from '@meal-decider/core/accounts/fields';
import type { User } from '@meal-decider/core/accounts/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { Field } from '~/components/kit/Field';
import { Text } from '~/components/kit/Text';
import { Tick } from '~/components/kit/Tick';
import { useConfirmationCode, type DeletionAttempt } from '~/hooks/deletion/useDeletion';
import { useGoBack } from '~/hooks/kit/useGoBack';
import { isRefusal } from '~/utils/failure';

const PROOFS = {
  password: {
    schema: passwordSchema,
    input: { secureTextEntry: true, autoComplete: 'current-password' },
  },
  code: { schema: codeSchema, input: { inputMode: 'numeric', autoComplete: 'one-time-code' } },
} as const;

type ProofKind = keyof typeof PROOFS;

interface ConfirmDeletionProps {
  user: User;
  attempt: DeletionAttempt;
}

/** The password or a mailed code, the tick, and the two ways out. */
export function ConfirmDeletion({ user, attempt }: ConfirmDeletionProps): ReactElement {
  const { t } = useTranslation('deletion');
  const goBack = useGoBack();
  const mail = useConfirmationCode();
  const [kind, setKind] = useState<ProofKind | null>(user.hasPassword ? 'password' : null);
  const [typed, setTyped] = useState('');
  const [mistake, setMistake] = useState<string>();
  const [understands, setUnderstands] = useState(false);
  const { email } = user;
  const wrongProof = isRefusal(attempt.error) && attempt.error.status === 403 && attempt.error;
  const codeHint = mail.data?.delivery === 'outbox' ? t('codeInOutbox') : t('codeSent', { email });

  function retype(text: string): void {
    setTyped(text);
    setMistake(undefined);
    if (attempt.isError) attempt.reset();
  }

  function switchTo(next: ProofKind): void {
    setKind(next);
    retype('');
  }

  function submit(): void {
    if (!kind || !understands || attempt.isPending) return;
    const { data, error } = PROOFS[kind].schema.safeParse(typed);
    setMistake(error?.issues[0]?.message);
    if (data) attempt.mutate({ accountId: user.id, proof: { [kind]: data } });
  }

  return (
    <>
      <View>
        {kind ? (
          <Field
            key={kind}
            label={t(kind)}
            hint={kind === 'code' ? codeHint : t('signedInAs', { email })}
            error={wrongProof ? wrongProof.message : mistake}
            value={typed}
            onChangeText={retype}
            onSubmitEditing={submit}
            autoCapitalize="none"
            autoCorrect={false}
            {...PROOFS[kind].input}
          />
        ) : (
          <Text variant="small">{t('codeNeeded', { email })}</Text>
        )}
        <View className="-mx-2 -mb-3 flex-row flex-wrap justify-between">
          <Button
            variant="text"
            className="max-w-full"
            label={t(`mailCode.${kind ?? 'first'}`)}
            busy={mail.isPending}
            onPress={() => mail.mutate(email, { onSuccess: () => switchTo('code') })}
          />
          {kind === 'code' && user.hasPassword && (
            <Button
              variant="text"
              className="max-w-full"
              label={t('passwordInstead')}
              onPress={() => switchTo('password')}
            />
          )}
        </View>
      </View>
      <Tick label={t('understand')} checked={understands} onChange={setUnderstands} />
      <ActionFailure error={wrongProof ? mail.error : (attempt.error ?? mail.error)} />
      <Button
        label={t('delete')}
        disabled={!understands || !kind}
        busy={attempt.isPending}
        onPress={submit}
      />
      <Button variant="secondary" label={t('keep')} disabled={attempt.isPending} onPress={goBack} />
    </>
  );
}
