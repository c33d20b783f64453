import type { CircleState } from '@meal-decider/core/circles/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tick } from '~/components/kit/Tick';

type Rules = CircleState['rules'];

const RULES = ['whenAllPicked', 'oneVetoEach', 'lastWinnerSitsOut'] as const;

interface RuleTicksProps {
  rules: Rules;
  disabled?: boolean;
  onChange: (change: Partial<Rules>) => unknown;
}

export function RuleTicks({ rules, disabled, onChange }: RuleTicksProps): ReactElement {
  const { t } = useTranslation('circles');
  return (
    <View>
      {RULES.map((rule) => (
        <Tick
          key={rule}
          label={t(`rules.${rule}`)}
          detail={t(`rules.${rule}Detail`)}
          checked={rules[rule]}
          disabled={disabled}
          onChange={(isOn) => onChange({ [rule]: isOn })}
        />
      ))}
    </View>
  );
}
