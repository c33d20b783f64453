import type { UntimedState } from '@meal-decider/core/groups/state';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '~/components/forms/FormSheet';
import { useMove } from '~/hooks/groups/useMove';
import { clockTimeOf } from '~/utils/groups/times';

import { isComplete, TimerFields, timerRequestOf, type TimerDraft } from './TimerFields';

interface TimerSheetProps {
  state: UntimedState;
  onClose: () => void;
}

export function TimerSheet({ state, onClose }: TimerSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const timer = useMove(state.code, 'timer');
  const [edited, setEdited] = useState<TimerDraft>();
  const [failure, setFailure] = useState<unknown>();
  const { spinAt, whenAllPicked } = state;
  const draft = edited ?? { time: spinAt && clockTimeOf(spinAt), whenAllPicked };

  async function save(): Promise<void> {
    if (!edited) return onClose();
    if (isComplete(edited)) await timer.submit(timerRequestOf(edited)).then(onClose, setFailure);
  }

  return (
    <FormSheet
      title={t('timer.title')}
      state={{ isDirty: false, isSubmitting: timer.isBusy }}
      failure={failure}
      onSave={save}
      onClose={onClose}>
      <TimerFields value={draft} onChange={setEdited} />
    </FormSheet>
  );
}
