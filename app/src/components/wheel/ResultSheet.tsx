import type { Choice } from '@meal-decider/core/food/choice';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet } from '~/components/kit/Sheet';

import { ResultActions } from './ResultActions';
import { ResultSummary } from './ResultSummary';

interface ResultSheetProps {
  choice: Choice;
  resultId: string;
  caption: string;
  onClose: () => void;
}

export function ResultSheet({
  choice,
  resultId,
  caption,
  onClose,
}: ResultSheetProps): ReactElement {
  return (
    <Sheet bare title={`${caption}: ${choice.label}`} onClose={onClose}>
      <View className="pe-6">
        <ResultSummary choice={choice} caption={caption} />
      </View>
      <ResultActions choice={choice} resultId={resultId} />
    </Sheet>
  );
}
