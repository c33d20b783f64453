/** The page names them, and the browser swaps each in when it arrives. */
export function useHasFonts(): boolean {
  return true;
}
