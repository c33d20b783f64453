import type { ListedPerson } from '@meal-decider/core/social/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { Loaded } from '~/components/kit/Loaded';
import { Text } from '~/components/kit/Text';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { usePeople, type PeopleSource, type RelationChange } from '~/hooks/social/usePeople';

import { PersonRow } from './PersonRow';
import { RelationButton } from './RelationButton';

/** Search results or one of your lists, each person with the action that fits there. */
export function PeopleList({ source }: { source: PeopleSource }): ReactElement {
  const { t } = useTranslation('social');
  const ownId = useCurrentUser()?.id;
  const query = usePeople(source);
  const list = 'list' in source ? source.list : 'search';

  function changeFor({ following, blocked }: ListedPerson): RelationChange {
    if (list === 'followers') return 'remove';
    if (list === 'new-followers') return 'accept';
    if (blocked) return 'unblock';
    return following ? 'unfollow' : 'follow';
  }

  return (
    <Loaded query={query}>
      {({ pages }) => {
        const people = pages.flatMap((page) => page.people);
        return (
          <View>
            {people.length === 0 && <Text tone="muted">{t(`people.${list}.none`)}</Text>}
            {people.map((person) => (
              <PersonRow
                key={person.id}
                person={person}
                trailing={
                  person.id !== ownId && (
                    <RelationButton change={changeFor(person)} handle={person.handle} />
                  )
                }
              />
            ))}
            <ActionFailure error={query.error} />
            {query.hasNextPage && (
              <Button
                variant="text"
                label={t('people.more')}
                busy={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </View>
        );
      }}
    </Loaded>
  );
}
