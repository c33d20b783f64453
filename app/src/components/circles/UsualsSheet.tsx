import { MAX_USUALS } from '@meal-decider/core/circles/limits';
import type { CirclePerson, CircleUsuals } from '@meal-decider/core/circles/state';
import { labelSchema, type Choice } from '@meal-decider/core/food/choice';
import { distinctChoices, typedChoice } from '@meal-decider/core/food/suggestions';
import { pickRequestFor } from '@meal-decider/core/groups/requests';
import { sameChoice } from '@meal-decider/core/groups/sameness';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DietChips } from '~/components/food/DietChips';
import { FormSheet } from '~/components/forms/FormSheet';
import { SectionTitle } from '~/components/kit/Card';
import { Text } from '~/components/kit/Text';
import { Tick } from '~/components/kit/Tick';
import { keyOf, PickChip } from '~/components/picker/PickChips';
import { PickField } from '~/components/picker/PickField';
import { ChoicePicture } from '~/components/wheel/ChoicePicture';
import { useSaveUsuals } from '~/hooks/circles/useCircle';
import { commonPicks } from '~/utils/picker/commonPicks';
import { toggled } from '~/utils/toggled';

const OFFERED = 10;

type Draft = Pick<CircleUsuals, 'pinned' | 'standIn' | 'diets'>;

interface UsualsSheetProps {
  circleId: string;
  all: CircleUsuals;
  /** Without it, the usuals are the viewer's own. */
  seat?: CirclePerson;
  onClose: () => void;
}

export function UsualsSheet({ circleId, all, seat, onClose }: UsualsSheetProps): ReactElement {
  const { t } = useTranslation('circles');
  const saving = useSaveUsuals(circleId);
  const held = all.seats.find(({ seatId }) => seatId === seat?.id) ?? all;
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState(() =>
    distinctChoices([...held.usuals, ...all.suggestions, ...commonPicks()], OFFERED)
  );
  const { pinned, standIn, diets } = { ...held, ...edits };
  const edit = (change: Partial<Draft>): void => setEdits({ ...edits, ...change });
  const without = (choice: Choice): Choice[] => pinned.filter((it) => !sameChoice(it, choice));

  function pinTyped(choice: Choice): void {
    setShown(distinctChoices([...shown, choice], Infinity));
    edit({ pinned: [...without(choice), choice] });
    setTyped('');
  }

  function save(): void {
    const unsent = labelSchema.safeParse(typed).data;
    const last = unsent && typedChoice(unsent, all.suggestions);
    const usuals = (last ? [...without(last), last] : edits.pinned)?.map(pickRequestFor);
    const request = { usuals, standIn: edits.standIn, diets: edits.diets, seatId: seat?.id };
    saving.mutate(request, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={seat ? t('usuals.ofSeat', { name: seat.displayName }) : t('usuals.yours')}
      state={{
        isDirty: Object.keys(edits).length > 0 || typed !== '',
        isSubmitting: saving.isPending,
      }}
      failure={saving.error}
      onSave={save}
      onClose={onClose}>
      <Text variant="small" tone="muted">
        {t('usuals.about', { max: MAX_USUALS })}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {shown.map((choice) => {
          const place = pinned.findIndex((it) => sameChoice(it, choice)) + 1;
          return (
            <PickChip
              key={keyOf(choice)}
              label={place > 0 ? `${place}. ${choice.label}` : choice.label}
              leading={<ChoicePicture choice={choice} size={22} />}
              isChosen={place > 0}
              onPress={() => edit({ pinned: place > 0 ? without(choice) : [...pinned, choice] })}
            />
          );
        })}
      </View>
      <PickField value={typed} onChange={setTyped} known={all.suggestions} onPick={pinTyped} />
      {!seat && (
        <Tick
          label={t('usuals.standIn')}
          detail={t('usuals.standInDetail')}
          checked={standIn}
          onChange={(isOn) => edit({ standIn: isOn })}
        />
      )}
      <SectionTitle title={t('usuals.diet')} />
      <Text variant="small" tone="muted" className="-mt-2">
        {t('usuals.dietDetail')}
      </Text>
      <DietChips chosen={diets} onToggle={(diet) => edit({ diets: toggled(diets, diet) })} />
    </FormSheet>
  );
}
