import type { Recipe } from '@meal-decider/core/recipes/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/kit/Card';
import { Photo } from '~/components/kit/Photo';
import { Text } from '~/components/kit/Text';
import { radii } from '~/theme/tokens';

export function StepList({
  recipe,
  isScaled,
}: {
  recipe: Recipe;
  isScaled: boolean;
}): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <Card title={t('steps')} className="gap-3">
      {isScaled && (
        <Text variant="small" tone="muted">
          {t('scaledNote', { servings: t('servings', { count: recipe.servings }) })}
        </Text>
      )}
      {recipe.steps.map(({ text, photoUrl }, index) => (
        <View key={index} className="flex-row items-start gap-3">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primaryTint px-1">
            <Text variant="smallStrong" tone="onPrimaryTint">
              {index + 1}
            </Text>
          </View>
          <View className="flex-1 gap-2 pt-0.5">
            <Text>{text}</Text>
            {photoUrl ? (
              <Photo
                url={photoUrl}
                keepsOffline={!recipe.authorId}
                alt={t('stepPhoto', { number: index + 1 })}
                style={{ width: '100%', aspectRatio: 4 / 3, borderRadius: radii.field }}
              />
            ) : null}
          </View>
        </View>
      ))}
    </Card>
  );
}
