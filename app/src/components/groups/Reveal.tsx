import type { Outcome } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '~/components/kit/Text';
import { Confetti } from '~/components/wheel/Confetti';
import { useQuestion } from '~/hooks/kit/questions';
import { useHasStopped } from '~/hooks/wheel/useHasStopped';
import { InnerFrame } from '~/layouts/InnerFrame';
import { useColumnWidth } from '~/theme/sizes';

import { GroupResult } from './GroupResult';
import { GroupWheel } from './GroupWheel';
import { RuleBadges } from './RuleBadges';

/** Room under the winner's name for its first action. */
const FIRST_ACTION_HEIGHT = 74;

interface RevealProps {
  state: UntimedState;
  outcome: Outcome;
  stopsAt: number;
  viewerId: string;
  banner: ReactNode;
}

/** The shared moment: the wheel turns until `stopsAt`. Whoever comes later sees the result at once. */
export function Reveal({ state, outcome, stopsAt, viewerId, banner }: RevealProps): ReactElement {
  const { t } = useTranslation('groups');
  const width = useColumnWidth();
  const { height } = useWindowDimensions();
  const hasStopped = useHasStopped(stopsAt);
  const [sawItTurn] = useState(!hasStopped);

  // A question still open in the lobby, such as whether to veto, has come too late.
  const question = useQuestion();
  useEffect(() => {
    if (!hasStopped) question?.answer(false);
  }, [hasStopped, question]);

  useEffect(() => {
    if (sawItTurn) AccessibilityInfo.announceForAccessibility(t('spinning'));
  }, [sawItTurn, t]);

  // On a short screen, or with large text, the result starts out below the edge.
  const scroller = useRef<ScrollView>(null);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [stageHeight, setStageHeight] = useState(0);
  const [summaryEnd, setSummaryEnd] = useState(0);
  const overhang = stageHeight + summaryEnd + FIRST_ACTION_HEIGHT - visibleHeight;
  const scrollBy = summaryEnd > 0 ? Math.min(overhang, stageHeight) : 0;
  useEffect(() => {
    if (scrollBy > 0) scroller.current?.scrollTo({ y: scrollBy, animated: false });
  }, [scrollBy]);

  return (
    <InnerFrame title={state.title} scroll={false}>
      <ScrollView
        ref={scroller}
        contentContainerClassName="grow"
        onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}>
        <View
          className="grow gap-3 px-4 pb-5 pt-2"
          onLayout={({ nativeEvent }) => setStageHeight(nativeEvent.layout.height)}>
          <RuleBadges state={state} />
          <GroupWheel
            picks={state.picks}
            size={Math.min(width - 48, height * 0.42)}
            spin={{ winner: outcome.index, stopsAt }}
          />
          {!hasStopped && (
            <Text variant="heading" role="status" className="pt-6 text-center">
              {t('spinning')}
            </Text>
          )}
          {banner}
        </View>
        {hasStopped && (
          <GroupResult {...{ state, outcome, viewerId }} onSummaryEnd={setSummaryEnd} />
        )}
      </ScrollView>
      {hasStopped && sawItTurn && <Confetti />}
    </InnerFrame>
  );
}
