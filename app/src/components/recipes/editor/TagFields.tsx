'use no memo';

import { readRow } from '@meal-decider/core/recipes/form';
import { clashesWithDiets } from '@meal-decider/core/recipes/pantry';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DietChips } from '~/components/food/DietChips';
import { Callout } from '~/components/kit/Callout';
import { Card } from '~/components/kit/Card';
import type { EditorForm } from '~/hooks/recipes/useEditorRows';
import { toggled } from '~/utils/toggled';

export function TagFields({ form: { control } }: { form: EditorForm }): ReactElement {
  const { t } = useTranslation(['recipes', 'kit']);
  const { value: diets, onChange } = useController({ control, name: 'dietTags' }).field;
  const ingredients = useWatch({ control, name: 'ingredients' }).flatMap(
    (row) => readRow(row) ?? []
  );
  const broken = clashesWithDiets(ingredients, diets).map((diet) => t(`kit:diets.${diet}`));
  return (
    <Card title={t('editor.diets')} className="gap-1">
      <DietChips chosen={diets} onToggle={(diet) => onChange(toggled(diets, diet))} />
      {broken.length > 0 && <Callout message={t('editor.clash', { diets: broken.join(', ') })} />}
    </Card>
  );
}
