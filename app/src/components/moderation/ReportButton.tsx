import type { Report } from '@meal-decider/core/moderation/report';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '~/components/kit/Badge';
import { IconButton } from '~/components/kit/IconButton';
import { useReport } from '~/hooks/moderation/useReport';

export function ReportButton({
  kind,
  id,
  reported,
}: Report & { reported?: boolean }): ReactElement {
  const { t } = useTranslation('moderation');
  const report = useReport();
  if (reported) return <Badge ground="surfaceDim" label={t('reported')} />;
  return (
    <IconButton icon={Flag} label={t(`${kind}.action`)} onPress={() => report({ kind, id })} />
  );
}
