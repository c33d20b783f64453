import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { YourCircles } from '~/components/circles/YourCircles';
import { CodeEntry } from '~/components/groups/CodeEntry';
import { OpenGroups, PastGroups } from '~/components/groups/GroupRows';
import { InvitationCard } from '~/components/groups/InvitationCard';
import { NewGroupSheet } from '~/components/groups/NewGroupSheet';
import { StartCard } from '~/components/groups/StartCard';
import { Button } from '~/components/kit/Button';
import { NoConnection } from '~/components/kit/Failure';
import { Loaded } from '~/components/kit/Loaded';
import { Skeleton } from '~/components/kit/Skeleton';
import { Text } from '~/components/kit/Text';
import { PassThePhoneOffer } from '~/components/pass-the-phone/PassThePhoneOffer';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useTonight } from '~/hooks/circles/useTonight';
import { useGroupList } from '~/hooks/groups/useGroupList';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { ScreenProps } from '~/navigation/screenTable';
import { isOutOfReach } from '~/utils/failure';

export function GroupSpinsScreen({ route }: ScreenProps<'GroupSpins'>): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const list = useGroupList();
  const circles = useTonight().data?.circles;
  const hasCircles = circles !== undefined && circles.length > 0;
  const setStarting = (starting?: boolean): void =>
    navigation.dispatch(CommonActions.setParams({ starting }));

  function start(): void {
    setStarting(true);
    if (!user) navigation.navigate('SignIn');
  }

  return (
    <InnerFrame title={t('title')}>
      {list.data && isOutOfReach(list.error) && <NoConnection error={list.error} />}
      {list.data?.invitations.map((group) => (
        <InvitationCard key={group.code} group={group} />
      ))}
      {!user && <PassThePhoneOffer />}
      {hasCircles && <YourCircles circles={circles} />}
      <StartCard onStart={start} />
      <CodeEntry />
      {circles?.length === 0 && <YourCircles circles={circles} />}
      {user && (
        <Loaded query={list} skeleton={<Skeleton rows={2} />}>
          {({ open, past }) => (
            <>
              {open.length > 0 && <OpenGroups groups={open} />}
              {past.length > 0 && <PastGroups groups={past} />}
              {open.length + past.length === 0 && (
                <Text variant="small" tone="muted" className="px-6 pt-6 text-center">
                  {t('noGroups')}
                </Text>
              )}
            </>
          )}
        </Loaded>
      )}
      {list.hasNextPage && (
        <Button
          variant="outline"
          label={t('showOlder')}
          busy={list.isFetchingNextPage}
          onPress={() => list.fetchNextPage()}
        />
      )}
      {route.params?.starting && user && (
        <NewGroupSheet circles={circles ?? []} onClose={() => setStarting()} />
      )}
    </InnerFrame>
  );
}
