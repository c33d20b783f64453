import { MAX_SEARCH_LENGTH } from '@meal-decider/core/recipes/search';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '~/components/kit/Field';
import { IconButton } from '~/components/kit/IconButton';

export function RecipeSearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <Field
      label={t('search')}
      labelInside
      icon={Search}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? <IconButton icon={X} label={t('clearSearch')} onPress={() => onChange('')} /> : null
      }
    />
  );
}
