import type { ListedOption } from '@meal-decider/core/wheel/options';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

import { useIsSpinning } from '~/hooks/wheel/useIsSpinning';

import { SliceLine } from './SliceLine';

export interface OptionListProps {
  options: ListedOption[];
  onEdit: (id: string) => void;
  /** Scrolls when a row is dragged to its edge. */
  scroller: AnimatedRef<Animated.ScrollView>;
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

/** Shows at once, and becomes draggable when the drag library has loaded. */
export function OptionList({ options, onEdit, scroller }: OptionListProps): ReactElement {
  const isSpinning = useIsSpinning();
  const [List, setList] = useState<ComponentType<OptionListProps>>(() => PlainOptions);
  useEffect(() => {
    // Swapping the list is work that must not land in the middle of a spin.
    if (isSpinning) return;
    let isWanted = true;
    import('./SortableOptions').then(
      ({ SortableOptions }) => isWanted && setList(() => SortableOptions),
      // Offline before it was ever fetched, the Move buttons still reorder.
      () => undefined
    );
    return () => {
      isWanted = false;
    };
  }, [isSpinning]);
  return <List options={options} onEdit={onEdit} scroller={scroller} />;
}
