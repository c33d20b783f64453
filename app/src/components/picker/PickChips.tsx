import type { Choice } from '@meal-decider/core/food/choice';
import { sameChoice } from '@meal-decider/core/groups/sameness';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { ChoicePicture } from '~/components/wheel/ChoicePicture';

export interface PickOffer {
  choices: readonly Choice[];
  chosen?: Choice;
  disabled?: boolean;
  onPick: (choice: Choice) => unknown;
}

export const keyOf = ({ refId, label }: Choice): string => `${refId ?? ''} ${label}`;

// The web calls a button's on state "pressed"; the phones call it "selected".
export const chosenState = (isChosen?: boolean): Record<string, boolean | undefined> => ({
  [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isChosen,
});

interface PickChipProps {
  label: string;
  spokenLabel?: string;
  /** A picture, an avatar or an icon. */
  leading?: ReactNode;
  isChosen?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

/** A white pill that also stands on a navy card. */
export function PickChip({
  label,
  spokenLabel,
  leading,
  isChosen,
  disabled,
  onPress,
}: PickChipProps): ReactElement {
  return (
    <Tappable
      {...chosenState(isChosen)}
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center gap-1 rounded-full border py-1 pe-3 ${leading ? 'ps-2' : 'ps-3'} ${isChosen ? 'border-primary bg-primaryTint' : 'border-line bg-surface'}`}>
      {leading}
      <Text variant="smallLabel" numberOfLines={2} className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}

/** A chip for each choice, then any others. */
export function PickChips({
  choices,
  chosen,
  disabled,
  onPick,
  children,
}: PickOffer & { children?: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {choices.map((choice) => (
        <PickChip
          key={keyOf(choice)}
          label={choice.label}
          leading={<ChoicePicture choice={choice} size={20} />}
          isChosen={chosen && sameChoice(chosen, choice)}
          disabled={disabled}
          onPress={() => onPick(choice)}
        />
      ))}
      {children}
    </View>
  );
}
