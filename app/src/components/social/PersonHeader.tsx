import type { Profile } from '@meal-decider/core/social/people';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { Callout } from '~/components/kit/Callout';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';
import type { Circle } from '~/hooks/social/usePeople';

import { PeopleList } from './PeopleList';
import { TieButton } from './TieButton';

const CIRCLES: Circle[] = ['followers', 'follows', 'blocks'];

function OwnCircles(): ReactElement {
  const { t } = useTranslation('social');
  const [open, setOpen] = useState<Circle>();
  return (
    <View className="gap-1">
      <Callout kind="quiet" message={t('person.audience')} />
      <ChipRow>
        {CIRCLES.map((circle) => (
          <Chip key={circle} label={t(`people.${circle}.title`)} onPress={() => setOpen(circle)} />
        ))}
      </ChipRow>
      {open && (
        <Sheet tall title={t(`people.${open}.title`)} onClose={() => setOpen(undefined)}>
          <PeopleList source={{ circle: open }} />
        </Sheet>
      )}
    </View>
  );
}

function Ties({ person: { handle, blocked, following } }: { person: Profile }): ReactElement {
  if (blocked) return <TieButton change="unblock" handle={handle} />;
  return (
    <View className="flex-row flex-wrap gap-2">
      <TieButton className="grow" change={following ? 'unfollow' : 'follow'} handle={handle} />
      <TieButton change="block" handle={handle} />
    </View>
  );
}

export function PersonHeader({ person }: { person: Profile }): ReactElement {
  const { t } = useTranslation('social');
  const counts = [
    t('person.followers', { count: person.followerCount }),
    t('person.following', { count: person.followingCount }),
  ];
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-4">
        <Avatar name={person.displayName} photoUrl={person.avatarUrl} size={64} />
        <View className="flex-1">
          <Text variant="heading">{person.displayName}</Text>
          <Text variant="small" tone="muted">{`@${person.handle}`}</Text>
          <Text variant="small">{counts.join(' · ')}</Text>
        </View>
      </View>
      {person.isSelf ? <OwnCircles /> : <Ties person={person} />}
    </View>
  );
}
