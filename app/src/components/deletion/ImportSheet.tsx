import type { ImportReport } from '@meal-decider/core/deletion/import-report';
import { PART_TITLES, PARTS_AND_ACCOUNT } from '@meal-decider/core/deletion/parts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { SectionTitle } from '~/components/kit/Card';
import { ActionFailure } from '~/components/kit/Failure';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';
import type { ImportFlow } from '~/hooks/deletion/useImport';
import type { PickedZip } from '~/services/deletion/importFile';
import { isRefusal } from '~/utils/failure';

import { listOf, PART_ICONS } from './partWords';
import { TallyRow } from './TallyRow';
import { TransferProgress } from './TransferProgress';

function Report({ report, isDone }: { report: ImportReport; isDone: boolean }): ReactElement {
  const { t } = useTranslation('deletion');
  const { imported, leftOut, notes } = report;
  return (
    <>
      {imported.length > 0 && (
        <View>
          <SectionTitle title={t(isDone ? 'import.came' : 'import.comes')} />
          <View role="list" className="py-1">
            {PARTS_AND_ACCOUNT.map((part) => {
              const detail = listOf(imported.filter((each) => each.part === part));
              return detail ? (
                <TallyRow
                  key={part}
                  icon={PART_ICONS[part]}
                  title={PART_TITLES[part]}
                  detail={detail}
                />
              ) : null;
            })}
          </View>
          {imported.some(({ key }) => key === 'ownRecipes') && (
            <Text variant="small" tone="muted">
              {t('import.private')}
            </Text>
          )}
        </View>
      )}
      {notes.map((note) => (
        <Callout key={note} message={note} />
      ))}
      {leftOut.length > 0 && <SectionTitle title={t('import.leftOut')} />}
      {leftOut.map(({ what, why }) => (
        <View key={why}>
          <Text variant="smallLabel">{what}</Text>
          <Text variant="small" tone="muted">
            {why}
          </Text>
        </View>
      ))}
    </>
  );
}

export function ImportSheet({ flow, zip }: { flow: ImportFlow; zip: PickedZip }): ReactElement {
  const { t } = useTranslation(['deletion', 'kit']);
  const { preview, run, close } = flow;
  const report = run.data ?? preview.data;
  const isEmpty = report?.imported.length === 0;

  function footer(): ReactElement {
    if (preview.isPending || run.isPending) {
      const { bytes, total = Infinity } = (run.isPending ? run : preview).progress;
      const sending = t('import.sending', { percent: Math.floor((100 * bytes) / total) });
      if (bytes < total) return <TransferProgress words={sending} onCancel={close} />;
      return <TransferProgress words={t(run.isPending ? 'import.importing' : 'import.checking')} />;
    }
    if (run.data || isEmpty)
      return <Button variant="secondary" label={t('kit:done')} onPress={close} />;
    if (report) return <Button label={t('import.confirm')} onPress={() => run.mutate(zip)} />;
    if (isRefusal(preview.error) && [413, 422].includes(preview.error.status)) {
      return <Button label={t('import.chooseAnother')} onPress={flow.pick} />;
    }
    return <Button label={t('kit:retry')} onPress={() => preview.mutate(zip)} />;
  }

  const stage = isEmpty ? 'nothingNew' : run.data ? 'done' : report ? 'question' : 'title';
  return (
    <Sheet
      title={t(`import.${stage}`)}
      onClose={close}
      footer={
        <>
          <ActionFailure error={preview.error ?? run.error} />
          {run.error && (
            <Text variant="small" tone="muted">
              {t('import.again')}
            </Text>
          )}
          {footer()}
        </>
      }>
      <Text variant="small" tone="muted">
        {zip.name}
      </Text>
      {report && <Report report={report} isDone={run.isSuccess} />}
    </Sheet>
  );
}
