import type { RefusedEdit } from '@meal-decider/core/sync/queue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Card } from '~/components/kit/Card';
import { Text } from '~/components/kit/Text';
import { ask } from '~/hooks/kit/questions';
import { useRecordWords } from '~/hooks/sync/useRecordWords';
import { discardEdits, retryEdits } from '~/hooks/sync/useSyncStatus';
import { dotted } from '~/utils/dotted';

const SHOWN = 20;

export function RefusedEdits({ edits }: { edits: RefusedEdit[] }): ReactElement | null {
  const { t } = useTranslation(['sync', 'kit']);
  const words = useRecordWords();
  if (edits.length === 0) return null;

  const discard = async (chosen: RefusedEdit[]): Promise<void> => {
    const count = chosen.length;
    const question = { title: t('discardTitle', { count }), message: t('discardMessage') };
    if (await ask({ ...question, yes: t('kit:discard') })) await discardEdits(chosen);
  };
  const choices = (chosen: RefusedEdit[], what?: string): ReactElement => (
    <View className="flex-row flex-wrap gap-2 pt-2">
      <Button
        compact
        variant="secondary"
        label={t(what ? 'kit:retry' : 'retryAll')}
        spokenLabel={what && t('retryOne', { what })}
        onPress={() => retryEdits(chosen)}
      />
      <Button
        compact
        variant="outline"
        label={t(what ? 'kit:discard' : 'discardAll')}
        spokenLabel={what && t('discardOne', { what })}
        onPress={() => discard(chosen)}
      />
    </View>
  );

  return (
    <Card title={t('refused', { count: edits.length })} className="gap-3">
      {edits.slice(0, SHOWN).map((edit) => {
        const name = dotted(
          edit.collection.noun[0],
          edit.data !== null && edit.collection.describe(edit.data, words)
        );
        const what = edit.isDeletion ? t('deletionOf', { name }) : name;
        return (
          <View key={`${edit.collection.name}/${edit.id}`}>
            <Text variant="label">{what}</Text>
            <Text variant="small" tone="muted">
              {edit.message}
            </Text>
            {choices([edit], what)}
          </View>
        );
      })}
      {edits.length > 1 && <View className="border-t border-line pt-2">{choices(edits)}</View>}
    </Card>
  );
}
