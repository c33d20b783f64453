import type { Choice } from '@meal-decider/core/food/choice';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { deferred } from '~/components/kit/deferred';

import { ButtonRow } from './ButtonRow';

const ResultLeads = deferred(async () => (await import('./ResultLeads')).ResultLeads, null);

interface ResultActionsProps {
  choice: Choice;
  /** Names the result's row in History, which can then offer to add what the meal cost. */
  resultId?: string;
  /** Further buttons, set side by side at the end. */
  children?: ReactNode;
}

/** Where a result leads. */
export function ResultActions({ choice, resultId, children }: ResultActionsProps): ReactElement {
  return (
    <View className="gap-2">
      <ResultLeads choice={choice} resultId={resultId} />
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </View>
  );
}
