import type { UntimedState } from '@meal-decider/core/groups/state';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/kit/EmptyState';
import { useSpinAgain } from '~/hooks/groups/useSpinAgain';
import { InnerFrame } from '~/layouts/InnerFrame';

/** A group that ended without a spin. */
export function ClosedGroup({
  state,
  viewerId,
  banner,
}: {
  state: UntimedState;
  viewerId: string;
  banner: ReactNode;
}): ReactElement {
  const { t } = useTranslation('groups');
  const again = useSpinAgain(state, viewerId);
  const ending = state.cancelled ? 'cancelled' : state.unanswered ? 'unanswered' : 'expired';
  return (
    <InnerFrame title={state.title}>
      {banner}
      <EmptyState
        icon={state.cancelled ? CircleSlash : Clock}
        title={t(`${ending}Title`)}
        message={t(`${ending}Message`)}
        action={again}
      />
    </InnerFrame>
  );
}
