// Only some browsers vibrate, and they complain if the page has not been touched yet.
function vibrate(pattern: VibratePattern): void {
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate(pattern);
}

export function feelTick(): void {
  vibrate(4);
}

export function feelWin(): void {
  vibrate([30, 60, 30]);
}
