import type { Report } from '@meal-decider/core/moderation/report';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { postReport } from '~/api/reports';
import { serverCache } from '~/api/serverCache';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { showNotice } from '~/hooks/kit/notices';
import { ask } from '~/hooks/kit/questions';
import { describeFailure } from '~/utils/failure';

/** Asks whether to report a thing, sends the report and says how it went. */
export function useReport(): (report: Report) => Promise<void> {
  const { t } = useTranslation(['moderation', 'kit']);
  const navigation = useNavigation();
  const user = useCurrentUser();

  return async (report) => {
    const title = t(`${report.kind}.question`);
    if (!user) {
      if (await ask({ title, message: t('needsAccount'), yes: t('kit:signIn') }))
        navigation.navigate('SignIn');
      return;
    }
    if (!(await ask({ title, message: t('explanation'), yes: t('report') }))) return;
    showNotice(await postReport(report).then(() => t('thanks'), describeFailure));
    // This report may be the one that hides it.
    await serverCache().invalidateQueries();
  };
}
