import type { Profile } from '@meal-decider/core/social/people';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '~/components/kit/Chip';
import { EmptyState } from '~/components/kit/EmptyState';
import { IconButton } from '~/components/kit/IconButton';
import { Loaded } from '~/components/kit/Loaded';
import { SignedInOnly } from '~/components/kit/SignedInOnly';
import { FriendsPlaces } from '~/components/places/FriendsPlaces';
import { PersonHeader } from '~/components/social/PersonHeader';
import { PostList } from '~/components/social/PostList';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useFavouritePlaces } from '~/hooks/places/useFavouritePlaces';
import { usePerson } from '~/hooks/social/usePeople';
import { FrameBody } from '~/layouts/FrameBody';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { ScreenProps } from '~/navigation/screenTable';
import { isRefusal } from '~/utils/failure';

const PARTS = ['posts', 'places'] as const;

function PersonPage({ person }: { person: Profile }): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const [shown, setShown] = useState<(typeof PARTS)[number]>('posts');
  const { isSelf, handle } = person;
  const own = useFavouritePlaces();
  const favourites = isSelf ? own.places : person.favourites;

  if (!isSelf && !person.following) {
    const reason = person.blocked ? 'blocked' : 'closed';
    return (
      <FrameBody>
        <PersonHeader person={person} />
        <EmptyState
          icon={Lock}
          title={t(`person.${reason}Title`)}
          message={t(`person.${reason}Message`)}
        />
      </FrameBody>
    );
  }

  const header = (
    <View className="gap-2">
      <PersonHeader person={person} />
      <ChipRow className="border-t border-line pt-2">
        {PARTS.map((part) => (
          <Chip
            key={part}
            label={t(`person.${part}`)}
            selected={part === shown}
            onPress={() => setShown(part)}
          />
        ))}
      </ChipRow>
    </View>
  );

  const notAccepted = !favourites && (
    <EmptyState icon={Lock} title={t('person.waitingTitle')} message={t('person.waitingMessage')} />
  );

  if (shown === 'places') {
    return (
      <FrameBody>
        {header}
        {favourites?.length ? (
          <FriendsPlaces places={favourites} />
        ) : (
          notAccepted || (
            <EmptyState
              icon={MapPin}
              title={t('person.noPlaces')}
              message={isSelf ? t('person.noPlacesAdvice') : undefined}
            />
          )
        )}
      </FrameBody>
    );
  }

  const share = { label: t('feed.share'), onPress: () => navigation.navigate('Compose') };
  return (
    <PostList
      handle={handle}
      header={<View className="pt-3">{header}</View>}
      empty={
        notAccepted || (
          <EmptyState title={t('person.noPosts')} action={isSelf ? share : undefined} />
        )
      }
    />
  );
}

function FoundPerson({ handle }: { handle: string }): ReactElement {
  const { t } = useTranslation('social');
  const query = usePerson(handle);
  // Someone who has left, or has blocked you, must not linger from the cache.
  if (isRefusal(query.error) && query.error.status === 404)
    return (
      <EmptyState
        icon={UserRound}
        title={t('person.goneTitle')}
        message={t('person.goneMessage')}
      />
    );
  if (query.data) return <PersonPage person={query.data} />;
  return (
    <FrameBody>
      <Loaded query={query}>{() => null}</Loaded>
    </FrameBody>
  );
}

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const handle = route.params?.handle ?? user?.handle;
  return (
    <InnerFrame
      title={t('person.title')}
      scroll={!user}
      action={
        user &&
        handle === user.handle && (
          <IconButton
            icon={Pencil}
            tone="primary"
            label={t('person.edit')}
            onPress={() => navigation.navigate('Account')}
          />
        )
      }>
      <SignedInOnly reason={t('person.signIn')}>
        {handle ? <FoundPerson key={handle} handle={handle} /> : null}
      </SignedInOnly>
    </InnerFrame>
  );
}
