import { foldText } from '@meal-decider/core/common/text';
import { CURRENCIES } from '@meal-decider/core/settings/defaults';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout } from '~/components/kit/Callout';
import { Field } from '~/components/kit/Field';
import { ListRow } from '~/components/kit/ListRow';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';

interface CurrencySheetProps {
  current: string;
  onPick: (currency: string) => void;
  onClose: () => void;
}

// Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount.
function nameOf(currency: string, language: string): string {
  const digits = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  return (2)
    .toLocaleString(language, { style: 'currency', currency, currencyDisplay: 'name', ...digits })
    .replace('2', '')
    .trim();
}

export function CurrencySheet({ current, onPick, onClose }: CurrencySheetProps): ReactElement {
  const { t, i18n } = useTranslation('settings');
  const [typed, setTyped] = useState('');
  const all = useMemo(
    () =>
      [...new Set([current, ...CURRENCIES])].map((code) => ({
        code,
        name: nameOf(code, i18n.language),
      })),
    [current, i18n.language]
  );
  const found = all.filter(({ code, name }) =>
    foldText(`${code} ${name}`).includes(foldText(typed))
  );
  return (
    <Sheet tall title={t('currency')} onClose={onClose}>
      <Callout message={t('currencyNote')} />
      <Field
        labelInside
        icon={Search}
        label={t('findCurrency')}
        value={typed}
        onChangeText={setTyped}
      />
      {found.length === 0 && <Text tone="muted">{t('noCurrency')}</Text>}
      <View>
        {found.map(({ code, name }) => (
          <ListRow
            key={code}
            title={code}
            detail={name}
            value={code === current ? t('inUse') : undefined}
            onPress={() => onPick(code)}
          />
        ))}
      </View>
    </Sheet>
  );
}
