export function startDeletionWatch(): void {}
