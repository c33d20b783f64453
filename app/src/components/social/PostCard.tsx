import { markedName } from '@meal-decider/core/places/snapshot';
import type { Post } from '@meal-decider/core/social/posts';
import { useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout } from '~/components/kit/Callout';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { IconButton } from '~/components/kit/IconButton';
import { Text } from '~/components/kit/Text';
import { ReportButton } from '~/components/moderation/ReportButton';
import { OpenablePhoto } from '~/components/photos/OpenablePhoto';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useOpenPlace } from '~/hooks/places/useOpenPlace';
import { refreshSocial } from '~/hooks/social/socialCache';
import { deleteOwnPost } from '~/hooks/social/usePosts';
import { radii } from '~/theme/tokens';
import { dateOf } from '~/utils/moments';

import { PersonRow } from './PersonRow';

const POST_PHOTO = { width: '100%', aspectRatio: 1, borderRadius: radii.card } as const;

export function PostCard({
  post,
  opensAuthor,
}: {
  post: Post;
  opensAuthor: boolean;
}): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const isOwn = useCurrentUser()?.id === post.authorId;
  const { id, author, place, recipe } = post;
  return (
    <View role="article" className="gap-2 border-b border-line pb-3 pt-1">
      <PersonRow
        person={author}
        opens={opensAuthor}
        note={dateOf(post.createdAt)}
        trailing={
          isOwn ? (
            <IconButton icon={Trash} label={t('post.delete')} onPress={() => deleteOwnPost(id)} />
          ) : (
            <ReportButton kind="post" id={id} reported={post.reported} />
          )
        }
      />
      {post.hidden && <Callout message={t('post.hidden')} />}
      <OpenablePhoto
        url={post.photoUrl}
        alt={t('post.photo', { name: author.displayName })}
        style={POST_PHOTO}
        // Its author may have deleted it, or their account.
        onError={() => void refreshSocial()}
      />
      {post.caption ? <Text>{post.caption}</Text> : null}
      {(place || recipe) && (
        <ChipRow>
          {place && (
            <Chip accent icon={MapPin} label={markedName(place)} onPress={() => openPlace(place)} />
          )}
          {recipe && (
            <Chip
              accent
              icon={ChefHat}
              label={recipe.title}
              onPress={() => navigation.navigate('RecipeDetail', { id: recipe.id })}
            />
          )}
        </ChipRow>
      )}
      {post.recipeId && !recipe ? (
        <Text variant="small" tone="muted">
          {t('post.recipeGone')}
        </Text>
      ) : null}
    </View>
  );
}
