'use no memo';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { CATEGORIES, type Expense } from '@meal-decider/core/budget/collections';
import {
  expenseFormSchema,
  type ExpenseDraft,
  type ExpenseFields,
} from '@meal-decider/core/budget/forms';
import { amountText } from '@meal-decider/core/budget/money';
import type { Choice } from '@meal-decider/core/food/choice';
import { markedName } from '@meal-decider/core/places/snapshot';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSheet } from '~/components/forms/FormSheet';
import { AfterPaint } from '~/components/kit/AfterPaint';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { FormField } from '~/components/kit/FormField';
import { IconButton } from '~/components/kit/IconButton';
import { ListRow } from '~/components/kit/ListRow';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';
import { PlacePicker } from '~/components/places/PlacePicker';
import { useFormUndo } from '~/hooks/kit/useFormUndo';
import { useMoneyStyle } from '~/hooks/budget/useMoneyStyle';

import { AmountField } from './AmountField';
import { CATEGORY_ICONS } from './categoryIcons';
import { DayField } from './DayField';

interface ExpenseSheetProps {
  /** The entry to edit; without one, a new entry starts from `draft`. */
  expense?: Expense;
  draft: ExpenseDraft;
  /** Resolves to false if the person backed out. */
  onSave: (expense: Expense) => Promise<boolean>;
  onClose: () => void;
}

const EDITED = { shouldDirty: true };

export function ExpenseSheet({ expense, draft, onSave, onClose }: ExpenseSheetProps): ReactElement {
  const { t } = useTranslation(['budget', 'kit']);
  const style = useMoneyStyle();
  const [failure, setFailure] = useState<unknown>();
  const offerUndo = useFormUndo();
  const [isChoosingPlace, setChoosingPlace] = useState(false);
  const { control, formState, handleSubmit, getValues, setValue } = useForm<
    ExpenseFields,
    unknown,
    Expense
  >({
    resolver: standardSchemaResolver(expenseFormSchema(style)),
    defaultValues: expense
      ? { ...expense, amount: amountText(expense.amount, style) }
      : { ...draft, amount: '', note: '' },
  });
  const [category, date, placeName] = useWatch({
    control,
    name: ['category', 'date', 'placeName'],
  });

  const save = handleSubmit((typed) =>
    onSave({ ...typed, createdAt: expense ? expense.createdAt : new Date().toISOString() }).then(
      (isSaved) => isSaved && onClose(),
      setFailure
    )
  );
  function setPlace(place: Pick<ExpenseFields, 'placeId' | 'placeName'>): void {
    setValue('placeId', place.placeId, EDITED);
    setValue('placeName', place.placeName, EDITED);
  }
  function pickPlace({ place }: Choice): void {
    setPlace({ placeId: place?.id ?? null, placeName: place ? markedName(place) : null });
    setChoosingPlace(false);
  }
  function removePlace(): void {
    const before = getValues();
    setPlace({ placeId: null, placeName: null });
    offerUndo(t('kit:linkRemoved'), () => !getValues('placeName') && setPlace(before));
  }
  const state = { isDirty: formState.isDirty, isSubmitting: formState.isSubmitting };

  return (
    <>
      <FormSheet
        opensKeyboard
        title={t(expense ? 'editEntry' : 'addEntry')}
        {...{ state, failure, onClose }}
        onSave={save}>
        <AmountField control={control} name="amount" label={t('amount')} onSubmit={save} />
        <AfterPaint>
          <View>
            <Text variant="smallLabel">{t('category')}</Text>
            <ChipRow>
              {CATEGORIES.map((option) => (
                <Chip
                  key={option}
                  icon={CATEGORY_ICONS[option]}
                  label={t(`categories.${option}`)}
                  selected={option === category}
                  onPress={() => setValue('category', option, EDITED)}
                />
              ))}
            </ChipRow>
            <DayField day={date} onChange={(chosen) => setValue('date', chosen, EDITED)} />
            <ListRow
              icon={MapPin}
              title={t('place')}
              detail={placeName ?? t('optional')}
              onPress={() => setChoosingPlace(true)}
              trailing={
                placeName && <IconButton icon={X} label={t('removePlace')} onPress={removePlace} />
              }
            />
          </View>
          <FormField control={control} name="note" label={t('note')} onSubmitEditing={save} />
        </AfterPaint>
      </FormSheet>
      {isChoosingPlace && (
        <Sheet tall scroll={false} title={t('place')} onClose={() => setChoosingPlace(false)}>
          <PlacePicker onPick={pickPlace} />
        </Sheet>
      )}
    </>
  );
}
