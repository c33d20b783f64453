import { DATA_PARTS, PART_TITLES } from '@meal-decider/core/deletion/parts';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DownloadButton } from '~/components/deletion/DownloadButton';
import { ImportSheet } from '~/components/deletion/ImportSheet';
import { heldIn, listOf, PART_ICONS, summaryOf } from '~/components/deletion/partWords';
import { UnsentEdits } from '~/components/deletion/UnsentEdits';
import { Button } from '~/components/kit/Button';
import { Card, SectionTitle } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';
import { Loaded } from '~/components/kit/Loaded';
import { SignedInOnly } from '~/components/kit/SignedInOnly';
import { Skeleton } from '~/components/kit/Skeleton';
import { Text } from '~/components/kit/Text';
import { useDeletionPreview } from '~/hooks/deletion/useDeletion';
import { useImport } from '~/hooks/deletion/useImport';
import { InnerFrame } from '~/layouts/InnerFrame';

function YourData(): ReactElement {
  const { t } = useTranslation('deletion');
  const navigation = useNavigation();
  const preview = useDeletionPreview();
  const importing = useImport();
  return (
    <>
      <Text variant="small" tone="muted">
        {t('data.intro')}
      </Text>
      <UnsentEdits count={preview.data?.unsent ?? 0} />
      <View className="gap-1">
        <SectionTitle title={t('data.stored')} />
        <Loaded query={preview} skeleton={<Skeleton rows={DATA_PARTS.length} height={48} />}>
          {({ erased }) => (
            <View>
              {DATA_PARTS.map((part) => (
                <ListRow
                  key={part}
                  icon={PART_ICONS[part]}
                  title={PART_TITLES[part]}
                  detail={summaryOf(erased, part)}
                  onPress={() => navigation.navigate('DataPart', { part })}
                />
              ))}
              <Text variant="caption" tone="muted" className="pt-2">
                {t('data.accountItself', { list: listOf(heldIn(erased, 'account')) })}
              </Text>
            </View>
          )}
        </Loaded>
      </View>
      <SectionTitle title={t('data.takeIt')} />
      <DownloadButton
        label={t('data.download')}
        beside={
          <Button
            variant="outline"
            icon={Upload}
            label={t('data.import')}
            onPress={importing.pick}
            className="min-w-[48%] max-w-full grow"
          />
        }
      />
      <Card className="!py-1">
        <ListRow
          last
          icon={Trash}
          tone="primary"
          title={t('title')}
          detail={t('data.deleteDetail')}
          onPress={() => navigation.navigate('EraseAccount')}
        />
      </Card>
      {importing.zip && <ImportSheet flow={importing} zip={importing.zip} />}
    </>
  );
}

export function YourDataScreen(): ReactElement {
  const { t } = useTranslation('deletion');
  return (
    <InnerFrame title={t('data.title')}>
      <SignedInOnly reason={t('data.signInReason')}>
        <YourData />
      </SignedInOnly>
    </InnerFrame>
  );
}
