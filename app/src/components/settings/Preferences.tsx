import { HEADS_UP_PERCENT } from '@meal-decider/core/budget/spending';
import type { Diet } from '@meal-decider/core/food/diets';
import type { Setting } from '@meal-decider/core/settings/collections';
import Coins from 'lucide-react-native/icons/coins';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DietChips } from '~/components/food/DietChips';
import { Card } from '~/components/kit/Card';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { ListRow } from '~/components/kit/ListRow';
import { Text } from '~/components/kit/Text';
import { Tick } from '~/components/kit/Tick';
import { showFailure } from '~/hooks/kit/notices';
import { switchNotifications } from '~/hooks/settings/notifications';
import { changeSetting, toggleDiet, useSettings } from '~/hooks/settings/useSettings';

import { CurrencySheet } from './CurrencySheet';

const change = (setting: Setting): void => void changeSetting(setting).catch(showFailure);
const toggle = (diet: Diet): void => void toggleDiet(diet).catch(showFailure);

export function Preferences(): ReactElement {
  const { t } = useTranslation('settings');
  const { diets, currency, units, notifications } = useSettings();
  const [isChoosingCurrency, setChoosingCurrency] = useState(false);
  const pickCurrency = (value: string): void => {
    change({ key: 'currency', value });
    setChoosingCurrency(false);
  };
  return (
    <>
      <Card title={t('diet')} className="gap-1">
        <Text variant="small" tone="muted">
          {t('dietNote')}
        </Text>
        <DietChips chosen={diets} onToggle={toggle} />
      </Card>
      <Card title={t('preferences')}>
        <ListRow
          icon={Coins}
          title={t('currency')}
          detail={currency}
          onPress={() => setChoosingCurrency(true)}
        />
        <View className="flex-row flex-wrap items-center justify-end border-b border-line">
          <View className="min-w-[8rem] flex-1">
            <ListRow last icon={Ruler} title={t('units')} />
          </View>
          <ChipRow>
            {(['metric', 'imperial'] as const).map((value) => (
              <Chip
                key={value}
                label={t(value)}
                selected={units === value}
                onPress={() => change({ key: 'units', value })}
              />
            ))}
          </ChipRow>
        </View>
        <Tick
          className="ps-1.5 pt-3"
          label={t('notifications')}
          detail={t('notificationsNote', { percent: HEADS_UP_PERCENT })}
          checked={notifications}
          onChange={(isOn) => void switchNotifications(isOn).catch(showFailure)}
        />
      </Card>
      {isChoosingCurrency && (
        <CurrencySheet
          current={currency}
          onPick={pickCurrency}
          onClose={() => setChoosingCurrency(false)}
        />
      )}
    </>
  );
}
