import { choiceOf, maySitOutNext, type Outcome } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { Text } from '~/components/kit/Text';
import { Tick } from '~/components/kit/Tick';
import { ResultActions } from '~/components/wheel/ResultActions';
import { useSpinAgain } from '~/hooks/groups/useSpinAgain';
import { shareText } from '~/hooks/kit/sharing';
import { dotted } from '~/utils/dotted';
import { describeOutcome, respinLabel } from '~/utils/groups/wording';

import { Tally } from './Tally';

interface GroupResultProps {
  state: UntimedState;
  outcome: Outcome;
}

export function GroupResult({ state, outcome }: GroupResultProps): ReactElement {
  const { t } = useTranslation('groups');
  const [sitsOut, setSitsOut] = useState(state.rules.lastWinnerSitsOut);
  const again = useSpinAgain(state, sitsOut && maySitOutNext(state));
  const choice = choiceOf(outcome.pick);

  function share(): void {
    const detail = dotted(describeOutcome(outcome), respinLabel(state.spinOfDay));
    void shareText(t('resultText', { title: state.title, label: choice.label, detail }));
  }

  return (
    <>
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
    </>
  );
}
