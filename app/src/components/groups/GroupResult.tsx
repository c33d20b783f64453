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
import { respinLabel, whoWon } from '~/utils/groups/wording';

import { Tally } from './Tally';

interface GroupResultProps {
  state: UntimedState;
  outcome: Outcome;
  viewerId: string;
}

export function GroupResult({ state, outcome, viewerId }: GroupResultProps): ReactElement {
  const { t } = useTranslation('groups');
  const [sitsOut, setSitsOut] = useState(false);
  const { title, inviteUrl: url, code, circleId, followUpOpen } = state;
  const offersSitOut = !circleId && maySitOutNext(state);
  const again = useSpinAgain(state, viewerId, sitsOut && offersSitOut);
  const choice = choiceOf(outcome.pick);

  function share(): Promise<void> {
    const detail = dotted(whoWon(state, outcome), respinLabel(state.spinOfDay));
    return shareText(t('resultText', { title, label: choice.label, detail, url }));
  }

  const againButton = again && (
    <Button compact variant={followUpOpen ? 'secondary' : 'outline'} {...again} />
  );
  return (
    <>
      <Tally state={state} viewerId={viewerId} isRevealed />
      {outcome.pick.erased ? (
        againButton
      ) : (
        <ResultActions choice={choice} resultId={code}>
          <Button
            compact
            variant="outline"
            label={t('share')}
            spokenLabel={t('shareResult')}
            onPress={share}
          />
          {againButton}
        </ResultActions>
      )}
      {again && followUpOpen && (
        <Text role="status" variant="small" tone="muted" className="text-center">
          {t('nextIsOpen')}
        </Text>
      )}
      {!followUpOpen && offersSitOut && (
        <Tick className="-my-1" label={t('sitOutNext')} checked={sitsOut} onChange={setSitsOut}>
          <Text variant="small">{t('sitOutNext')}</Text>
        </Tick>
      )}
    </>
  );
}
