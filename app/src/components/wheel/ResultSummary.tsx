import type { Choice } from '@meal-decider/core/food/choice';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { Text } from '~/components/kit/Text';
import { scaled } from '~/theme/sizes';

import { ChoicePicture } from './ChoicePicture';
import { ResultFacts } from './ResultFacts';

/** A label longer than this is set smaller. */
const SHORT_LABEL = 14;
/** Past this text scale the words go under the picture. In a browser, rem does the same. */
const LARGE_TEXT = 1.3;

/** What won. A screen reader hears it as it appears. */
export function ResultSummary({
  choice,
  caption,
}: {
  choice: Choice;
  caption: string;
}): ReactElement {
  const { label } = choice;
  const isShort = label.length <= SHORT_LABEL;
  const { fontScale } = useWindowDimensions();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${caption}: ${label}`);
  }, [caption, label]);

  return (
    <View className="flex-row flex-wrap items-center gap-x-4 pb-1 pe-6">
      <ChoicePicture choice={choice} size={scaled(76)} />
      <View
        role="alert"
        className="min-w-[9rem] flex-1 items-start"
        style={fontScale > LARGE_TEXT && { minWidth: '100%' }}>
        <Text variant="small" tone="muted" className="max-w-full">
          {caption}
        </Text>
        <Text
          testID="spin-result"
          variant={isShort ? 'display' : 'title'}
          // Any larger, and a word such as "Vietnamese" would break on a small phone.
          maxFontSizeMultiplier={isShort ? 1.6 : 2}
          className={`max-w-full ${isShort ? 'web:!text-[length:min(1.75rem,44px)]' : ''}`}>
          {label}
        </Text>
        <ResultFacts choice={choice} />
      </View>
    </View>
  );
}
