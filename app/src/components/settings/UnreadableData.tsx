import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { Card } from '~/components/kit/Card';
import { Text } from '~/components/kit/Text';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { showFailure } from '~/hooks/kit/notices';
import { ask } from '~/hooks/kit/questions';
import { discardSetAside, type SyncStatus } from '~/hooks/sync/useSyncStatus';

export function UnreadableData({ status }: { status: SyncStatus }): ReactElement | null {
  const { t } = useTranslation(['sync', 'kit']);
  const user = useCurrentUser();
  if (status.unreadable === 0) return null;

  async function discard(): Promise<void> {
    const question = { title: t('unreadable.question'), message: t('unreadable.warning') };
    if (await ask({ ...question, yes: t('kit:discard') })) await discardSetAside();
  }

  return (
    <Card title={t('unreadable.title')} className="gap-2">
      <Text variant="small" tone="muted">
        {t(user ? 'unreadable.fetchedAgain' : 'unreadable.missing')}
      </Text>
      <Button
        compact
        variant="outline"
        className="max-w-full self-start"
        label={t('unreadable.discard')}
        onPress={() => void discard().catch(showFailure)}
      />
    </Card>
  );
}
