import Download from 'lucide-react-native/icons/download';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { useDataExport } from '~/hooks/deletion/useDeletion';

import { TransferProgress } from './TransferProgress';

/** Gives way to the download's progress while that runs. */
export function DownloadButton({
  label,
  beside,
}: {
  label: string;
  beside?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('deletion');
  const { mutate, isPending, error, progress, cancel } = useDataExport();
  const megabytes = (Math.ceil(progress.bytes / 1e5) / 10).toLocaleString();
  if (isPending) {
    const words = t(progress.bytes ? 'transfer.downloading' : 'transfer.preparing', { megabytes });
    return <TransferProgress words={words} onCancel={cancel} />;
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          icon={Download}
          label={label}
          onPress={() => mutate()}
          className="min-w-[48%] max-w-full grow"
        />
        {beside}
      </View>
      <ActionFailure error={error} />
    </>
  );
}
