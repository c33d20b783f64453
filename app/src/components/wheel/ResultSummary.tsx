import type { Choice } from '@meal-decider/core/food/choice';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { deferred } from '~/components/kit/deferred';
import { Text } from '~/components/kit/Text';
import { scaled } from '~/theme/sizes';

import { ChoicePicture } from './ChoicePicture';
import type { Owner } from './SliceLabel';

const ResultFacts = deferred(async () => (await import('./ResultLeads')).ResultFacts, null, {
  isOptional: true,
});

/** A label longer than this is set smaller. */
const SHORT_LABEL = 14;
/** So is a longer caption, whose names would push the meal out of view. */
const SHORT_CAPTION = 20;
/** Past this text scale the words go under the picture. In a browser, rem does the same. */
const LARGE_TEXT = 1.3;
const SHORT_SCREEN = 700;
const MAX_AVATARS = 3;

export interface Verdict {
  choice: Choice;
  /** "The wheel says", or "Alex wins tonight". */
  caption: string;
  /** The people who won. With them, the caption is set large, beside their avatars. */
  winners?: readonly Owner[];
  /** A quiet line under the label. */
  detail?: string;
}

/** What won. A screen reader hears it as it appears. */
export function ResultSummary({ choice, caption, winners = [], detail }: Verdict): ReactElement {
  const { label } = choice;
  const isShort = label.length <= SHORT_LABEL;
  const winnersVariant = caption.length <= SHORT_CAPTION ? 'title' : 'strong';
  const { fontScale, height } = useWindowDimensions();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${caption}: ${label}`);
  }, [caption, label]);

  return (
    <View className="flex-row flex-wrap items-center gap-x-4 pb-1">
      <ChoicePicture choice={choice} size={scaled(height < SHORT_SCREEN ? 52 : 76)} />
      <View
        role="alert"
        className="min-w-[9rem] flex-1 items-start"
        style={fontScale > LARGE_TEXT && { minWidth: '100%' }}>
        <View className="max-w-full flex-row items-center gap-1.5">
          {winners.slice(0, MAX_AVATARS).map((winner, nth) => (
            <View
              key={nth}
              className={`rounded-full border border-surface ${nth > 0 ? '-ms-3' : ''}`}>
              <Avatar {...winner} size={28} />
            </View>
          ))}
          <Text
            variant={winners.length > 0 ? winnersVariant : 'smallLabel'}
            numberOfLines={3}
            className="min-w-0 shrink">
            {caption}
          </Text>
        </View>
        <Text
          testID="spin-result"
          variant={isShort ? 'display' : 'title'}
          // Any larger, and a word such as "Vietnamese" would break on a small phone.
          maxFontSizeMultiplier={isShort ? 1.6 : 2}
          className={`max-w-full ${isShort ? 'web:!text-[length:min(1.75rem,44px)]' : ''}`}>
          {label}
        </Text>
        {(choice.kind === 'place' || choice.kind === 'recipe') && <ResultFacts choice={choice} />}
        {detail ? (
          <Text variant="small" tone="muted" className="max-w-full">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
