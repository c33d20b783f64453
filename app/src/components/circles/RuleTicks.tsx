import type { CircleState } from '@meal-decider/core/circles/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '~/components/kit/Badge';
import { ListRow } from '~/components/kit/ListRow';
import { Tick } from '~/components/kit/Tick';

type Rules = CircleState['rules'];

const RULES = ['whenAllPicked', 'oneVetoEach', 'lastWinnerSitsOut'] as const;

interface RuleTicksProps {
  rules: Rules;
  /** Someone who cannot change the rules still has to read them, so they are not dimmed. */
  readOnly?: boolean;
  onChange: (change: Partial<Rules>) => unknown;
}

export function RuleTicks({ rules, readOnly, onChange }: RuleTicksProps): ReactElement {
  const { t } = useTranslation('circles');
  return (
    <View>
      {RULES.map((rule) =>
        readOnly ? (
          <ListRow
            last
            key={rule}
            title={t(`rules.${rule}`)}
            detail={t(`rules.${rule}Detail`)}
            trailing={
              rules[rule] ? (
                <Badge label={t('ruleOn')} />
              ) : (
                <Badge ground="surfaceDim" label={t('ruleOff')} />
              )
            }
          />
        ) : (
          <Tick
            key={rule}
            label={t(`rules.${rule}`)}
            detail={t(`rules.${rule}Detail`)}
            checked={rules[rule]}
            onChange={(isOn) => onChange({ [rule]: isOn })}
          />
        )
      )}
    </View>
  );
}
