import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Database from 'lucide-react-native/icons/database';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EraseDeviceRow } from '~/components/deletion/EraseDeviceRow';
import { Card } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';
import { Preferences } from '~/components/settings/Preferences';
import { RefusedEdits } from '~/components/settings/RefusedEdits';
import { SyncCard } from '~/components/settings/SyncCard';
import { UnreadableData } from '~/components/settings/UnreadableData';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useSignOut } from '~/hooks/sync/useSignOut';
import { useSyncStatus } from '~/hooks/sync/useSyncStatus';
import { InnerFrame } from '~/layouts/InnerFrame';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'kit']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  const status = useSyncStatus();
  const { signOut, busy } = useSignOut();
  return (
    <InnerFrame title={t('title')}>
      {status && <UnreadableData status={status} />}
      {status && <RefusedEdits edits={status.refusedEdits} />}
      <Preferences />
      {status && <SyncCard status={status} />}
      <Card title={t('account')}>
        {user ? (
          <ListRow
            icon={UserRound}
            title={t('details')}
            detail={user.email}
            onPress={() => navigation.navigate('Account')}
          />
        ) : (
          <ListRow
            icon={LogIn}
            title={t('kit:signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <ListRow
          icon={Crown}
          title={t('subscription')}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          icon={Database}
          title={t('yourData')}
          onPress={() => navigation.navigate('YourData')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('privacy')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        {user ? (
          <>
            <ListRow
              icon={LogOut}
              title={t(busy ? 'signingOut' : 'signOut')}
              disabled={busy}
              onPress={() => void signOut()}
            />
            <ListRow
              last
              icon={Trash}
              tone="primary"
              title={t('deleteAccount')}
              onPress={() => navigation.navigate('EraseAccount')}
            />
          </>
        ) : (
          <EraseDeviceRow last />
        )}
      </Card>
    </InnerFrame>
  );
}
