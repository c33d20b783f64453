import type { Choice } from '@meal-decider/core/food/choice';
import type { ListedOption } from '@meal-decider/core/wheel/options';
import type { ListedWheel } from '@meal-decider/core/wheel/wheel-list';
import { MAX_SLICES } from '@meal-decider/core/wheel/spin';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AfterPaint } from '~/components/kit/AfterPaint';
import { Button } from '~/components/kit/Button';
import { IconButton } from '~/components/kit/IconButton';
import { ListRow } from '~/components/kit/ListRow';
import { Text } from '~/components/kit/Text';
import { showNotice } from '~/hooks/kit/notices';
import { addOptions, attempt, deleteOption } from '~/hooks/wheel/optionEdits';
import { describeAdding } from '~/hooks/wheel/useAddToWheel';
import { useOptionEntry } from '~/hooks/wheel/useOptionEntry';
import { wheelName } from '~/hooks/wheel/useWheels';

import { ChoicePicker } from './ChoicePicker';
import { ChoicePicture } from './ChoicePicture';
import { Sheet } from '~/components/kit/Sheet';
import { OptionEntry } from './OptionEntry';

interface AddOptionsSheetProps {
  wheel: ListedWheel;
  options: ListedOption[];
  onClose: () => void;
}

export function AddOptionsSheet({ wheel, options, onClose }: AddOptionsSheetProps): ReactElement {
  const { t } = useTranslation(['wheel', 'kit']);
  const entry = useOptionEntry(wheel);
  const [kind, setKind] = useState<Choice['kind']>('text');
  const over = options.length - MAX_SLICES;
  const hasDraft = entry.draft.trim() !== '';

  async function addPicked(choice: Choice): Promise<void> {
    showNotice(describeAdding(await addOptions(wheel.id, [choice]), wheelName(wheel)));
  }

  // Whoever types a last option and taps Done means to add it.
  async function finish(): Promise<void> {
    if (!hasDraft || (await entry.finish())) onClose();
    // The reason stands under the field.
    else setKind('text');
  }

  return (
    <Sheet
      tall
      scroll={false}
      title={t('addOptions')}
      opensKeyboard
      hasDraft={hasDraft}
      onClose={onClose}
      footer={
        <View className="flex-row items-center gap-4">
          <Text variant="smallLabel" tone="muted" role="status">
            {over > 0
              ? t('overfull', { count: over })
              : t('onTheWheel', { count: options.length, max: MAX_SLICES })}
          </Text>
          <Button className="flex-1" label={t('kit:done')} onPress={finish} />
        </View>
      }>
      <ChoicePicker
        held={options.map(({ choice }) => choice)}
        onPick={(choice) => attempt(addPicked(choice))}
        tab={[kind, setKind]}
        entry={<OptionEntry {...entry} />}>
        <AfterPaint>
          <View>
            {[...options].reverse().map((option) => (
              <ListRow
                key={option.id}
                title={option.choice.label}
                leading={<ChoicePicture choice={option.choice} />}
                trailing={
                  <IconButton
                    icon={Trash}
                    label={t('deleteNamed', { label: option.choice.label })}
                    onPress={() => attempt(deleteOption(option))}
                  />
                }
              />
            ))}
          </View>
        </AfterPaint>
      </ChoicePicker>
    </Sheet>
  );
}
