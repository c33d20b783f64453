import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput, type TextInputKeyPressEvent } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { Chip } from '~/components/kit/Chip';
import { Field } from '~/components/kit/Field';
import type { OptionEntryState } from '~/hooks/wheel/useOptionEntry';

const IME_KEY_CODE = 229;

/** Takes option after option without leaving the keyboard. */
export function OptionEntry({
  draft,
  error,
  reading,
  change,
  submit,
}: OptionEntryState): ReactElement {
  const { t } = useTranslation('wheel');
  const input = useRef<TextInput>(null);

  const selected = useRef({ start: 0, end: 0 });

  function add(): void {
    input.current?.focus();
    submit();
  }

  // React Native Web has no `submitBehavior`. An Enter that confirms Japanese input is left alone.
  function addOnEnter(event: TextInputKeyPressEvent): void {
    const { key, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || isComposing || keyCode === IME_KEY_CODE) return;
    event.preventDefault();
    add();
  }

  return (
    <>
      <Field
        ref={input}
        label={t('typeOptions')}
        placeholder={t('typeExample')}
        hint={t('typeHint')}
        error={error}
        value={draft}
        autoFocus
        // A one-line field would flatten a pasted list.
        multiline
        scrollEnabled
        {...(Platform.OS === 'web' && { rows: error && draft ? 3 : 1, onKeyPress: addOnEnter })}
        style={{ minHeight: 48, maxHeight: 120 }}
        returnKeyType="next"
        submitBehavior="submit"
        onSelectionChange={({ nativeEvent }) => (selected.current = nativeEvent.selection)}
        onChangeText={(text) => change(text, selected.current)}
        onSubmitEditing={add}
        trailing={<Button variant="text" label={t('add')} className="pe-1" onPress={add} />}
      />
      {reading && (
        <Callout kind="quiet" message={reading.message}>
          {reading.keepWhole && <Chip label={t('keepWhole')} onPress={reading.keepWhole} />}
          <Chip icon={Undo2} label={t('undoAdding')} onPress={reading.undo} />
        </Callout>
      )}
    </>
  );
}
