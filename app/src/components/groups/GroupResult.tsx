import { choiceOf, maySitOutNext, type Outcome } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Text } from '~/components/kit/Text';
import { Tick } from '~/components/kit/Tick';
import { ResultActions } from '~/components/wheel/ResultActions';
import { ResultSummary } from '~/components/wheel/ResultSummary';
import { useSpinAgain } from '~/hooks/groups/useSpinAgain';
import { shareText } from '~/hooks/kit/sharing';
import { dotted } from '~/utils/dotted';
import { describeOutcome, respinLabel } from '~/utils/groups/wording';

import { Tally } from './Tally';

// Upwards only, as the panel rests on the bottom of the screen.
const PANEL_SHADOW = '0 -10px 18px -6px rgba(23, 33, 58, 0.16)';

interface GroupResultProps {
  state: UntimedState;
  outcome: Outcome;
  viewerId: string;
  /** Told how far down the panel the winner's name ends. */
  onSummaryEnd: (y: number) => void;
}

export function GroupResult({
  state,
  outcome,
  viewerId,
  onSummaryEnd,
}: GroupResultProps): ReactElement {
  const { t } = useTranslation('groups');
  const [sitsOut, setSitsOut] = useState(state.rules.lastWinnerSitsOut);
  const again = useSpinAgain(state, sitsOut && maySitOutNext(state));
  const choice = choiceOf(outcome.pick);

  function share(): void {
    const detail = dotted(describeOutcome(outcome), respinLabel(state.spinOfDay));
    void shareText(t('resultText', { title: state.title, label: choice.label, detail }));
  }

  return (
    <View
      className="gap-3 rounded-t-sheet bg-surface px-5 pb-4 pt-5"
      style={{ boxShadow: PANEL_SHADOW }}>
      <View onLayout={({ nativeEvent: { layout } }) => onSummaryEnd(layout.y + layout.height)}>
        <ResultSummary choice={choice} caption={describeOutcome(outcome, viewerId)} />
      </View>
      <ResultActions choice={choice}>
        <Button compact variant="outline" label={t('shareResult')} onPress={share} />
        <Button compact variant={state.followUpOpen ? 'primary' : 'outline'} {...again} />
      </ResultActions>
      {state.followUpOpen ? (
        <Text role="status" variant="small" tone="muted" className="text-center">
          {t('nextIsOpen')}
        </Text>
      ) : (
        maySitOutNext(state) && (
          <Tick className="-my-1" label={t('sitOutNext')} checked={sitsOut} onChange={setSitsOut}>
            <Text variant="small">{t('sitOutNext')}</Text>
          </Tick>
        )
      )}
      <Tally state={state} isRevealed />
    </View>
  );
}
