import type { ReactElement } from 'react';
import Sortable from 'react-native-sortables';

import { attempt, moveOption } from '~/hooks/wheel/optionEdits';

import type { OptionListProps } from './OptionList';
import { SliceLine } from './SliceLine';

export function SortableOptions({ options, onEdit, scroller }: OptionListProps): ReactElement {
  return (
    <Sortable.Grid
      data={options}
      columns={1}
      customHandle
      scrollableRef={scroller}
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
      onDragEnd={({ key, toIndex }) => {
        const dragged = options.find(({ id }) => id === key);
        if (dragged) attempt(moveOption(dragged, toIndex));
      }}
    />
  );
}
