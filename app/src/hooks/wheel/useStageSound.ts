import type { Flight, Tick } from '@meal-decider/core/wheel/flight';
import { useAudioPlayer, useAudioPlayerStatus, type AudioPlayer } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';

import { useStored } from '~/hooks/records/useStored';
import { soundOff } from '~/store/wheel/soundOff';
import { mayStart, soundPolitely } from '~/utils/wheel/audioSession';

import chimeFile from '../../../generated/chime.wav';
import tickFile from '../../../generated/tick.wav';
import { useTicks } from './useTicks';

// Otherwise iOS would close and reopen the audio session between two ticks.
const OPTIONS = { keepAudioSessionActive: true };

// A phone in a call refuses to play, which is no reason to disturb a spin.
const ignore = (): void => undefined;

function play(player: AudioPlayer): void {
  const rewound = player.currentTime > 0 ? player.seekTo(0) : Promise.resolve();
  rewound.then(() => mayStart(player) && player.play()).catch(ignore);
}

export interface SoundCues {
  flight: Flight | undefined;
  ticks: readonly Tick[] | undefined;
  celebrates: boolean;
}

/** Ticks with the slices and chimes at a result, unless the person has turned that off. */
export function useStageSound({ flight, ticks, celebrates }: SoundCues): {
  isOff: boolean;
  toggle: () => Promise<void>;
} {
  const setting = useStored(soundOff);
  const isOff = setting.value === true;
  const [isPolite, setPolite] = useState(false);
  useEffect(() => {
    soundPolitely().then(() => setPolite(true), ignore);
  }, []);
  const isKnown = isPolite && !setting.loading;

  const tick = useAudioPlayer(tickFile, OPTIONS);
  useTicks(flight, ticks, () => isKnown && !isOff && play(tick));

  const chime = useAudioPlayer(chimeFile, OPTIONS);
  const { isLoaded } = useAudioPlayerStatus(chime);
  const isChimeDue = useRef(true);
  useEffect(() => {
    if (!celebrates) isChimeDue.current = true;
    else if (isChimeDue.current && isKnown && (isLoaded || mayStart(chime))) {
      isChimeDue.current = false;
      if (!isOff) play(chime);
    }
  }, [celebrates, isKnown, isOff, isLoaded, chime]);

  return { isOff, toggle: () => soundOff.set(!isOff) };
}
