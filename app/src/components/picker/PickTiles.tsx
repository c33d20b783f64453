import { sameChoice } from '@meal-decider/core/groups/sameness';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { ChoicePicture } from '~/components/wheel/ChoicePicture';
import { useTextRoom } from '~/hooks/kit/useTextRoom';

import { chosenState, keyOf, type PickOffer } from './PickChips';

/** Large pictures, three to a row, for someone who does not read or type. */
export function PickTiles({ choices, chosen, disabled, onPick }: PickOffer): ReactElement {
  const room = useTextRoom(84);
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {choices.map((choice) => {
        const isChosen = chosen !== undefined && sameChoice(chosen, choice);
        return (
          <View key={keyOf(choice)} style={[room, { minWidth: '30%' }]}>
            <Tappable
              {...chosenState(isChosen)}
              disabled={disabled}
              onPress={() => onPick(choice)}
              className={`min-h-28 items-center justify-center gap-2 rounded-card border px-1.5 py-3 ${isChosen ? 'border-primary bg-primaryTint' : 'border-line bg-surface'}`}>
              <ChoicePicture choice={choice} size={52} />
              <Text variant="smallLabel" numberOfLines={2} className="max-w-full text-center">
                {choice.label}
              </Text>
            </Tappable>
          </View>
        );
      })}
    </View>
  );
}
