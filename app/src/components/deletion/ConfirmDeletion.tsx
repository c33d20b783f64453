import type { User } from '@meal-decider/core/accounts/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { Tick } from '~/components/kit/Tick';
import type { DeletionAttempt } from '~/hooks/deletion/useDeletion';
import { useProof } from '~/hooks/deletion/useProof';
import { useGoBack } from '~/hooks/kit/useGoBack';

import { ProofField } from './ProofField';

interface ConfirmDeletionProps {
  user: User;
  attempt: DeletionAttempt;
}

/** The password or a mailed code, the tick, and the two ways out. */
export function ConfirmDeletion({ user, attempt }: ConfirmDeletionProps): ReactElement {
  const { t } = useTranslation('deletion');
  const goBack = useGoBack();
  const proof = useProof('deletion', user, attempt);
  const [understands, setUnderstands] = useState(false);

  function submit(): void {
    const given = understands && !attempt.isPending && proof.read();
    if (given) attempt.mutate({ accountId: user.id, proof: given });
  }

  return (
    <>
      <ProofField proof={proof} onSubmit={submit} />
      <Tick label={t('understand')} checked={understands} onChange={setUnderstands} />
      <ActionFailure error={proof.otherFailure} />
      <Button
        label={t('delete')}
        disabled={!understands || !proof.kind}
        busy={attempt.isPending}
        onPress={submit}
      />
      <Button variant="secondary" label={t('keep')} disabled={attempt.isPending} onPress={goBack} />
    </>
  );
}
