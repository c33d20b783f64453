/** Holds work in the middle: it calls `pass()`, and the test awaits `reached` and then `open()`s. */
export function gate() {
  let arrive!: () => void;
  let open!: () => void;
  const reached = new Promise<void>((resolve) => (arrive = resolve));
  const opened = new Promise<void>((resolve) => (open = resolve));
  return {
    reached,
    open,
    pass() {
      arrive();
      return opened;
    },
  };
}
