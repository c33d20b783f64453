/**
 * Makes a value when it is first needed, and keeps it while the app runs. It is for what is about
 * the device. Whatever is about a person belongs in `perScope`.
 */
export function once<T>(make: () => T): () => T {
  let made: { value: T } | undefined;
  return () => (made ??= { value: make() }).value;
}
