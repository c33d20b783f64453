import { MAX_SEARCH_LENGTH } from '@meal-decider/core/recipes/filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '~/components/filters/SearchField';

export function RecipeSearchField(props: {
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation('recipes');
  return <SearchField label={t('search')} maxLength={MAX_SEARCH_LENGTH} {...props} />;
}
