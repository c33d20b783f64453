import type { ListedOption } from '@meal-decider/core/wheel/options';
import { memo, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

import { OptionRow } from './OptionRow';

export interface OptionListProps {
  options: ListedOption[];
  isLocked: boolean;
  onEdit: (id: string) => void;
  /** Scrolls when a row is dragged to its edge. */
  scroller: AnimatedRef<Animated.ScrollView>;
}

function PlainOptions({ options, isLocked, onEdit }: OptionListProps): ReactElement {
  return (
    <View>
      {options.map((option) => (
        <OptionRow key={option.id} {...{ option, isLocked, onEdit }} />
      ))}
    </View>
  );
}

/** Shows at once, and becomes draggable when the drag library has loaded. */
export const OptionList = memo(function OptionList(props: OptionListProps) {
  const [List, setList] = useState<ComponentType<OptionListProps>>(() => PlainOptions);
  const { isLocked } = props;
  useEffect(() => {
    // Swapping the list is work that must not land in the middle of a spin.
    if (isLocked) return;
    let isWanted = true;
    import('./SortableOptions').then(
      ({ SortableOptions }) => isWanted && setList(() => SortableOptions),
      // Offline before it was ever fetched, the Move buttons still reorder.
      () => undefined
    );
    return () => {
      isWanted = false;
    };
  }, [isLocked]);
  return <List {...props} />;
});
