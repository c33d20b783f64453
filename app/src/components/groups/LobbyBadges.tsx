import { allAgree } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '~/components/kit/Badge';
import { hostNameOf, listOfNames, respinLabel } from '~/utils/groups/wording';

/** What is special about this spin. Everyone sees the same. */
export function LobbyBadges({ state }: { state: UntimedState }): ReactElement | null {
  const { t } = useTranslation('groups');
  const { members, rules, locked, takenOverFrom: before, spinOfDay } = state;
  const out = members.filter(({ turn }) => turn === 'sittingOut').map((m) => m.displayName);
  const news = [
    allAgree(state) && t('agree'),
    before && t('tookOver', { name: hostNameOf(state), before }),
    respinLabel(spinOfDay),
  ].filter((label) => typeof label === 'string');
  const standing = [
    out.length > 0 && t('sitsOut', { name: listOfNames(out) }),
    rules.oneVetoEach && t('vetoRule'),
    locked && t('locked'),
  ].filter((label) => typeof label === 'string');
  if (news.length + standing.length === 0) return null;
  return (
    <View aria-live="polite" className="flex-row flex-wrap justify-center gap-1.5">
      {news.map((label) => (
        <Badge key={label} label={label} />
      ))}
      {standing.map((label) => (
        <Badge key={label} ground="surfaceDim" label={label} />
      ))}
    </View>
  );
}
