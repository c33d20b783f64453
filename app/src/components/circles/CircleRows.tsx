import type { CircleState } from '@meal-decider/core/circles/state';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '~/components/kit/ListRow';
import { useNow } from '~/hooks/groups/useNow';
import { dotted } from '~/utils/dotted';
import { whenOf } from '~/utils/groups/times';
import { listOfNames } from '~/utils/groups/wording';

interface CircleRowsProps {
  circles: CircleState[];
  onOpen: (id: string) => unknown;
}

export function CircleRows({ circles, onOpen }: CircleRowsProps): ReactElement {
  const { t } = useTranslation('circles');
  const now = useNow();
  return (
    <View>
      {circles.map(({ id, name, members, invited, openCode, nextSpinAt }, index) => (
        <ListRow
          key={id}
          icon={UsersRound}
          title={name}
          detail={dotted(
            listOfNames([...members, ...invited].map(({ displayName }) => displayName)),
            openCode
              ? t('deciding')
              : nextSpinAt && t('nextSpin', { when: whenOf(nextSpinAt, now) })
          )}
          last={index === circles.length - 1}
          onPress={() => onOpen(id)}
        />
      ))}
    </View>
  );
}
