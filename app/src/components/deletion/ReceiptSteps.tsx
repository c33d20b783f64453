import { stepsOf, type Receipt, type ReceiptStep } from '@meal-decider/core/deletion/receipt';
import { isToday } from 'date-fns/isToday';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/kit/Card';

import { dayOf, timeOf } from './receiptDates';
import { TallyRow } from './TallyRow';

export function ReceiptSteps({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('deletion');
  const steps = stepsOf(receipt);
  const { erased = 0, outOfReach = 0 } = receipt.backups ?? {};

  function titleOf({ name, doneAt }: ReceiptStep): string {
    if (name === 'asked' || name === 'hidden' || name === 'signedOut') return t(`steps.${name}`);
    if (name === 'wiped') return t(doneAt ? 'steps.wiped' : 'steps.wiping');
    if (name === 'backups') {
      if (outOfReach > 0) return t('steps.outOfReach', { count: outOfReach });
      return doneAt ? t('steps.backups', { count: erased }) : t('steps.backupsPending');
    }
    const count = receipt[name] ?? 0;
    return t(doneAt ? `steps.${name}` : `steps.${name}Pending`, {
      count,
      total: count.toLocaleString(),
    });
  }

  function detailOf({ name, doneAt, dueBy }: ReceiptStep): string | undefined {
    if (name === 'backups' && outOfReach > 0)
      return t('steps.outOfReachDetail', { count: outOfReach });
    if (doneAt) return isToday(doneAt) ? undefined : dayOf(doneAt);
    return dueBy ? t('steps.dueBy', { day: dayOf(dueBy) }) : t('steps.afterErasure');
  }

  return (
    <Card>
      <View role="list" aria-live="polite">
        {steps.map((step) => (
          <TallyRow
            key={step.name}
            icon={step.doneAt ? Check : Clock}
            muted={!step.doneAt}
            title={titleOf(step)}
            detail={detailOf(step)}
            value={step.doneAt ? timeOf(step.doneAt) : undefined}
            last={step === steps.at(-1)}
          />
        ))}
      </View>
    </Card>
  );
}
