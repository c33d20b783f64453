'use no memo';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { PRICE_LEVELS } from '@meal-decider/core/places/place';
import {
  draftOfTip,
  tipDraftSchema,
  type Tip,
  type TipDraft,
} from '@meal-decider/core/places/tips';
import type * as z from '@meal-decider/core/z';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSheet } from '~/components/forms/FormSheet';
import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { FormField } from '~/components/kit/FormField';
import { Photo } from '~/components/kit/Photo';
import { showNotice } from '~/hooks/kit/notices';
import { useFormUndo } from '~/hooks/kit/useFormUndo';
import { usePhotoPicker } from '~/hooks/photos/usePhotoPicker';
import { usePriceSigns } from '~/hooks/places/usePriceSigns';
import { useSaveTip } from '~/hooks/places/useTips';
import { radii } from '~/theme/tokens';

const RATINGS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

interface ScaleProps {
  title: string;
  steps: readonly number[];
  value: number | null | undefined;
  describe: (step: number) => string;
  onChange: (value: number | null) => void;
}

/** One of a few numbers, or none: a second tap takes the choice back. */
function Scale({ title, steps, value, describe, onChange }: ScaleProps): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <SectionTitle title={title} />
      <ChipRow>
        {steps.map((step) => (
          <Chip
            key={step}
            label={describe(step)}
            selected={step === value}
            onPress={() => onChange(step === value ? null : step)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

interface TipSheetProps {
  placeId: string;
  /** The person's tip so far, if any. */
  tip: Tip | null;
  onClose: () => void;
}

export function TipSheet({ placeId, tip, onClose }: TipSheetProps): ReactElement {
  const { t } = useTranslation('places');
  const priceSigns = usePriceSigns();
  const change = useSaveTip(placeId);
  const { pick, isPicking } = usePhotoPicker();
  const [opened] = useState(tip ? draftOfTip(tip) : undefined);
  const {
    control,
    handleSubmit,
    getValues,
    setValue,
    clearErrors,
    formState: { isDirty },
  } = useForm<z.input<typeof tipDraftSchema>, unknown, TipDraft>({
    resolver: standardSchemaResolver(tipDraftSchema),
    defaultValues: draftOfTip(tip),
  });
  const draft = useWatch({ control });
  const offerUndo = useFormUndo();

  function set<Name extends 'rating' | 'price' | 'photoUrl'>(
    name: Name,
    value: TipDraft[Name]
  ): void {
    setValue(name, value as never, { shouldDirty: true });
    clearErrors();
  }

  function removePhoto(): void {
    const { photoUrl = null } = draft;
    set('photoUrl', null);
    offerUndo(t('tips.photoRemoved'), () => !getValues('photoUrl') && set('photoUrl', photoUrl));
  }

  const save = handleSubmit((edited) =>
    change.mutate(
      { opened, edited },
      {
        onSuccess(saved) {
          if (!saved) return;
          onClose();
          showNotice(t('tips.saved'));
        },
      }
    )
  );

  return (
    <FormSheet
      title={t(tip ? 'tips.edit' : 'tips.write')}
      state={{ isDirty, isSubmitting: change.isPending }}
      failure={change.error}
      onSave={() => void save()}
      onClose={onClose}>
      <FormField
        control={control}
        name="text"
        multiline
        label={t('tips.text')}
        hint={t('tips.audience')}
      />
      <Scale
        title={t('tips.rating')}
        steps={RATINGS}
        value={draft.rating}
        describe={String}
        onChange={(value) => set('rating', value)}
      />
      <Scale
        title={t('tips.price')}
        steps={PRICE_LEVELS}
        value={draft.price}
        describe={priceSigns}
        onChange={(value) => set('price', value)}
      />
      {draft.photoUrl ? (
        <View className="flex-row flex-wrap items-center gap-3">
          <Photo
            url={draft.photoUrl}
            style={{ width: 96, height: 72, borderRadius: radii.field }}
          />
          <Button variant="text" label={t('tips.removePhoto')} onPress={removePhoto} />
        </View>
      ) : (
        <Button
          variant="outline"
          compact
          className="self-start"
          icon={ImagePlus}
          label={t('tips.addPhoto')}
          busy={isPicking}
          onPress={() => void pick().then((url) => url && set('photoUrl', url))}
        />
      )}
    </FormSheet>
  );
}
