import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useGroupList } from '~/hooks/groups/useGroupList';
import { InnerFrame } from '~/layouts/InnerFrame';
import { isNoConnection } from '~/utils/failure';

const REFRESH_MS = 4000;

export function GroupSpinsScreen(): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const list = useGroupList(REFRESH_MS);
  const [isStarting, setStarting] = useState(false);

  function start(): void {
    // Someone signed out finds the sheet waiting when they come back signed in.
    setStarting(true);
    if (!user) navigation.navigate('SignIn');
  }

  return (
    <InnerFrame title={t('title')}>
      {list.data && isNoConnection(list.error) && <NoConnection />}
      {list.data?.invitations.map((group) => (
        <InvitationCard key={group.code} group={group} />
      ))}
      <StartCard onStart={start} />
      <CodeEntry />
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
          onPress={() => void list.fetchNextPage()}
        />
      )}
      {isStarting && user && <NewGroupSheet onClose={() => setStarting(false)} />}
    </InnerFrame>
  );
}
