import { useLayoutEffect, useState } from 'react';

/**
 * A field's value, with each keystroke shown one render ahead of its owner. A sheet's portal passes
 * a new value on a render late, and a phone would put the old text back meanwhile: the cursor jumps
 * and a word being composed is lost.
 */
export function useTypedValue(
  value: string | undefined
): [shown: string | undefined, onType: (text: string) => void] {
  const [typed, setTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it must last exactly one render
  useLayoutEffect(() => setTyped(undefined), [typed]);
  return [typed ?? value, setTyped];
}
