import { MIN_DINERS } from '@meal-decider/core/wheel/diners';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { dinerColor } from '~/components/pass-the-phone/dinerColor';
import { DinerList } from '~/components/pass-the-phone/DinerList';
import { Turn } from '~/components/pass-the-phone/Turn';
import { Stage } from '~/components/stage/Stage';
import { ResultActions } from '~/components/wheel/ResultActions';
import { ask } from '~/hooks/kit/questions';
import { useDiners } from '~/hooks/wheel/useDiners';
import { usePassThePhone, type Decision } from '~/hooks/wheel/usePassThePhone';
import { openTab } from '~/navigation/openTab';

export function PassThePhoneScreen(): ReactElement | null {
  const { t } = useTranslation('wheel');
  const navigation = useNavigation();
  const { known, loading } = useDiners();
  const { picks, decision, pick, spinAgain, startOver } = usePassThePhone();
  const pickers = known
    .map((diner, index) => ({ ...diner, color: dinerColor(index) }))
    .filter(({ isEating }) => isEating);
  const picker = pickers[picks.length];

  const [isNaming, setNaming] = useState(false);
  if (!loading && !isNaming && pickers.length < MIN_DINERS) setNaming(true);

  const hasSecrets = picks.length > 0 && !decision;
  async function mayDropPicks(): Promise<boolean> {
    if (!hasSecrets) return true;
    return ask({
      title: t('passThePhone.leaveTitle'),
      message: t('passThePhone.leaveMessage'),
      yes: t('passThePhone.leave'),
      no: t('passThePhone.stay'),
    });
  }
  usePreventRemove(hasSecrets, async ({ data }) => {
    if (await mayDropPicks()) navigation.dispatch(data.action);
  });
  async function changeWho(): Promise<void> {
    if (!(await mayDropPicks())) return;
    startOver();
    setNaming(true);
  }

  function captionOf({ spin, winners }: Decision): string {
    if (!spin) return t('passThePhone.agree');
    const others = winners.map(({ name }) => name);
    const last = others.pop() ?? '';
    const names =
      others.length > 0 ? t('passThePhone.pair', { others: others.join(', '), last }) : last;
    return t('passThePhone.wins', { count: winners.length, names });
  }

  if (loading) return null;
  if (decision) {
    const { id, spin, choice, winners } = decision;
    return (
      <Stage
        isFresh
        title={t('passThePhone.title')}
        slices={picks}
        spin={spin}
        verdict={{ choice, winners, caption: captionOf(decision) }}
        onClose={() => openTab('Wheel')}>
        <ResultActions choice={choice} resultId={id}>
          {spin && <Button variant="outline" label={t('spinAgain')} onPress={spinAgain} />}
          <Button variant="outline" label={t('passThePhone.pickAgain')} onPress={startOver} />
        </ResultActions>
      </Stage>
    );
  }
  if (isNaming || !picker) {
    const begin = (): void => {
      startOver();
      setNaming(false);
    };
    return <DinerList known={known} onDone={begin} />;
  }
  const { name, color } = picker;
  return (
    <Turn
      key={picks.length}
      pickers={pickers}
      turn={picks.length}
      onPick={(choice) => pick({ name, color }, choice, picker === pickers.at(-1))}
      onChangeWho={changeWho}
    />
  );
}
