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

  function titleOf({ name, doneAt }: ReceiptStep): string {
    if (name === 'hidden' || name === 'signedOut') return t(`steps.${name}`);
    if (name === 'wiped') return t(doneAt ? 'steps.wiped' : 'steps.wiping');
    const count = receipt[name] ?? 0;
    return t(doneAt ? `steps.${name}` : `steps.${name}Pending`, {
      count,
      total: count.toLocaleString(),
    });
  }

  function detailOf({ doneAt, dueBy }: ReceiptStep): string | undefined {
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
