import type { User } from '@meal-decider/core/accounts/user';
import type { DataPart } from '@meal-decider/core/deletion/parts';
import type { HoldingCount } from '@meal-decider/core/deletion/request';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';
import type { PartAttempt } from '~/hooks/deletion/useDeletion';
import { useProof } from '~/hooks/deletion/useProof';

import { DownloadButton } from './DownloadButton';
import { listOf } from './partWords';
import { ProofField } from './ProofField';

interface ErasePartSheetProps {
  user: User;
  part: DataPart;
  held: HoldingCount[];
  attempt: PartAttempt;
  onClose: () => void;
}

export function ErasePartSheet({
  user,
  part,
  held,
  attempt,
  onClose,
}: ErasePartSheetProps): ReactElement {
  const { t } = useTranslation('deletion');
  const proof = useProof(part, user, attempt);
  const name = t(`part.names.${part}`);
  const count = held.reduce((sum, holding) => sum + holding.count, 0);
  const warning = [
    t('part.goes', { count, list: listOf(held) }),
    t(`part.besides.${part}`, { defaultValue: '' }),
    t('part.restStays'),
  ];

  function submit(): void {
    const given = !attempt.isPending && proof.read();
    if (given) attempt.mutate(given);
  }

  return (
    <Sheet title={t('part.question', { name })} onClose={onClose}>
      <Text variant="small" tone="muted">
        {warning.filter(Boolean).join(' ')}
      </Text>
      <DownloadButton label={t('downloadFirst')} />
      <ProofField proof={proof} onSubmit={submit} />
      <ActionFailure error={proof.otherFailure} />
      <Button
        label={t('part.erase', { name })}
        disabled={!proof.kind}
        busy={attempt.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
