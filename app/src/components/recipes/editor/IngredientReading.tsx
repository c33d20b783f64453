'use no memo';

import { formatAmount } from '@meal-decider/core/recipes/amounts';
import { readRow } from '@meal-decider/core/recipes/form';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldNote } from '~/components/kit/Field';
import type { EditorForm } from '~/hooks/recipes/useEditorRows';
import { dotted } from '~/utils/dotted';

/** How a row is understood: its amount, what goes on the grocery list, and the cook's note. */
export function IngredientReading({
  form,
  index,
}: {
  form: EditorForm;
  index: number;
}): ReactElement | null {
  const { t } = useTranslation('recipes');
  const row = useWatch({ control: form.control, name: `ingredients.${index}` });
  const read = row?.name.trim() ? readRow(row) : null;
  if (!read) return null;
  const reading = dotted(formatAmount(read.quantity, read.unit), read.name, read.note);
  return <FieldNote hint={t('editor.readAs', { reading })} />;
}
