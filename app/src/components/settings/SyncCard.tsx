import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { Card } from '~/components/kit/Card';
import { ActionFailure } from '~/components/kit/Failure';
import { ListRow } from '~/components/kit/ListRow';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { syncNow, type SyncStatus } from '~/hooks/sync/useSyncStatus';
import { dayAndTimeOf } from '~/utils/moments';

export function SyncCard({ status }: { status: SyncStatus }): ReactElement {
  const { t } = useTranslation('sync');
  const user = useCurrentUser();
  const [busy, setBusy] = useState(false);
  const { waiting, syncedAt, failure } = status;

  const lastSync = syncedAt ? t('lastSync', { time: dayAndTimeOf(syncedAt) }) : t('never');
  const queue = waiting > 0 ? t('waiting', { count: waiting }) : t('nothingWaiting');
  const sync = (): void => {
    setBusy(true);
    void syncNow().finally(() => setBusy(false));
  };

  return (
    <Card title={t('title')} className="gap-2">
      <ListRow
        last
        icon={RefreshCw}
        title={user ? queue : t('deviceOnly')}
        detail={user ? lastSync : t('signInToSync')}
      />
      {user && <ActionFailure error={failure} />}
      {user && <Button compact variant="outline" label={t('syncNow')} busy={busy} onPress={sync} />}
    </Card>
  );
}
