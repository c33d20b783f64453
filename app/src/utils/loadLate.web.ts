/** Metro's hook behind every `import()` that has a file of its own. */
export const metro = globalThis as typeof globalThis & {
  __loadBundleAsync: (path: string) => Promise<void>;
};

/** The file with whatever two late screens share. In development there is none. */
export function sharedCodeUrl(): string | undefined {
  return document.querySelector<HTMLMetaElement>('meta[name="shared-code"]')?.content;
}

/** Runs an `import()` after the shared file, since Expo fetches nothing for a module in there. */
export async function loadLate<Code>(load: () => Promise<Code>): Promise<Code> {
  const shared = sharedCodeUrl();
  if (shared) await metro.__loadBundleAsync(shared);
  return load();
}
