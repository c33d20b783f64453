import { CODE_LENGTH, editedCode } from '@meal-decider/core/groups/code';
import { circleLink, readCircleKey } from '@meal-decider/core/groups/links';
import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OtpInput, type OtpInputRef, type Theme } from 'react-native-otp-entry';

import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { FieldNote } from '~/components/kit/Field';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useJoinByCode } from '~/hooks/groups/useGroupEntry';
import { colors, fonts, radii } from '~/theme/tokens';
import { describeFailure, isRefusal } from '~/utils/failure';

import { CodeBoxes } from './CodeBoxes';

const boxesIn = (borderColor: string): Theme => ({
  containerStyle: { gap: 6, direction: 'ltr' },
  pinCodeContainerStyle: {
    flex: 1,
    width: 'auto',
    height: 56,
    borderRadius: radii.field,
    borderColor,
  },
  focusedPinCodeContainerStyle: { borderWidth: 2 },
  pinCodeTextStyle: { fontFamily: fonts.bold, fontSize: 24, color: colors.ink },
});

/** Six boxes that join the group as soon as the last one is filled. */
export function CodeEntry(): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const user = useCurrentUser();
  const joining = useJoinByCode();
  const boxes = useRef<OtpInputRef>(null);
  const [held, setHeld] = useState('');
  const [isTooLong, setTooLong] = useState(false);

  function type(text: string): void {
    const key = readCircleKey(text);
    if (key) return linkTo(circleLink('', key));
    const code = editedCode(held, text);
    // Cutting a longer paste to six characters could join a stranger's group.
    setTooLong(code.length > CODE_LENGTH);
    if (code.length > CODE_LENGTH) return;
    joining.reset();
    setHeld(code);
    boxes.current?.setValue(code);
  }

  function clear(): void {
    setHeld('');
    boxes.current?.clear();
    boxes.current?.blur();
  }

  function join(code: string): void {
    if (user) return joining.mutate(code, { onSuccess: clear });
    clear();
    navigation.navigate('Lobby', { code });
  }

  const { error: failure, variables: triedCode } = joining;
  const error = isTooLong ? t('codeTooLong') : failure ? describeFailure(failure) : undefined;
  return (
    <View className="gap-2 pt-2">
      <SectionTitle title={t('joinTitle')} />
      <CodeBoxes>
        <OtpInput
          ref={boxes}
          type="alphanumeric"
          numberOfDigits={CODE_LENGTH}
          autoFocus={false}
          focusColor={colors.ink}
          theme={boxesIn(error ? colors.primary : colors.muted)}
          onFilled={join}
          textProps={{ maxFontSizeMultiplier: 1.4, 'aria-hidden': true }}
          // The library would drop a paste that holds a space, and offer codes from text messages.
          textInputProps={{
            'aria-label': t('codeField'),
            onChangeText: type,
            maxLength: undefined,
            autoCapitalize: 'characters',
            autoCorrect: false,
            autoComplete: 'off',
            textContentType: 'none',
          }}
        />
      </CodeBoxes>
      <FieldNote error={error} hint={t(joining.isPending ? 'joining' : 'codeHint')} />
      {failure && triedCode && !isRefusal(failure, 'wrong_code') && (
        <Button compact variant="outline" label={t('tryAgain')} onPress={() => join(triedCode)} />
      )}
    </View>
  );
}
