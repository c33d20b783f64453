import { spacedCode } from '@meal-decider/core/groups/code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/kit/Text';

/** A group's code on a navy ground. A screen reader spells it out. */
export function BigCode({ code, caption }: { code: string; caption: string }): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <View className="max-w-full items-start">
      <Text variant="small" tone="line" className="max-w-full">
        {caption}
      </Text>
      <Text
        testID="group-code"
        selectable
        role="heading"
        aria-level={2}
        aria-label={t('spokenCode', { spelled: [...code].join(' ') })}
        variant="display"
        tone="onDark"
        className="max-w-full"
        style={{ letterSpacing: 3, writingDirection: 'ltr' }}>
        {spacedCode(code)}
      </Text>
    </View>
  );
}
