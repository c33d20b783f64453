import { PART_TITLES, type DataPart } from '@meal-decider/core/deletion/parts';
import { receiptPath, type Receipt } from '@meal-decider/core/deletion/receipt';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Outcome } from '~/components/deletion/Outcome';
import { dayOf } from '~/components/deletion/receiptDates';
import { ReceiptSteps } from '~/components/deletion/ReceiptSteps';
import { Button } from '~/components/kit/Button';
import { Card } from '~/components/kit/Card';
import { EmptyState } from '~/components/kit/EmptyState';
import { NoConnection } from '~/components/kit/Failure';
import { Loaded } from '~/components/kit/Loaded';
import { Text } from '~/components/kit/Text';
import { refreshAfterChange } from '~/hooks/deletion/useDeletion';
import { useReceipt } from '~/hooks/deletion/useReceipt';
import { copyText } from '~/hooks/kit/sharing';
import { useGoBack } from '~/hooks/kit/useGoBack';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { ScreenProps } from '~/navigation/screenTable';
import { serverUrl } from '~/utils/serverUrl';

interface ProgressProps {
  receipt: Receipt;
  isWipedHere: boolean;
}

function PartOutcome({ part, isGone }: { part: DataPart; isGone: boolean }): ReactElement {
  const { t } = useTranslation('deletion');
  // The counts and lists that were fetched while it was being erased are out of date.
  useEffect(() => void (isGone && refreshAfterChange()), [isGone]);
  return (
    <Outcome
      isDone={isGone}
      title={t(isGone ? 'part.gone' : 'part.erasing', {
        name: t(`part.names.${part}`),
        title: PART_TITLES[part],
      })}
      message={t(isGone ? 'part.devicesFollow' : 'part.goesOn')}
    />
  );
}

function Progress({ receipt, isWipedHere }: ProgressProps): ReactElement {
  const { t } = useTranslation('deletion');
  const isGone = receipt.status !== 'hidden';
  const deletedOn = t('receipt.deletedOn', { day: dayOf(receipt.hiddenAt) });
  const goneMessage = isWipedHere ? t('receipt.nothingLeft') : deletedOn;
  return (
    <>
      {receipt.part ? (
        <PartOutcome part={receipt.part} isGone={isGone} />
      ) : (
        <Outcome
          isDone={isGone}
          title={t(isGone ? 'receipt.gone' : 'receipt.erasing')}
          message={isGone ? goneMessage : t('receipt.goesOn')}
        />
      )}
      <ReceiptSteps receipt={receipt} />
    </>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  const { receiptId } = route.params;
  const { t } = useTranslation(['deletion', 'kit']);
  const navigation = useNavigation();
  const { query, isWipedHere, letGo } = useReceipt(receiptId);
  const expiresAt = query.data?.expiresAt;
  const goBack = useGoBack();
  const leave = query.data?.part
    ? goBack
    : (): void => navigation.reset({ routes: [{ name: 'Tabs' }] });

  return (
    <InnerFrame>
      {isWipedHere && query.isLoadingError && (
        <Outcome isDone title={t('receipt.deleted')} message={t('receipt.nothingLeft')} />
      )}
      <Loaded query={query}>
        {(receipt) =>
          receipt ? (
            <Progress receipt={receipt} isWipedHere={isWipedHere} />
          ) : (
            <EmptyState
              icon={FileQuestionMark}
              title={t('receipt.missingTitle')}
              message={t('receipt.missing')}
            />
          )
        }
      </Loaded>
      {query.isRefetchError && <NoConnection error={query.error} detail={t('receipt.stale')} />}
      {query.data !== null && (
        <Card title={t('receipt.title')} className="gap-2 pb-4">
          <Text variant="small" tone="muted">
            {expiresAt ? t('receipt.aboutUntil', { day: dayOf(expiresAt) }) : t('receipt.about')}
          </Text>
          <Button
            variant="outline"
            icon={Copy}
            label={t('receipt.copy')}
            onPress={() => void copyText(serverUrl(receiptPath(receiptId)))}
          />
        </Card>
      )}
      <Button
        variant="secondary"
        label={t('kit:done')}
        onPress={() => void letGo().then(leave, leave)}
      />
    </InnerFrame>
  );
}
