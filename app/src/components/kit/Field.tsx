import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useRunOnce } from '~/hooks/kit/useRunOnce';
import { useTypedValue } from '~/hooks/kit/useTypedValue';
import { colors } from '~/theme/tokens';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers and shows it as the placeholder: for search boxes. */
  labelInside?: boolean;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  labelInside,
  error,
  hint,
  icon,
  trailing,
  className = '',
  value,
  onChangeText,
  onFocus,
  onBlur,
  onSubmitEditing,
  ...input
}: FieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const [shown, onType] = useTypedValue(value);
  const submit = useRunOnce(onSubmitEditing);
  const edge = error ? 'border-primary' : isFocused ? 'border-ink' : 'border-muted';
  return (
    <View className={`gap-1 ${className}`}>
      {!labelInside && (
        <Text variant="smallLabel" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-field border bg-surface ps-3 ${edge}`}
        style={isFocused && { boxShadow: `0 0 0 1px ${error ? colors.primary : colors.ink}` }}>
        {icon && <Icon icon={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={labelInside ? label : undefined}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          // It grows instead, so that iOS scrolls the page to keep the caret above the keyboard.
          scrollEnabled={false}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-3 pe-3 font-regular text-body text-ink web:outline-none ${input.multiline ? 'min-h-24' : 'min-h-12'}`}
          value={shown}
          onChangeText={(text) => {
            onType(text);
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          onSubmitEditing={onSubmitEditing && submit}
          {...input}
        />
        {trailing}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

/** The error beside a control, or its hint while there is none. */
export function FieldNote({
  error,
  hint,
}: Pick<FieldProps, 'error' | 'hint'>): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <Text variant="small" tone={error ? 'primary' : 'muted'} role={error ? 'alert' : undefined}>
      {error ?? hint}
    </Text>
  );
}
