import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { SectionTitle } from '~/components/kit/Card';
import { ActionFailure } from '~/components/kit/Failure';
import { IconButton } from '~/components/kit/IconButton';
import { Loaded } from '~/components/kit/Loaded';
import { Skeleton } from '~/components/kit/Skeleton';
import { Text } from '~/components/kit/Text';
import { ReportButton } from '~/components/moderation/ReportButton';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { deleteOwnTip, useTips } from '~/hooks/places/useTips';
import { useRemovedIds } from '~/hooks/sync/postponedRemovals';

import { TipEntry } from './TipEntry';
import { TipSheet } from './TipSheet';

/** A place's tips, the person's own first, with the way to write, edit or delete it. */
export function TipList({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const tips = useTips(placeId);
  const isRemoved = useRemovedIds('tip').includes(placeId);
  const [isWriting, setWriting] = useState(false);
  const mine = isRemoved ? null : (tips.data?.pages[0]?.mine ?? null);
  const write = (): void => (user ? setWriting(true) : navigation.navigate('SignIn'));

  return (
    <View>
      <SectionTitle
        title={t('tips.title')}
        action={
          tips.data &&
          !mine && <Button variant="text" icon={Plus} label={t('tips.write')} onPress={write} />
        }
      />
      {mine?.hidden && <Callout message={t('tips.hidden')} />}
      {mine && (
        <TipEntry
          tip={mine}
          actions={
            <>
              <IconButton icon={Pencil} label={t('tips.edit')} onPress={write} />
              <IconButton
                icon={Trash}
                label={t('tips.delete')}
                onPress={() => deleteOwnTip(placeId, mine)}
              />
            </>
          }
        />
      )}
      <Loaded query={tips} skeleton={<Skeleton rows={2} />}>
        {({ pages }) => {
          const others = pages.flatMap((page) => page.tips);
          if (others.length === 0 && !mine) return <Text tone="muted">{t('tips.none')}</Text>;
          return others.map((tip) => (
            <TipEntry
              key={tip.id}
              tip={tip}
              actions={
                tip.author && <ReportButton kind="tip" id={tip.id} reported={tip.reported} />
              }
            />
          ));
        }}
      </Loaded>
      {tips.isFetchNextPageError && <ActionFailure error={tips.error} />}
      {tips.hasNextPage && (
        <Button
          variant="text"
          label={t('tips.more')}
          busy={tips.isFetchingNextPage}
          onPress={() => void tips.fetchNextPage()}
        />
      )}
      {isWriting && <TipSheet placeId={placeId} tip={mine} onClose={() => setWriting(false)} />}
    </View>
  );
}
