'use no memo';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { ownRecipes, type OwnRecipe } from '@meal-decider/core/recipes/collections';
import {
  asFormSavesIt,
  formOfRecipe,
  recipeFormSchema,
  recipeOfForm,
  type CheckedRecipeForm,
} from '@meal-decider/core/recipes/form';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { ActionFailure } from '~/components/kit/Failure';
import { FieldNote } from '~/components/kit/Field';
import { FormField } from '~/components/kit/FormField';
import { Skeleton } from '~/components/kit/Skeleton';
import { Tick } from '~/components/kit/Tick';
import { IngredientFields } from '~/components/recipes/editor/IngredientFields';
import { PhotoFields } from '~/components/recipes/editor/PhotoFields';
import { StepFields } from '~/components/recipes/editor/StepFields';
import { TagFields } from '~/components/recipes/editor/TagFields';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useDiscardGuard } from '~/hooks/kit/useDiscardGuard';
import { useGoBack } from '~/hooks/kit/useGoBack';
import { usePhotoPicker } from '~/hooks/photos/usePhotoPicker';
import { useDraftKeeping, useKeptDraft, type KeptDraft } from '~/hooks/recipes/useRecipeDraft';
import { newRecordId } from '~/hooks/records/edits';
import { saveForm } from '~/hooks/records/forms';
import { useRecords } from '~/hooks/records/useRecords';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { ScreenProps } from '~/navigation/screenTable';

interface RecipeEditorProps {
  record?: { id: string; data: OwnRecipe };
  draft: KeptDraft;
}

function RecipeEditor({ record, draft }: RecipeEditorProps): ReactElement {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const goBack = useGoBack();
  const user = useCurrentUser();
  const photos = usePhotoPicker();
  // Fixed at opening, so that a change from another device never replaces what is being typed.
  const [opened] = useState(() => ({
    id: record?.id ?? newRecordId(),
    isNew: !record,
    defaultValues: formOfRecipe(record?.data ?? null),
    recipe: record && asFormSavesIt(record.data),
  }));
  const [failure, setFailure] = useState<unknown>();
  const form = useForm({
    defaultValues: { ...opened.defaultValues, ...draft.fields },
    resolver: standardSchemaResolver(recipeFormSchema),
  });
  const { control, formState } = form;
  useDraftKeeping(form, opened.defaultValues, draft.recipeId);
  const markSaved = useDiscardGuard(formState.isDirty || draft.fields !== null, draft.drop);

  async function save(checked: CheckedRecipeForm): Promise<void> {
    const { id, isNew } = opened;
    const edit = { opened: opened.recipe, edited: recipeOfForm(checked) };
    try {
      if (!(await saveForm(ownRecipes, id, edit))) return;
      await draft.drop();
    } catch (error) {
      setFailure(error);
      return;
    }
    markSaved();
    if (isNew) navigation.dispatch(StackActions.replace('RecipeDetail', { id }));
    else goBack();
  }

  return (
    <InnerFrame
      title={t(opened.isNew ? 'editor.newTitle' : 'editor.editTitle')}
      footer={
        <>
          <ActionFailure error={failure} />
          {Object.keys(formState.errors).length > 0 && (
            <FieldNote error={t('editor.checkFields')} />
          )}
          <Button
            label={t('editor.save')}
            busy={formState.isSubmitting}
            disabled={photos.isPicking}
            onPress={() => void form.handleSubmit(save)()}
          />
        </>
      }>
      {draft.fields && (
        <Callout message={t('editor.draftBack')}>
          <Button
            compact
            variant="outline"
            label={t('editor.discardDraft')}
            onPress={draft.startAfresh}
          />
        </Callout>
      )}
      <FormField control={control} name="title" label={t('editor.title')} />
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="minutes"
          className="flex-1"
          label={t('editor.minutes')}
          inputMode="numeric"
        />
        <FormField
          control={control}
          name="servings"
          className="flex-1"
          label={t('editor.servings')}
          inputMode="numeric"
        />
      </View>
      <FormField
        control={control}
        name="cuisine"
        label={t('editor.cuisine')}
        placeholder={t('editor.cuisineExample')}
      />
      <PhotoFields form={form} photos={photos} />
      <IngredientFields form={form} />
      <StepFields form={form} photos={photos} />
      <TagFields form={form} />
      {user && (
        <Controller
          control={control}
          name="isPublic"
          render={({ field }) => (
            <Tick
              label={t('editor.share')}
              detail={t('editor.shareDetail')}
              checked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </InnerFrame>
  );
}

export function RecipeEditorScreen({ route }: ScreenProps<'RecipeEditor'>): ReactElement {
  const { t } = useTranslation('recipes');
  const { records, loading } = useRecords(ownRecipes);
  const draft = useKeptDraft(route.params?.id);
  if (!loading && draft.fields !== undefined) {
    const record = records.find(({ id }) => id === route.params?.id);
    return <RecipeEditor key={draft.fields ? 'draft' : 'saved'} record={record} draft={draft} />;
  }
  return (
    <InnerFrame title={t('recipe')}>
      <Skeleton />
    </InnerFrame>
  );
}
