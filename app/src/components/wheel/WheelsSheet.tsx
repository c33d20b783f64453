import { isStarter, type ListedWheel } from '@meal-decider/core/wheel/wheel-list';
import Copy from 'lucide-react-native/icons/copy';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { ListRow } from '~/components/kit/ListRow';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';
import { attempt } from '~/hooks/wheel/optionEdits';
import { openWheel, useWheels, wheelName } from '~/hooks/wheel/useWheels';
import { deleteWheel, duplicateWheel } from '~/hooks/wheel/wheelEdits';

import { STARTER_ICONS } from './StarterChoices';
import { WheelNameSheet } from './WheelNameSheet';

/** Switches between wheels, and renames, duplicates or deletes the open one. */
export function WheelsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['wheel', 'kit']);
  const { all, active } = useWheels();
  const [naming, setNaming] = useState<{ wheel?: ListedWheel }>();
  const others = all.filter(({ id }) => id !== active.id);

  function closeAfter(edit: Promise<void>): void {
    onClose();
    attempt(edit);
  }

  if (naming) return <WheelNameSheet wheel={naming.wheel} onClose={onClose} />;
  return (
    <Sheet
      title={t('wheels')}
      onClose={onClose}
      footer={<Button icon={Plus} label={t('newWheel')} onPress={() => setNaming({})} />}>
      <View className="rounded-card bg-surfaceDim px-4 pb-2 pt-3">
        <Text variant="caption" tone="mutedOnTint">
          {t('openNow')}
        </Text>
        <Text variant="heading">{wheelName(active)}</Text>
        {isStarter(active.origin) && (
          <Text variant="small" tone="mutedOnTint">
            {t('starterWheel')}
          </Text>
        )}
        <ChipRow className="pt-1">
          {!isStarter(active.origin) && (
            <Chip icon={Pencil} label={t('rename')} onPress={() => setNaming({ wheel: active })} />
          )}
          <Chip
            icon={Copy}
            label={t('duplicate')}
            onPress={() => closeAfter(duplicateWheel(active))}
          />
          <Chip
            icon={Trash}
            label={t('kit:delete')}
            onPress={() => closeAfter(deleteWheel(active))}
          />
        </ChipRow>
      </View>
      <View>
        {others.map((wheel) => (
          <ListRow
            key={wheel.id}
            title={wheelName(wheel)}
            icon={isStarter(wheel.origin) ? STARTER_ICONS[wheel.origin] : FerrisWheel}
            last={wheel === others.at(-1)}
            onPress={() => closeAfter(openWheel(wheel.id))}
          />
        ))}
      </View>
    </Sheet>
  );
}
