import type { Choice } from '@meal-decider/core/food/choice';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '~/components/kit/Sheet';

import { ResultActions } from './ResultActions';
import { ResultSummary } from './ResultSummary';

interface ResultSheetProps {
  choice: Choice;
  caption: string;
  onClose: () => void;
  /** Further buttons, set side by side. */
  children?: ReactNode;
}

export function ResultSheet({
  choice,
  caption,
  onClose,
  children,
}: ResultSheetProps): ReactElement {
  return (
    <Sheet bare title={`${caption}: ${choice.label}`} onClose={onClose}>
      <View className="pe-6">
        <ResultSummary choice={choice} caption={caption} />
      </View>
      <ResultActions choice={choice}>{children}</ResultActions>
    </Sheet>
  );
}
