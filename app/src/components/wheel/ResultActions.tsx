import type { Choice } from '@meal-decider/core/food/choice';
import { useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { openTab } from '~/navigation/openTab';

/** Buttons side by side, or one above the other where their words need the room. */
function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        (button) => button && <View className="min-w-[45%] max-w-full grow">{button}</View>
      )}
    </View>
  );
}

interface ResultActionsProps {
  choice: Choice;
  /** Further buttons, set side by side at the end. */
  children?: ReactNode;
}

/** Where a result leads. */
export function ResultActions({ choice, children }: ResultActionsProps): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useNavigation();
  const { kind, refId } = choice;

  return (
    <View className="gap-2">
      {kind === 'recipe' && refId && (
        <Button
          icon={ChefHat}
          label={t('viewRecipe')}
          onPress={() => navigation.navigate('RecipeDetail', { id: refId })}
        />
      )}
      {kind === 'cuisine' && refId && (
        <ButtonRow>
          <Button
            icon={MapPin}
            label={t('placesNearby')}
            onPress={() => openTab('Nearby', { cuisine: refId })}
          />
          <Button
            icon={ChefHat}
            label={t('findRecipes')}
            onPress={() => openTab('Recipes', { cuisine: refId })}
          />
        </ButtonRow>
      )}
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </View>
  );
}
