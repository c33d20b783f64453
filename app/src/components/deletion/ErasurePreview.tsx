import type { DeletionPreview } from '@meal-decider/core/deletion/request';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import ImageIcon from 'lucide-react-native/icons/image';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Card, SectionTitle } from '~/components/kit/Card';
import { Sheet } from '~/components/kit/Sheet';
import { Skeleton } from '~/components/kit/Skeleton';
import { Text } from '~/components/kit/Text';
import { useDeletionPreview } from '~/hooks/deletion/useDeletion';
import { describeFailure, isNoConnection } from '~/utils/failure';

import { Sentences } from './Sentences';
import { TallyRow } from './TallyRow';

const HIGHLIGHTS = [
  // Options, since the wheel that everyone starts with has no record of its own to count.
  { name: 'wheels', icon: FerrisWheel, keys: ['wheelOptions', 'spinResults'] },
  { name: 'meals', icon: CalendarDays, keys: ['planSlots'] },
  { name: 'expenses', icon: Wallet, keys: ['expenses'] },
  { name: 'posts', icon: ImageIcon, keys: ['posts', 'photos'] },
] as const;

function Everything({ erased, stays }: DeletionPreview): ReactElement {
  const { t } = useTranslation('deletion');
  return (
    <>
      <SectionTitle title={t('willBeErased')} />
      <View role="list">
        {erased
          .filter(({ count }) => count > 0)
          .sort((a, b) => b.count - a.count)
          .map(({ key, label, count }) => (
            <View key={key} role="listitem" className="flex-row gap-3 border-b border-line py-2">
              <Text className="flex-1">{label}</Text>
              <Text tone="muted">{count.toLocaleString()}</Text>
            </View>
          ))}
      </View>
      <Text variant="small" tone="muted" className="pb-2">
        {t('devicesToo')}
      </Text>
      <SectionTitle title={t('whatStays')} />
      <Sentences sentences={stays} />
    </>
  );
}

function Counts({ preview }: { preview: DeletionPreview }): ReactElement {
  const { t } = useTranslation('deletion');
  const [showsAll, setShowsAll] = useState(false);
  const countOf = (wanted: string): string =>
    (preview.erased.find(({ key }) => key === wanted)?.count ?? 0).toLocaleString();
  return (
    <>
      <View role="list">
        {HIGHLIGHTS.map(({ name, icon, keys }) => (
          <TallyRow
            key={name}
            icon={icon}
            title={t(`highlights.${name}`)}
            value={keys.map(countOf).join(' · ')}
          />
        ))}
      </View>
      <Button
        variant="text"
        label={t('seeEverything')}
        onPress={() => setShowsAll(true)}
        className="-mb-2 -ms-2 max-w-full self-start"
      />
      {showsAll && (
        <Sheet title={t('everythingTitle')} onClose={() => setShowsAll(false)}>
          <Everything {...preview} />
        </Sheet>
      )}
    </>
  );
}

/** The server's own counts of what a deletion would erase. */
export function ErasurePreview(): ReactElement {
  const { t } = useTranslation(['deletion', 'kit']);
  const { data, error, isFetching, refetch } = useDeletionPreview();
  return (
    <Card title={t('willBeErased')}>
      {data ? (
        <Counts preview={data} />
      ) : error && !isFetching ? (
        <View className="flex-row items-center gap-2 pt-1">
          <Text variant="small" tone="muted" className="flex-1">
            {isNoConnection(error) ? t('previewOffline') : describeFailure(error)}
          </Text>
          <Button variant="text" label={t('kit:retry')} onPress={() => void refetch()} />
        </View>
      ) : (
        <Skeleton />
      )}
    </Card>
  );
}
