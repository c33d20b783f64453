import { useLayoutEffect, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { attempt, moveOption } from '~/hooks/wheel/optionEdits';

import type { OptionListProps } from './OptionList';
import { SliceLine } from './SliceLine';

export function SortableOptions({ options, onEdit, scroller }: OptionListProps): ReactElement {
  const scrollable = useAnimatedRef<ScrollView>();
  useLayoutEffect(() => void scrollable(scroller.current), [scrollable, scroller]);
  // While it may scroll, the library runs code on every frame, even through a spin.
  const [isDragging, setDragging] = useState(false);
  return (
    <Sortable.Grid
      data={options}
      columns={1}
      customHandle
      scrollableRef={scrollable}
      autoScrollEnabled={isDragging}
      overDrag="vertical"
      dragActivationDelay={0}
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      renderItem={({ item }) => (
        <SliceLine option={item} onEdit={onEdit} Handle={Sortable.Handle} />
      )}
      onDragStart={() => setDragging(true)}
      onDragEnd={({ key, toIndex }) => {
        setDragging(false);
        const dragged = options.find(({ id }) => id === key);
        if (dragged) attempt(moveOption(dragged, toIndex));
      }}
    />
  );
}
