import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { handleKey } from '@meal-decider/core/accounts/fields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BannerSlot } from '~/components/ads/BannerSlot';
import { EmptyState } from '~/components/kit/EmptyState';
import { Field } from '~/components/kit/Field';
import { IconButton } from '~/components/kit/IconButton';
import { SignedInOnly } from '~/components/kit/SignedInOnly';
import { PeopleList } from '~/components/social/PeopleList';
import { PostList } from '~/components/social/PostList';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useSettledValue } from '~/hooks/kit/useSettledValue';
import { FrameBody } from '~/layouts/FrameBody';
import { InnerFrame } from '~/layouts/InnerFrame';

export function FeedScreen(): ReactElement {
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
          <Field
            label={t('feed.search')}
            labelInside
            icon={Search}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            maxLength={60}
            value={typed}
            onChangeText={setTyped}
            trailing={
              typed !== '' && (
                <IconButton icon={X} label={t('feed.clear')} onPress={() => setTyped('')} />
              )
            }
          />
        </View>
        {search ? (
          <FrameBody>
            <PeopleList source={{ search }} />
          </FrameBody>
        ) : (
          <PostList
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
