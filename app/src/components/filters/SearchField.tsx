import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '~/components/kit/Field';
import { IconButton } from '~/components/kit/IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  maxLength: number;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, maxLength, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <Field
      {...{ label, value, maxLength }}
      labelInside
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton icon={X} label={t('clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
