import type { CircleState } from '@meal-decider/core/circles/state';
import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CircleGate } from '~/components/circles/CircleGate';
import { CircleInviteSheet } from '~/components/circles/CircleInviteSheet';
import { LastResult } from '~/components/circles/LastResult';
import { ResultRow } from '~/components/circles/ResultRow';
import { ScheduleCard } from '~/components/circles/ScheduleCard';
import { WinBars } from '~/components/circles/WinBars';
import { YourUsuals } from '~/components/circles/YourUsuals';
import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { ActionFailure } from '~/components/kit/Failure';
import { IconButton } from '~/components/kit/IconButton';
import { Skeleton } from '~/components/kit/Skeleton';
import { useCircleSpin } from '~/hooks/groups/useGroupEntry';
import { useGroupResults } from '~/hooks/groups/useGroupList';
import { useNow } from '~/hooks/groups/useNow';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { ScreenProps } from '~/navigation/screenTable';
import { startLabel } from '~/utils/groups/wording';

export function CircleScreen({ route }: ScreenProps<'Circle'>): ReactElement {
  return (
    <CircleGate id={route.params.id}>
      {(circle, viewerId) => <CircleHome circle={circle} viewerId={viewerId} />}
    </CircleGate>
  );
}

function CircleHome({ circle, viewerId }: { circle: CircleState; viewerId: string }): ReactElement {
  const { t } = useTranslation(['circles', 'groups']);
  const navigation = useNavigation();
  const { id, name, spins, openCode, members, invited } = circle;
  const results = useGroupResults(id);
  const spin = useCircleSpin();
  const now = useNow();
  const [isInviting, setInviting] = useState(false);
  const invite = (): void => setInviting(true);
  const [latest, ...earlier] = results.data ?? [];
  const isAlone = members.length + invited.length === 1;

  return (
    <InnerFrame
      title={name}
      action={
        <IconButton
          icon={Settings}
          tone="ink"
          label={t('settings')}
          onPress={() => navigation.navigate('CircleSettings', { id })}
        />
      }
      footer={
        <>
          {isAlone && <Button icon={UserPlus} label={t('invitePeople')} onPress={invite} />}
          <Button
            variant={isAlone ? 'outline' : 'primary'}
            label={openCode ? t('goToSpin') : startLabel(now)}
            busy={spin.isPending}
            onPress={() => spin.mutateAsync(id)}
          />
        </>
      }>
      <ActionFailure error={results.error} />
      {results.isPending && <Skeleton rows={1} height={96} />}
      {results.data && <LastResult spin={latest} isAlone={isAlone} />}
      <ScheduleCard circle={circle} />
      <View>
        <SectionTitle
          title={spins > 0 ? t('winsIn', { count: spins }) : t('people')}
          action={
            <Button
              variant="text"
              className="-me-2"
              icon={UserPlus}
              label={t('invite')}
              onPress={invite}
            />
          }
        />
        <WinBars circle={circle} viewerId={viewerId} />
      </View>
      <YourUsuals circleId={id} />
      {earlier.length > 0 && (
        <View className="pt-3">
          <SectionTitle title={t('earlier')} />
          {earlier.map((past) => (
            <ResultRow key={past.code} spin={past} />
          ))}
        </View>
      )}
      {results.hasNextPage && (
        <Button
          variant="text"
          label={t('groups:showOlder')}
          busy={results.isFetchingNextPage}
          onPress={() => results.fetchNextPage()}
        />
      )}
      {isInviting && <CircleInviteSheet circle={circle} onClose={() => setInviting(false)} />}
    </InnerFrame>
  );
}
