import { labelSchema } from '@meal-decider/core/food/choice';
import type { ListedOption } from '@meal-decider/core/wheel/options';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { IconButton } from '~/components/kit/IconButton';
import { Text } from '~/components/kit/Text';
import { attempt, deleteOption, moveOption, relabelOption } from '~/hooks/wheel/optionEdits';

import { Sheet } from '~/components/kit/Sheet';
import { LineForm } from '~/components/forms/LineForm';

interface OptionSheetProps {
  option: ListedOption;
  /** −1 once another device has deleted the option. */
  index: number;
  count: number;
  onClose: () => void;
}

/** Rewords, moves or deletes one option. */
export function OptionSheet({ option, index, count, onClose }: OptionSheetProps): ReactElement {
  const { t } = useTranslation(['wheel', 'kit']);
  const [opened] = useState(option);
  const { label } = opened.choice;
  const [draft, setDraft] = useState(label);
  const describePlace = (at: number): string => t('position', { number: at + 1, count });

  async function save(newLabel: string): Promise<void> {
    if (newLabel === label || (await relabelOption(opened, newLabel))) onClose();
  }

  async function move(toIndex: number): Promise<void> {
    await moveOption(option, toIndex);
    AccessibilityInfo.announceForAccessibility(describePlace(toIndex));
  }

  function remove(): void {
    onClose();
    attempt(deleteOption(option));
  }

  return (
    <Sheet title={t('editOption')} hasDraft={draft !== label} onClose={onClose}>
      <LineForm
        label={t('label')}
        schema={labelSchema}
        value={draft}
        onChange={setDraft}
        action={t('kit:save')}
        onSubmit={save}
      />
      {index >= 0 && (
        <View className="flex-row items-center gap-2">
          <Text role="status" tone="mutedOnTint" className="flex-1">
            {describePlace(index)}
          </Text>
          <IconButton
            icon={ArrowUp}
            label={t('moveUp')}
            tone="ink"
            className="bg-surfaceDim"
            disabled={index === 0}
            onPress={() => attempt(move(index - 1))}
          />
          <IconButton
            icon={ArrowDown}
            label={t('moveDown')}
            tone="ink"
            className="bg-surfaceDim"
            disabled={index === count - 1}
            onPress={() => attempt(move(index + 1))}
          />
        </View>
      )}
      <Button variant="outline" icon={Trash} label={t('kit:delete')} onPress={remove} />
    </Sheet>
  );
}
