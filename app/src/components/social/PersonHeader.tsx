import type { Profile } from '@meal-decider/core/social/people';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { Callout } from '~/components/kit/Callout';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';
import type { PeopleListName } from '~/hooks/social/usePeople';

import { NewFollowers } from './NewFollowers';
import { PeopleList } from './PeopleList';
import { RelationButton } from './RelationButton';

const PEOPLE_LISTS: PeopleListName[] = ['followers', 'follows', 'blocks'];

function OwnLists(): ReactElement {
  const { t } = useTranslation('social');
  const [open, setOpen] = useState<PeopleListName>();
  return (
    <View className="gap-1">
      <Callout kind="quiet" message={t('person.audience')} />
      <NewFollowers />
      <ChipRow>
        {PEOPLE_LISTS.map((list) => (
          <Chip key={list} label={t(`people.${list}.title`)} onPress={() => setOpen(list)} />
        ))}
      </ChipRow>
      {open && (
        <Sheet tall title={t(`people.${open}.title`)} onClose={() => setOpen(undefined)}>
          <PeopleList source={{ list: open }} />
        </Sheet>
      )}
    </View>
  );
}

function RelationButtons({ person }: { person: Profile }): ReactElement {
  const { handle, blocked, following, isNewFollower } = person;
  if (blocked) return <RelationButton change="unblock" handle={handle} />;
  return (
    <View className="flex-row flex-wrap gap-2">
      <RelationButton className="grow" change={following ? 'unfollow' : 'follow'} handle={handle} />
      {isNewFollower && <RelationButton change="accept" handle={handle} />}
      {isNewFollower && <RelationButton change="remove" handle={handle} />}
      <RelationButton change="block" handle={handle} />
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
      {person.isSelf ? <OwnLists /> : <RelationButtons person={person} />}
    </View>
  );
}
