import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { handleKey } from '@meal-decider/core/accounts/fields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BannerSlot } from '~/components/ads/BannerSlot';
import { SearchField } from '~/components/filters/SearchField';
import { EmptyState } from '~/components/kit/EmptyState';
import { IconButton } from '~/components/kit/IconButton';
import { SignedInOnly } from '~/components/kit/SignedInOnly';
import { NewFollowers } from '~/components/social/NewFollowers';
import { PeopleList } from '~/components/social/PeopleList';
import { PostList } from '~/components/social/PostList';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useSettledValue } from '~/hooks/kit/useSettledValue';
import { FrameBody } from '~/layouts/FrameBody';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { ScreenProps } from '~/navigation/screenTable';

function Feed(): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [typed, setTyped] = useState('');
  const search = useSettledValue(handleKey(typed));
  const compose = { label: t('compose.title'), onPress: () => navigation.navigate('Compose') };

  return (
    <InnerFrame
      title={t('feed.title')}
      scroll={!user}
      action={user && <IconButton icon={Plus} tone="primary" {...compose} />}>
      <SignedInOnly reason={t('feed.signIn')}>
        <View className="px-4 py-2">
          <SearchField label={t('feed.search')} maxLength={60} value={typed} onChange={setTyped} />
        </View>
        {search ? (
          <FrameBody>
            <PeopleList source={{ search }} />
          </FrameBody>
        ) : (
          <PostList
            header={<NewFollowers />}
            empty={
              <EmptyState
                title={t('feed.emptyTitle')}
                message={t('feed.emptyMessage')}
                action={{ ...compose, label: t('feed.share') }}
              />
            }
          />
        )}
        <BannerSlot />
      </SignedInOnly>
    </InnerFrame>
  );
}

/** A new post starts the feed afresh, at its top, where that post is. */
export function FeedScreen({ route }: ScreenProps<'Feed'>): ReactElement {
  return <Feed key={route.params?.postedAt} />;
}
