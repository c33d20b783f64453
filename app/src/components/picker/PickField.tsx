import { labelSchema, type Choice } from '@meal-decider/core/food/choice';
import { completions, typedChoice } from '@meal-decider/core/food/suggestions';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '~/components/kit/Field';
import { IconButton } from '~/components/kit/IconButton';
import { describeFailure } from '~/utils/failure';

import { PickChips } from './PickChips';

const COMPLETIONS_SHOWN = 4;

interface PickFieldProps {
  value: string;
  onChange: (text: string) => void;
  /** What was picked before: it is suggested while typing, and lends its spelling. */
  known?: readonly Choice[];
  label?: string;
  /** If it fails, the reason shows under the field. */
  onPick: (choice: Choice) => unknown;
}

export function PickField({
  value,
  onChange,
  known = [],
  label,
  onPick,
}: PickFieldProps): ReactElement {
  const { t } = useTranslation('picker');
  const [error, setError] = useState<string>();
  const suggested = completions(value, known, COMPLETIONS_SHOWN);

  async function pick(choice: Choice): Promise<void> {
    try {
      await onPick(choice);
    } catch (failure) {
      setError(describeFailure(failure));
    }
  }

  async function submit(): Promise<void> {
    const parsed = labelSchema.safeParse(value);
    if (parsed.success) await pick(typedChoice(parsed.data, known));
    else setError(parsed.error.issues[0]?.message);
  }

  return (
    <View className="gap-2">
      <Field
        labelInside
        label={label ?? t('somethingElse')}
        value={value}
        error={error}
        returnKeyType="done"
        onSubmitEditing={submit}
        onChangeText={(text) => {
          setError(undefined);
          onChange(text);
        }}
        trailing={
          value.trim() !== '' && (
            <IconButton icon={ArrowRight} tone="primary" label={t('useTyped')} onPress={submit} />
          )
        }
      />
      {suggested.length > 0 && <PickChips choices={suggested} onPick={pick} />}
    </View>
  );
}
