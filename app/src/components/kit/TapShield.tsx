/** On a phone each control guards itself, with `useTapGuard`. */
export function TapShield(): null {
  return null;
}
