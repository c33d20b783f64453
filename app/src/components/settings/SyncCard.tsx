import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { Card } from '~/components/kit/Card';
import { ActionFailure } from '~/components/kit/Failure';
import { ListRow } from '~/components/kit/ListRow';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { syncNow, type SyncStatus } from '~/hooks/sync/useSyncStatus';
import { formatDate } from '~/utils/formatDate';

const MOMENT = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' } as const;

export function SyncCard({ status }: { status: SyncStatus }): ReactElement {
  const { t } = useTranslation('sync');
  const user = useCurrentUser();
  const [busy, setBusy] = useState(false);
  const { waiting, syncedAt, owner, failure, unreadable } = status;

  const lastSync = syncedAt ? t('lastSync', { time: formatDate(syncedAt, MOMENT) }) : t('never');
  const queue = waiting > 0 ? t('waiting', { count: waiting }) : t('nothingWaiting');
  const sync = (): void => {
    setBusy(true);
    void syncNow().finally(() => setBusy(false));
  };

  return (
    <Card title={t('title')} className="gap-1">
      <ListRow
        last
        icon={RefreshCw}
        title={owner ? queue : t('deviceOnly')}
        detail={user ? lastSync : t(owner ? 'expired' : 'signInToSync')}
      />
      {user && <ActionFailure error={failure} />}
      {unreadable > 0 && <Callout message={t('unreadable', { count: unreadable })} />}
      {user && <Button compact variant="outline" label={t('syncNow')} busy={busy} onPress={sync} />}
    </Card>
  );
}
