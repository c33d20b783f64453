import { EMPTY_INGREDIENT } from '@meal-decider/core/recipes/form';
import { MAX_INGREDIENTS } from '@meal-decider/core/recipes/recipe';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Card } from '~/components/kit/Card';
import { FormField } from '~/components/kit/FormField';
import { IconButton } from '~/components/kit/IconButton';
import { useEditorRows, type EditorForm } from '~/hooks/recipes/useEditorRows';

import { AddButton } from './AddButton';
import { IngredientReading } from './IngredientReading';

// An amount may hold a slash and a space, which the number pads lack.
const AMOUNT_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

export function IngredientFields({ form }: { form: EditorForm }): ReactElement {
  const { t } = useTranslation('recipes');
  const { control } = form;
  const { fields, append, removeWithUndo } = useEditorRows(form, 'ingredients');
  return (
    <Card title={t('ingredients')} className="gap-3">
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <View key={id} className="gap-2 border-b border-line pb-3">
            <View className="flex-row items-start gap-1">
              <FormField
                control={control}
                name={`ingredients.${index}.name`}
                className="flex-1"
                label={t('editor.ingredient', { number })}
                placeholder={t('editor.ingredientExample')}
                autoCapitalize="none"
              />
              <IconButton
                icon={Trash}
                className="-me-2 self-end"
                label={t('editor.removeIngredient', { number })}
                disabled={fields.length === 1}
                onPress={() => removeWithUndo(index)}
              />
            </View>
            <View className="flex-row items-start gap-2">
              <FormField
                control={control}
                name={`ingredients.${index}.amount`}
                className="flex-1"
                label={t('editor.amount')}
                aria-label={t('editor.amountOf', { number })}
                keyboardType={AMOUNT_KEYBOARD}
              />
              <FormField
                control={control}
                name={`ingredients.${index}.unit`}
                className="flex-1"
                label={t('editor.unit')}
                aria-label={t('editor.unitOf', { number })}
                autoCapitalize="none"
                autoCorrect={false}
              />
            </View>
            <IngredientReading form={form} index={index} />
          </View>
        );
      })}
      <AddButton
        label={t('editor.addIngredient')}
        disabled={fields.length >= MAX_INGREDIENTS}
        onPress={() => append(EMPTY_INGREDIENT, { focusName: `ingredients.${fields.length}.name` })}
      />
    </Card>
  );
}
