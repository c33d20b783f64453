import { useLayoutEffect, useRef } from 'react';

import { once } from '~/utils/once';

import { SECOND_TAP, type TapPoint } from './secondTap';

/** A control under one name. Save that turns into Remove is another control. */
interface Control {
  /** The tap that was still fresh when it appeared. */
  cameWith?: Tap;
  isGone: boolean;
}

interface Tap {
  x: number;
  y: number;
  control: Control;
}

const fresh = once<{ tap?: Tap }>(() => ({}));

/**
 * Tells whether a tap on this control lands. The second half of a double tap does not, if this
 * control has appeared since the first, or has moved up because the first one's control went.
 */
export function useTapGuard(name?: string): (point?: TapPoint) => boolean {
  const control = useRef<Control>({ isGone: false });
  useLayoutEffect(() => {
    const shown: Control = { cameWith: fresh().tap, isGone: false };
    control.current = shown;
    return () => void (shown.isGone = true);
  }, [name]);
  return (point) => lands(control.current, point);
}

function lands(control: Control, { pageX: x, pageY: y }: TapPoint = {}): boolean {
  if (x === undefined || y === undefined) return true;
  const last = fresh().tap;
  const isSecond = last && Math.hypot(x - last.x, y - last.y) <= SECOND_TAP.px;
  if (isSecond && (last.control.isGone || control.cameWith === last)) return false;

  const tap = (fresh().tap = { x, y, control });
  setTimeout(() => fresh().tap === tap && delete fresh().tap, SECOND_TAP.ms);
  return true;
}
