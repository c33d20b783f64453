import type { ListedOption } from '@meal-decider/core/wheel/options';
import type { ReactElement, RefObject } from 'react';
import { View, type ScrollView } from 'react-native';

import { useLateCode } from '~/hooks/kit/useLateCode';
import { useIsSpinning } from '~/hooks/wheel/useIsSpinning';

import { SliceLine } from './SliceLine';

export interface OptionListProps {
  options: ListedOption[];
  onEdit: (id: string) => void;
  /** Scrolls when a row is dragged to its edge. */
  scroller: RefObject<ScrollView | null>;
}

function PlainOptions({ options, onEdit }: OptionListProps): ReactElement {
  return (
    <View>
      {options.map((option) => (
        <SliceLine key={option.id} {...{ option, onEdit }} />
      ))}
    </View>
  );
}

const loadSorting = (): Promise<typeof import('./SortableOptions')> => import('./SortableOptions');

/** Shows at once, and becomes draggable when the drag library has loaded. */
export function OptionList({ options, onEdit, scroller }: OptionListProps): ReactElement {
  const sorting = useLateCode(loadSorting, !useIsSpinning());
  const List = sorting?.SortableOptions ?? PlainOptions;
  return <List options={options} onEdit={onEdit} scroller={scroller} />;
}
