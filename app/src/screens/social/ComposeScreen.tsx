'use no memo';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { postDraftSchema, type PostDraft } from '@meal-decider/core/social/posts';
import * as z from '@meal-decider/core/z';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { FieldNote } from '~/components/kit/Field';
import { FormField } from '~/components/kit/FormField';
import { SignedInOnly } from '~/components/kit/SignedInOnly';
import { DraftPhoto } from '~/components/social/DraftPhoto';
import { LinkRow } from '~/components/social/LinkRow';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { showNotice } from '~/hooks/kit/notices';
import { useDiscardGuard } from '~/hooks/kit/useDiscardGuard';
import { useFormUndo } from '~/hooks/kit/useFormUndo';
import { usePhotoPicker } from '~/hooks/photos/usePhotoPicker';
import { usePublish } from '~/hooks/social/usePosts';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { ScreenProps } from '~/navigation/screenTable';

export function ComposeScreen({ route: { params } }: ScreenProps<'Compose'>): ReactElement {
  const { t } = useTranslation(['social', 'kit']);
  const user = useCurrentUser();
  const navigation = useNavigation();
  const publish = usePublish();
  // Held here, so that the photo outlasts a sign-in that ends mid-draft.
  const { pick, isPicking } = usePhotoPicker();
  // Until it is posted, the photo has a local address.
  const schema = z.extend(postDraftSchema, {
    photoUrl: z.string().check(z.minLength(1, t('compose.needsPhoto'))),
  });
  const { control, handleSubmit, getValues, setValue, formState } = useForm<
    z.input<typeof schema>,
    unknown,
    PostDraft
  >({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      photoUrl: params?.photoUrl ?? '',
      caption: '',
      placeId: params?.placeId ?? null,
      recipeId: params?.recipeId ?? null,
    },
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const offerUndo = useFormUndo();

  function link(name: 'placeId' | 'recipeId', id: string | null): void {
    const before = getValues(name) ?? null;
    setValue(name, id, { shouldDirty: true });
    if (!id) offerUndo(t('kit:linkRemoved'), () => !getValues(name) && link(name, before));
  }

  const post = handleSubmit((draft) =>
    publish.mutate(draft, {
      onSuccess(isPosted) {
        if (!isPosted) return;
        markSaved();
        navigation.dispatch(StackActions.popTo('Feed', { postedAt: Date.now() }));
        showNotice(t('compose.posted'));
      },
    })
  );

  return (
    <InnerFrame
      title={t('compose.title')}
      footer={
        user && (
          <>
            <ActionFailure error={publish.error} />
            <Button
              label={t('compose.post')}
              busy={publish.isPending}
              onPress={() => void post()}
            />
          </>
        )
      }>
      <SignedInOnly reason={t('compose.signIn')}>
        <Controller
          control={control}
          name="photoUrl"
          render={({ field, fieldState }) => (
            <DraftPhoto
              url={field.value}
              error={fieldState.error?.message}
              isPicking={isPicking}
              onPick={() => void pick().then((url) => url && field.onChange(url))}
            />
          )}
        />
        <FormField
          control={control}
          name="caption"
          multiline
          label={t('compose.caption')}
          hint={t('compose.audience')}
        />
        <View>
          {(['place', 'recipe'] as const).map((kind) => (
            <Controller
              key={kind}
              control={control}
              name={`${kind}Id`}
              render={({ field, fieldState }) => (
                <>
                  <LinkRow kind={kind} id={field.value} onChange={(id) => link(field.name, id)} />
                  <FieldNote error={fieldState.error?.message} />
                </>
              )}
            />
          ))}
        </View>
      </SignedInOnly>
    </InnerFrame>
  );
}
