import type { UntimedState } from '@meal-decider/core/groups/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '~/components/kit/Badge';
import { respinLabel } from '~/utils/groups/wording';

/** The house rules, and whether these people have already spun today. Everyone sees the same. */
export function RuleBadges({ state }: { state: UntimedState }): ReactElement | null {
  const { t } = useTranslation('groups');
  const { oneVetoEach, lastWinnerSitsOut } = state.rules;
  const respin = respinLabel(state.spinOfDay);
  if (!respin && !oneVetoEach && !lastWinnerSitsOut) return null;
  return (
    <View className="flex-row flex-wrap justify-center gap-1.5">
      {respin ? <Badge label={respin} /> : null}
      {oneVetoEach && <Badge ground="surfaceDim" label={t('vetoRule')} />}
      {lastWinnerSitsOut && <Badge ground="surfaceDim" label={t('sitOutRule')} />}
    </View>
  );
}
