import { noonOf, shiftDay, type Day } from '@meal-decider/core/common/calendar';
import type { Choice } from '@meal-decider/core/food/choice';
import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { SectionTitle } from '~/components/kit/Card';
import { EmptyState } from '~/components/kit/EmptyState';
import { ListRow } from '~/components/kit/ListRow';
import { Sheet } from '~/components/kit/Sheet';
import { Skeleton } from '~/components/kit/Skeleton';
import { ask } from '~/hooks/kit/questions';
import { attempt } from '~/hooks/wheel/optionEdits';
import { useHistory, type HistoryEntry } from '~/hooks/wheel/useHistory';
import { clearHistory } from '~/hooks/wheel/useSpinHistory';
import { useToday } from '~/hooks/wheel/useToday';
import { formatDate } from '~/utils/formatDate';

import { AddCostButton } from './AddCostButton';
import { ChoicePicture } from './ChoicePicture';
import { ResultSheet } from './ResultSheet';

export function HistorySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('wheel');
  const today = useToday();
  const navigation = useNavigation();
  const { days, loading, hasOwn, groupsError, showEarlier } = useHistory();
  const [reopened, setReopened] = useState<{ id: string; choice: Choice; day: Day }>();

  function nameDay(day: Day): string {
    if (day === today) return t('today');
    if (day === shiftDay(today, -1)) return t('yesterday');
    return formatDate(noonOf(day), {
      weekday: 'short',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    });
  }

  function reopen({ id, isGroup, choice }: HistoryEntry, day: Day): void {
    if (!isGroup) return setReopened({ id, choice, day });
    onClose();
    navigation.navigate('Lobby', { code: id });
  }

  async function clear(): Promise<void> {
    if (
      await ask({
        title: t('clearHistoryTitle'),
        message: t('clearHistoryMessage'),
        yes: t('clear'),
      })
    )
      await clearHistory();
  }

  return (
    <>
      <Sheet
        title={t('history')}
        onClose={onClose}
        footer={
          hasOwn && (
            <Button variant="outline" label={t('clearHistory')} onPress={() => attempt(clear())} />
          )
        }>
        {loading && <Skeleton rows={2} />}
        {!loading && days.length === 0 && (
          <EmptyState icon={History} title={t('noHistory')} message={t('noHistoryAdvice')} />
        )}
        {groupsError ? <Callout kind="quiet" message={t('groupResultsMissing')} /> : null}
        {days.map(({ day, entries }) => (
          <View key={day}>
            <SectionTitle title={nameDay(day)} />
            {entries.map((entry, index) => (
              <View
                key={entry.id}
                className={index < entries.length - 1 ? 'border-b border-line' : ''}>
                <ListRow
                  title={entry.choice.label}
                  detail={entry.detail}
                  value={formatDate(entry.at, { hour: 'numeric', minute: '2-digit' })}
                  leading={<ChoicePicture choice={entry.choice} />}
                  last
                  onPress={() => reopen(entry, day)}
                />
                <AddCostButton resultId={entry.id} choice={entry.choice} />
              </View>
            ))}
          </View>
        ))}
        {showEarlier && <Button variant="text" label={t('showEarlier')} onPress={showEarlier} />}
      </Sheet>
      {reopened && (
        <ResultSheet
          choice={reopened.choice}
          resultId={reopened.id}
          caption={nameDay(reopened.day)}
          onClose={() => setReopened(undefined)}
        />
      )}
    </>
  );
}
