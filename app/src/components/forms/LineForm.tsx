import type * as z from '@meal-decider/core/z';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Field, type FieldProps } from '~/components/kit/Field';
import { describeFailure } from '~/utils/failure';

interface LineFormProps extends Pick<FieldProps, 'label' | 'placeholder' | 'autoFocus'> {
  schema: z.ZodMiniType<string>;
  value: string;
  onChange: (text: string) => void;
  action: string;
  /** Gets the cleaned text. If it fails, the reason shows under the field. */
  onSubmit: (text: string) => unknown;
}

/** One line of text and its button. */
export function LineForm({
  schema,
  value,
  onChange,
  action,
  onSubmit,
  ...field
}: LineFormProps): ReactElement {
  const [error, setError] = useState<string>();
  const [isBusy, setBusy] = useState(false);

  async function submit(): Promise<void> {
    if (isBusy) return;
    const parsed = schema.safeParse(value);
    if (!parsed.success) return setError(parsed.error.issues[0]?.message);
    setBusy(true);
    try {
      await onSubmit(parsed.data);
    } catch (failure) {
      setError(describeFailure(failure));
    }
    setBusy(false);
  }

  return (
    <View className="gap-3">
      <Field
        {...field}
        value={value}
        error={error}
        returnKeyType="done"
        onSubmitEditing={submit}
        onChangeText={(text) => {
          setError(undefined);
          onChange(text);
        }}
      />
      <Button label={action} busy={isBusy} onPress={submit} />
    </View>
  );
}
