import { REMIND_BEFORE_MS } from '@meal-decider/core/circles/limits';
import type { CircleState } from '@meal-decider/core/circles/state';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '~/components/kit/ListRow';
import { saveCalendar } from '~/hooks/circles/saveCalendar.web';

/** A closed page shows no notification, so the person's calendar reminds them. */
export function ReminderOffer({ circle }: { circle: CircleState }): ReactElement {
  const { t } = useTranslation('circles');
  return (
    <ListRow
      last
      icon={CalendarPlus}
      title={t('calendar.add')}
      detail={t('calendar.detail', { minutes: REMIND_BEFORE_MS / 60_000 })}
      onPress={() => saveCalendar(circle)}
    />
  );
}
