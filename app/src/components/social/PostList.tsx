import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AfterPaint } from '~/components/kit/AfterPaint';
import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { Loaded } from '~/components/kit/Loaded';
import { Skeleton } from '~/components/kit/Skeleton';
import { refreshSocial } from '~/hooks/social/socialCache';
import { usePosts } from '~/hooks/social/usePosts';
import { useRefetchOnFocus } from '~/hooks/social/useRefetchOnFocus';
import { useRemovedIds } from '~/hooks/sync/postponedRemovals';

import { PostCard } from './PostCard';

interface PostListProps {
  /** Whose posts. Without it, the feed. */
  handle?: string;
  header?: ReactNode;
  empty: ReactNode;
}

export function PostList({ handle, header, empty }: PostListProps): ReactElement {
  const { t } = useTranslation('kit');
  const query = usePosts(handle);
  useRefetchOnFocus(query.refetch);
  const removed = useRemovedIds('post');
  const posts = query.data?.pages.flatMap((page) => page.posts) ?? [];
  const [isPulled, setPulled] = useState(false);

  function pull(): void {
    setPulled(true);
    void refreshSocial().finally(() => setPulled(false));
  }

  const failure = (retry: () => unknown): ReactElement => (
    <View className="pt-3">
      <ActionFailure error={query.error} />
      <Button
        variant="text"
        label={t('retry')}
        busy={query.isFetching}
        onPress={() => void retry()}
      />
    </View>
  );

  return (
    <AfterPaint>
      <FlashList
        data={posts.filter(({ id }) => !removed.includes(id))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PostCard post={item} opensAuthor={!handle} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        refreshing={isPulled}
        onRefresh={pull}
        onEndReachedThreshold={2}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
        }}
        ListHeaderComponent={
          <>
            {header}
            {query.isRefetchError && failure(query.refetch)}
          </>
        }
        ListEmptyComponent={
          <View className="pt-3">
            <Loaded query={query} skeleton={<Skeleton rows={2} height={240} />}>
              {() => empty}
            </Loaded>
          </View>
        }
        ListFooterComponent={
          <>
            {query.isFetchNextPageError
              ? failure(query.fetchNextPage)
              : query.isFetchingNextPage && <Skeleton rows={1} />}
          </>
        }
      />
    </AfterPaint>
  );
}
