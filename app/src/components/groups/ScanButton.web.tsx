/** A phone's own camera opens the QR code's link in the browser, so the web needs no scanner. */
export function ScanButton(): null {
  return null;
}
