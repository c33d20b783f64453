import { dinerNameSchema, MIN_DINERS, type Diner } from '@meal-decider/core/wheel/diners';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { Button } from '~/components/kit/Button';
import { Field } from '~/components/kit/Field';
import { IconButton } from '~/components/kit/IconButton';
import { Text } from '~/components/kit/Text';
import { Tick } from '~/components/kit/Tick';
import { offerUndo } from '~/hooks/kit/undo';
import { attempt } from '~/hooks/wheel/optionEdits';
import { addDiner, forgetDiner, restoreDiner, setEating } from '~/hooks/wheel/useDiners';
import { InnerFrame } from '~/layouts/InnerFrame';
import { describeFailure } from '~/utils/failure';

import { dinerColor } from './dinerColor';

interface DinerListProps {
  known: readonly Diner[];
  onDone: () => void;
}

/** Names who is eating tonight. */
export function DinerList({ known, onDone }: DinerListProps): ReactElement {
  const { t } = useTranslation('wheel');
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useState('');
  const [error, setError] = useState<string>();
  const hasDraft = draft.trim() !== '';
  const eating = known.filter(({ isEating }) => isEating).length + Number(hasDraft);

  async function addDraft(): Promise<boolean> {
    const { data: name, error: invalid } = dinerNameSchema.safeParse(draft);
    setError(invalid?.issues[0]?.message);
    if (name === undefined) return false;
    // Cleared before the save, so that the next name's first letters are not wiped after it.
    setDraft('');
    try {
      await addDiner(name);
      return true;
    } catch (failure) {
      setDraft(name);
      setError(describeFailure(failure));
      return false;
    }
  }

  function add(): void {
    input.current?.focus();
    attempt(addDraft());
  }

  async function forget(diner: Diner, index: number): Promise<void> {
    await forgetDiner(diner.name);
    offerUndo({
      message: t('deleted', { name: diner.name }),
      kind: 'diner',
      revert: () => restoreDiner(diner, index),
    });
  }

  return (
    <InnerFrame
      title={t('passThePhone.title')}
      footer={
        <>
          {eating < MIN_DINERS && (
            <Text variant="small" tone="muted" className="text-center">
              {t('passThePhone.needsPeople', { min: MIN_DINERS })}
            </Text>
          )}
          <Button
            label={t('passThePhone.begin')}
            disabled={eating < MIN_DINERS}
            onPress={async () => (!hasDraft || (await addDraft())) && onDone()}
          />
        </>
      }>
      <View className="items-center py-2">
        <Text variant="display" role="heading" aria-level={2} className="text-center">
          {t('passThePhone.who')}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {t('passThePhone.whoAdvice')}
        </Text>
      </View>
      <Field
        ref={input}
        label={t('passThePhone.name')}
        placeholder={t('passThePhone.nameExample')}
        autoCapitalize="words"
        autoCorrect={false}
        value={draft}
        error={error}
        returnKeyType="next"
        submitBehavior="submit"
        // React Native Web has no `submitBehavior`.
        blurOnSubmit={false}
        onChangeText={(text) => {
          setError(undefined);
          setDraft(text);
        }}
        onSubmitEditing={add}
        trailing={<Button variant="text" label={t('add')} className="pe-1" onPress={add} />}
      />
      <View>
        {known.map((diner, index) => (
          <View key={diner.name} className="flex-row items-center border-b border-line py-1">
            <Tick
              label={diner.name}
              checked={diner.isEating}
              onChange={(isEating) => attempt(setEating(diner.name, isEating))}
              className="flex-1">
              <View className="flex-row items-center gap-3">
                <Avatar name={diner.name} color={dinerColor(index)} />
                <Text variant="label" className="shrink">
                  {diner.name}
                </Text>
              </View>
            </Tick>
            <IconButton
              icon={Trash}
              label={t('passThePhone.forget', { name: diner.name })}
              onPress={() => forget(diner, index)}
            />
          </View>
        ))}
      </View>
    </InnerFrame>
  );
}
