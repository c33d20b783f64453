/** A phone raises its keyboard for a field whenever that takes the focus. */
export function KeyboardOpener(): null {
  return null;
}
