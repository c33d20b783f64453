import { labelSchema, type Choice } from '@meal-decider/core/food/choice';
import { distinctChoices, typedChoice } from '@meal-decider/core/food/suggestions';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { FieldNote } from '~/components/kit/Field';
import { IconButton } from '~/components/kit/IconButton';
import { Text } from '~/components/kit/Text';
import { PickField } from '~/components/picker/PickField';
import { PickTiles } from '~/components/picker/PickTiles';
import { useOwnChoices } from '~/hooks/wheel/useOwnChoices';
import type { Picker } from '~/hooks/wheel/usePassThePhone';
import { InnerFrame } from '~/layouts/InnerFrame';
import { commonPicks } from '~/utils/picker/commonPicks';

import { TurnOrder } from './TurnOrder';

const TILES = 6;

interface TurnProps {
  pickers: readonly (Picker & { usuals: Choice[] })[];
  turn: number;
  onPick: (choice: Choice) => void;
  onChangeWho: () => unknown;
}

/** One person's secret pick. Give it a new key each turn, so that nothing shows to the next. */
export function Turn({ pickers, turn, onPick, onChangeWho }: TurnProps): ReactElement {
  const { t } = useTranslation('wheel');
  const { name = '', usuals = [] } = pickers[turn] ?? {};
  const next = pickers[turn + 1];
  const heading = t('passThePhone.turn', { name });
  useEffect(() => AccessibilityInfo.announceForAccessibility(heading), [heading]);

  const tiles = distinctChoices([...usuals, ...commonPicks()], TILES);
  const known = [...usuals, ...useOwnChoices(), ...commonPicks()];
  const [chosen, setChosen] = useState<Choice>();
  const [draft, setDraft] = useState('');
  const [error, setError] = useState<string>();

  function type(text: string): void {
    setDraft(text);
    setChosen(undefined);
    setError(undefined);
  }
  function choose(choice: Choice): void {
    type(tiles.some(({ label }) => label === choice.label) ? '' : choice.label);
    setChosen(choice);
    Keyboard.dismiss();
  }
  function pass(): void {
    if (chosen) return onPick(chosen);
    const typed = labelSchema.safeParse(draft);
    if (typed.success) onPick(typedChoice(typed.data, known));
    else setError(typed.error.issues[0]?.message);
  }

  return (
    <InnerFrame
      title={t('passThePhone.title')}
      action={
        <IconButton
          icon={Users}
          tone="primary"
          label={t('passThePhone.changeWho')}
          onPress={onChangeWho}
        />
      }
      footer={
        <>
          <FieldNote error={error} />
          <Button
            label={next ? t('passThePhone.passTo', { name: next.name }) : t('spin')}
            disabled={!chosen && draft.trim() === ''}
            onPress={pass}
          />
        </>
      }>
      <TurnOrder pickers={pickers} turn={turn} />
      <View className="items-center pb-1">
        <Text variant="display" role="heading" aria-level={2} className="max-w-full text-center">
          {heading}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {t('passThePhone.secret')}
        </Text>
      </View>
      <PickTiles choices={tiles} chosen={chosen} onPick={choose} />
      <PickField value={draft} onChange={type} known={chosen ? [] : known} onPick={choose} />
    </InnerFrame>
  );
}
