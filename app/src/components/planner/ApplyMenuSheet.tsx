import type { ApplyMode } from '@meal-decider/core/planner/menus';
import type { Menu } from '@meal-decider/core/planner/plan';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { EmptyState } from '~/components/kit/EmptyState';
import { IconButton } from '~/components/kit/IconButton';
import { ListRow } from '~/components/kit/ListRow';
import { Sheet } from '~/components/kit/Sheet';
import { Skeleton } from '~/components/kit/Skeleton';
import { Text } from '~/components/kit/Text';
import { useMenus } from '~/hooks/planner/useMenus';

import type { MenuSheetProps } from './SaveMenuSheet';

export function ApplyMenuSheet({ monday, slots, onClose }: MenuSheetProps): ReactElement {
  const { t } = useTranslation('planner');
  const menus = useMenus(monday, slots);
  const [chosen, setChosen] = useState<Menu>();

  async function apply(menu: Menu, mode: ApplyMode): Promise<void> {
    await menus.apply(menu, mode);
    onClose();
  }

  if (chosen) {
    return (
      <Sheet title={chosen.name} onClose={onClose}>
        <Text>{t('menus.alreadyPlanned', { count: slots.length })}</Text>
        <Button label={t('menus.fillEmpty')} onPress={() => apply(chosen, 'fillEmpty')} />
        <Button
          variant="outline"
          label={t('menus.overwrite')}
          onPress={() => apply(chosen, 'overwrite')}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('menus.apply')} onClose={onClose}>
      {menus.loading && <Skeleton rows={2} />}
      {!menus.loading && menus.saved.length === 0 && (
        <EmptyState icon={CalendarDays} title={t('menus.none')} message={t('menus.noneAdvice')} />
      )}
      <View>
        {menus.saved.map(({ id, data }, index) => (
          <ListRow
            key={id}
            icon={CalendarDays}
            title={data.name}
            detail={t('menus.meals', { count: data.slots.length })}
            last={index === menus.saved.length - 1}
            onPress={() => (slots.length > 0 ? setChosen(data) : apply(data, 'fillEmpty'))}
            trailing={
              <IconButton
                icon={Trash}
                label={t('menus.delete', { name: data.name })}
                onPress={() => menus.remove({ id, data })}
              />
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
