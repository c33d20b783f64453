import type { Report } from '@meal-decider/core/moderation/report';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/kit/IconButton';
import { useReport } from '~/hooks/moderation/useReport';

export function ReportButton({ kind, id }: Report): ReactElement {
  const { t } = useTranslation('moderation');
  const report = useReport();
  return (
    <IconButton icon={Flag} label={t(`${kind}.action`)} onPress={() => void report({ kind, id })} />
  );
}
