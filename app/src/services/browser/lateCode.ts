import { metro, sharedCodeUrl } from '~/utils/loadLate.web';

/**
 * Expo puts whatever two late screens share into one file, and has the page wait for it. The build
 * leaves only its address in the page, and this fetches it ahead of the first late code.
 */
export function loadSharedCodeLate(onFailure: () => void): void {
  const load = metro.__loadBundleAsync;
  const shared = sharedCodeUrl();
  metro.__loadBundleAsync = async (path) => {
    try {
      if (shared) await load(shared);
      await load(path);
    } catch (error) {
      onFailure();
      throw error;
    }
  };
}
