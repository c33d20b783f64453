/** A phone has no browser to set up. */
export function setUpBrowser(): void {}
