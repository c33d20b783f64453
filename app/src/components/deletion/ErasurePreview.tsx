import { PART_TITLES, PARTS_AND_ACCOUNT } from '@meal-decider/core/deletion/parts';
import type { DeletionPreview } from '@meal-decider/core/deletion/request';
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

import { heldIn, PART_ICONS, summaryOf } from './partWords';
import { Sentences } from './Sentences';
import { TallyRow } from './TallyRow';
import { UnsentEdits } from './UnsentEdits';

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
  const { erased } = preview;
  const parts = PARTS_AND_ACCOUNT.filter((part) => heldIn(erased, part).length > 0);
  const photos = erased.find(({ key }) => key === 'photos')?.count ?? 0;
  const records = erased.reduce((sum, { count }) => sum + count, 0) - photos;
  return (
    <>
      <View role="list">
        {parts.map((part) => (
          <TallyRow
            key={part}
            icon={PART_ICONS[part]}
            title={PART_TITLES[part]}
            detail={summaryOf(erased, part)}
          />
        ))}
      </View>
      <Text variant="small" tone="muted" className="pt-2">
        {t('inAll', {
          count: photos,
          records: records.toLocaleString('en'),
          photos: photos.toLocaleString('en'),
        })}
      </Text>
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
    <>
      <UnsentEdits count={data?.unsent ?? 0} />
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
    </>
  );
}
