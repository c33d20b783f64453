import type { GroupSummary } from '@meal-decider/core/groups/state';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '~/components/kit/ListRow';
import { ChoicePicture } from '~/components/wheel/ChoicePicture';
import { useNow } from '~/hooks/groups/useNow';
import { dotted } from '~/utils/dotted';
import { dayName } from '~/utils/groups/times';
import { whosePick } from '~/utils/groups/wording';

export function ResultRow({ spin }: { spin: GroupSummary }): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const { result, code, attended } = spin;
  return (
    result && (
      <ListRow
        leading={<ChoicePicture choice={result.choice} />}
        title={result.choice.label}
        detail={dotted(dayName(result.decidedAt, now), whosePick(result))}
        onPress={attended ? () => navigation.navigate('Lobby', { code }) : undefined}
      />
    )
  );
}
