import { Refusal } from '@meal-decider/core/common/refusal';
import { photoFileOf } from '@meal-decider/core/media/photo';
import { photosOf } from '@meal-decider/core/sync/collection';
import { Semaphore } from 'async-mutex';

import { PHOTOS_KEY } from '../../media/personal-data';
import { assertUsablePhotos, MissingPhotos, storePhoto } from '../../media/photos';
import { preparePhoto } from '../../media/prepare';
import type { CheckedChange } from '../../sync/batch';
import type { Importing } from './select';

/** Decoding runs off the main thread. More at once would starve the other requests' file work. */
const PHOTOS_AT_ONCE = 2;

/** Brings in the photos that imported records show, each one once. */
export class ImportedPhotos {
  /** The address in the account for each one in the file; null if it had to be left out. */
  private readonly addresses = new Map<string, string | null>();
  private readonly slots = new Semaphore(PHOTOS_AT_ONCE);
  /** Uploads that this import made. */
  readonly stored: string[] = [];

  constructor(
    private readonly importing: Importing,
    private readonly isPreview: boolean
  ) {}

  private async bringIn(url: string): Promise<string | null> {
    const { platform, userId, archive, tally } = this.importing;
    const file = photoFileOf(url);
    if (!file || !archive.has(file)) {
      tally.leave(PHOTOS_KEY, 'Not in the zip.');
      return null;
    }
    if (this.isPreview) {
      tally.take(PHOTOS_KEY);
      return url;
    }
    try {
      const prepared = await preparePhoto(await archive.bytesOf(file), { fromExport: true });
      const address = await storePhoto(platform, userId, prepared);
      this.stored.push(address);
      tally.take(PHOTOS_KEY);
      return address;
    } catch (error) {
      if (!(error instanceof Refusal) || error.status === 401 || error.status >= 500) throw error;
      tally.leave(PHOTOS_KEY, error.message);
      return null;
    }
  }

  private async lacking(urls: string[]): Promise<string[]> {
    try {
      await assertUsablePhotos(this.importing.db, this.importing.userId, urls);
      return [];
    } catch (error) {
      if (error instanceof MissingPhotos) return error.urls;
      throw error;
    }
  }

  /** The records, showing the account's own copies of their photos. */
  async attachTo(records: CheckedChange[]): Promise<CheckedChange[]> {
    const shown = new Set(records.flatMap(({ collection, data }) => photosOf(collection, data)));
    const wanted = await this.lacking([...shown].filter((url) => !this.addresses.has(url)));
    // All must end before a failure is passed on, so that `stored` is complete.
    const outcomes = await Promise.allSettled(
      wanted.map((url) =>
        this.slots.runExclusive(async () => this.addresses.set(url, await this.bringIn(url)))
      )
    );
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;

    const swap = (url: string): string | null => {
      const address = this.addresses.get(url);
      return address === undefined ? url : address;
    };
    return records.map((record) => ({
      ...record,
      data: record.collection.mapPhotos?.(record.data, swap) ?? record.data,
    }));
  }
}
