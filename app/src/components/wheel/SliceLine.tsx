import type { ListedOption } from '@meal-decider/core/wheel/options';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/kit/Icon';
import { IconButton } from '~/components/kit/IconButton';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { attempt, bringBack, setAside } from '~/hooks/wheel/optionEdits';

import { ChoicePicture } from './ChoicePicture';

interface SliceLineProps {
  option: ListedOption;
  onEdit: (id: string) => void;
  /** Makes the grip draggable. */
  Handle?: ComponentType<{ children?: ReactNode }>;
}

export function SliceLine({ option, onEdit, Handle = View }: SliceLineProps): ReactElement {
  const { t } = useTranslation('wheel');
  const { id, choice, standing } = option;
  const { label } = choice;
  const isAside = standing === 'notTonight';
  const note = standing === 'on' ? undefined : t(`standings.${standing}`);
  const name = t('editNamed', { label });

  return (
    <View testID="wheel-option" className="flex-row items-center border-b border-line bg-surface">
      <Tappable
        aria-label={note ? `${name}. ${note}` : name}
        onPress={() => onEdit(id)}
        className="flex-1 flex-row items-center gap-3 py-2.5">
        <View className={note ? 'opacity-40' : ''}>
          <ChoicePicture choice={choice} />
        </View>
        <View className="flex-1 items-start">
          <Text variant="label" tone={note ? 'muted' : 'ink'} className="max-w-full">
            {label}
          </Text>
          {note && (
            <Text variant="caption" tone="muted">
              {note}
            </Text>
          )}
        </View>
      </Tappable>
      <IconButton
        icon={isAside ? EyeOff : Eye}
        tone={isAside ? 'primary' : 'muted'}
        label={t(isAside ? 'bringBackNamed' : 'notTonightNamed', { label })}
        onPress={() => attempt(isAside ? bringBack(option) : setAside(option))}
      />
      <Handle>
        <View testID="option-grip" className="h-11 w-11 items-center justify-center">
          <Icon icon={GripVertical} tone="muted" />
        </View>
      </Handle>
    </View>
  );
}
