import type { Choice } from '@meal-decider/core/food/choice';
import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '~/components/kit/Sheet';

import { ResultActions } from './ResultActions';
import { ResultSummary } from './ResultSummary';

interface ResultSheetProps {
  choice: Choice;
  caption: string;
  onClose: () => void;
  backdrop?: ReactNode;
  /** Further buttons, set side by side. */
  children?: ReactNode;
}

export function ResultSheet({
  choice,
  caption,
  onClose,
  backdrop,
  children,
}: ResultSheetProps): ReactElement {
  return (
    <Sheet bare title={`${caption}: ${choice.label}`} onClose={onClose} backdrop={backdrop}>
      <ResultSummary choice={choice} caption={caption} />
      <ResultActions choice={choice}>{children}</ResultActions>
    </Sheet>
  );
}
