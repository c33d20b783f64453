import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { useDataExport } from '~/hooks/deletion/useDeletion';

export function DownloadButton({ label }: { label: string }): ReactElement {
  const { mutate, isPending, error } = useDataExport();
  return (
    <>
      <Button variant="outline" icon={Download} label={label} busy={isPending} onPress={mutate} />
      <ActionFailure error={error} />
    </>
  );
}
