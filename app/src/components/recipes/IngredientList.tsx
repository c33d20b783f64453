import { formatAmount, scaleIngredients } from '@meal-decider/core/recipes/amounts';
import { nameFor } from '@meal-decider/core/recipes/ingredient-name';
import type { Recipe } from '@meal-decider/core/recipes/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, SectionTitle } from '~/components/kit/Card';
import { Text } from '~/components/kit/Text';

import { ServingsStepper } from './ServingsStepper';

interface IngredientListProps {
  recipe: Recipe;
  servings: number;
  onServings: (servings: number) => void;
}

export function IngredientList({
  recipe,
  servings,
  onServings,
}: IngredientListProps): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <Card>
      <SectionTitle
        title={t('ingredients')}
        action={<ServingsStepper servings={servings} onChange={onServings} />}
      />
      {scaleIngredients(recipe, servings).map(({ name, quantity, unit, note }, index) => {
        const amount = formatAmount(quantity, unit);
        return (
          <View key={index} className="border-t border-line py-2">
            <Text>
              {amount ? <Text variant="strong">{amount} </Text> : null}
              {nameFor({ name, quantity, unit })}
              {note ? <Text tone="muted">, {note}</Text> : null}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
