import { COUNTDOWN_MS } from '@meal-decider/core/groups/limits';
import type { TimerRequest } from '@meal-decider/core/groups/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldNote } from '~/components/kit/Field';
import { Tick } from '~/components/kit/Tick';
import { useNow } from '~/hooks/groups/useNow';
import { clockTimeOf, nextClockTime, whenOf } from '~/utils/groups/times';

import { TimeField } from './TimeField';

const QUARTER_MS = 900_000;

export interface TimerDraft {
  /** "18:00" on this device; null for no set time, and empty while it is half typed. */
  time: string | null;
  whenAllPicked: boolean;
}

export const isComplete = ({ time }: TimerDraft): boolean => time !== '';

export function timerRequestOf({ time, whenAllPicked }: TimerDraft): TimerRequest {
  return { spinAt: time ? nextClockTime(time, Date.now()).toISOString() : null, whenAllPicked };
}

interface TimerFieldsProps {
  value: TimerDraft;
  onChange: (draft: TimerDraft) => void;
}

/** The two ways in which a wheel spins by itself. */
export function TimerFields({ value, onChange }: TimerFieldsProps): ReactElement {
  const { t } = useTranslation('groups');
  const now = useNow(5000);
  const { time, whenAllPicked } = value;
  const soon = clockTimeOf((Math.ceil(now / QUARTER_MS) + 1) * QUARTER_MS);
  return (
    <View>
      <Tick
        label={t('timer.whenAll')}
        detail={t('timer.whenAllDetail', { seconds: COUNTDOWN_MS / 1000 })}
        checked={whenAllPicked}
        onChange={(isOn) => onChange({ time, whenAllPicked: isOn })}
      />
      <Tick
        label={t('timer.atTime')}
        detail={t('timer.atTimeDetail')}
        checked={time !== null}
        onChange={(isOn) => onChange({ time: isOn ? soon : null, whenAllPicked })}
      />
      {time !== null && (
        <View className="gap-1 ps-9">
          <TimeField
            label={t('timer.time')}
            value={time}
            onChange={(chosen) => onChange({ time: chosen, whenAllPicked })}
          />
          <FieldNote
            error={time ? undefined : t('timer.incomplete')}
            hint={time && t('spins.timed', { when: whenOf(nextClockTime(time, now), now) })}
          />
        </View>
      )}
    </View>
  );
}
