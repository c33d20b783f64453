import { refIdSchema } from '@meal-decider/core/food/choice';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { servingsSchema, type Recipe } from '@meal-decider/core/recipes/recipe';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { EmptyState } from '~/components/kit/EmptyState';
import { LoadFailure } from '~/components/kit/Failure';
import { IconButton } from '~/components/kit/IconButton';
import { Skeleton } from '~/components/kit/Skeleton';
import { IngredientList } from '~/components/recipes/IngredientList';
import { RecipeActions } from '~/components/recipes/RecipeActions';
import { RecipeHeading } from '~/components/recipes/RecipeHeading';
import { StepList } from '~/components/recipes/StepList';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useGoBack } from '~/hooks/kit/useGoBack';
import { deleteOwnRecipe, shareRecipeLink } from '~/hooks/recipes/ownRecipeActions';
import { useRecipe } from '~/hooks/recipes/useRecipe';
import { retryRecipes } from '~/hooks/recipes/useRecipesById';
import { useSavedRecipe } from '~/hooks/recipes/useSavedRecipe';
import { useRecords } from '~/hooks/records/useRecords';
import { InnerFrame } from '~/layouts/InnerFrame';
import { openTab } from '~/navigation/openTab';
import type { ScreenProps } from '~/navigation/screenTable';
import { NoConnectionError } from '~/utils/failure';

function OpenRecipe({ recipe, planned }: { recipe: Recipe; planned?: number }): ReactElement {
  const { t } = useTranslation(['recipes', 'kit']);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const user = useCurrentUser();
  const { id, title } = recipe;
  const isOwn = useRecords(ownRecipes).records.some((record) => record.id === id);
  const { savedTitle, save, remove } = useSavedRecipe(id);
  const [chosen, setChosen] = useState(planned);
  // A post may use your own photo or the catalogue's, and not another person's.
  const photoUrl = isOwn || !recipe.authorId ? recipe.photoUrls[0] : undefined;
  const servings = chosen ?? recipe.servings;

  async function deleteIt(): Promise<void> {
    if (await deleteOwnRecipe(id, recipe)) goBack();
  }

  return (
    <InnerFrame
      title={t('recipe')}
      action={
        <IconButton
          icon={Share2}
          tone="primary"
          label={t('shareToFeed')}
          onPress={() => navigation.navigate('Compose', { recipeId: id, photoUrl })}
        />
      }>
      <RecipeHeading recipe={recipe} isOwn={isOwn} />
      {isOwn ? (
        <Button
          icon={Pencil}
          label={t('editor.editTitle')}
          onPress={() => navigation.navigate('RecipeEditor', { id })}
        />
      ) : savedTitle ? (
        <Button variant="outline" icon={BookmarkCheck} label={t('unsave')} onPress={remove} />
      ) : (
        <Button icon={Bookmark} label={t('save')} onPress={() => save(title)} />
      )}
      <RecipeActions recipe={recipe} servings={servings} />
      {isOwn && user && (
        <Button
          variant="text"
          icon={Link}
          label={t('shareLink')}
          onPress={() => shareRecipeLink(recipe)}
        />
      )}
      <IngredientList recipe={recipe} servings={servings} onServings={setChosen} />
      <StepList recipe={recipe} isScaled={servings !== recipe.servings} />
      {isOwn && <Button variant="text" icon={Trash} label={t('delete')} onPress={deleteIt} />}
    </InnerFrame>
  );
}

function GoneRecipe({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('recipes');
  const { savedTitle, remove } = useSavedRecipe(id);
  return (
    <EmptyState
      title={savedTitle ?? t('goneTitle')}
      message={t('goneMessage')}
      action={
        savedTitle
          ? { label: t('unsave'), onPress: remove }
          : { label: t('browse'), onPress: () => openTab('Recipes') }
      }
    />
  );
}

export function RecipeScreen({ route: { params } }: ScreenProps<'RecipeDetail'>): ReactElement {
  const { t } = useTranslation('recipes');
  // Both may come from a typed address.
  const id = refIdSchema.safeParse(params.id).data;
  const planned = servingsSchema.safeParse(Number(params.servings)).data;
  const { status, recipe } = useRecipe(id);
  if (recipe) return <OpenRecipe key={`${id} ${planned}`} recipe={recipe} planned={planned} />;
  return (
    <InnerFrame title={t('recipe')}>
      {status === 'loading' && <Skeleton rows={3} height={150} />}
      {status === 'offline' && (
        <LoadFailure error={new NoConnectionError()} onRetry={retryRecipes} />
      )}
      {status === 'gone' && <GoneRecipe id={id ?? ''} />}
    </InnerFrame>
  );
}
