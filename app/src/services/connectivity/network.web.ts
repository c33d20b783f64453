export function watchNetwork(report: (isOnline: boolean) => void): () => void {
  const look = (): void => report(navigator.onLine);
  const stopped = new AbortController();
  for (const event of ['online', 'offline'])
    addEventListener(event, look, { signal: stopped.signal });
  look();
  return () => stopped.abort();
}
