import { Refusal } from '../common/refusal';
import { isLocalPhoto } from '../media/photo';
import { photosOf, withoutPhotos } from './collection';
import { sentVersion, withoutTime, withRefusal, withSaved, withTime, type Entry } from './entry';
import { keepAccountCurrency } from './joining';
import { applyPage, type NextPull } from './pages';
import {
  byteLength,
  FUTURE_TIME,
  PART_ERASED,
  SYNC_LIMITS,
  type Change,
  type ChangeResult,
  type Page,
  type PushAnswer,
} from './protocol';
import type { Replica } from './replica';
import type { Address, Held } from './entry-store';
import { compareVersions, sameData, versionOf, type Version } from './version';

/** The server, reached as one account. A call throws a `Refusal` or a network error. */
export interface Transport {
  pull(since: string | null): Promise<Page>;
  push(changes: Change[]): Promise<PushAnswer>;
  /** Uploads the photos that are still only on the device, and gives the data with their addresses. */
  uploadPhotos(data: unknown): Promise<unknown>;
}

interface Sending extends Address {
  version: Version;
}

const MAX_ROUNDS = 3;
const SYNCED_AT_STEP_MS = 60_000;
// Room for a change's collection, id and time beside its data.
const ENVELOPE_BYTES = 300;

const hasLocalPhotos = ({ collection, entry: { edit } }: Held): boolean =>
  Boolean(edit?.data) && photosOf(collection, edit?.data).some(isLocalPhoto);

/** Whether the server objects to what was sent, and not to the moment or the sender. */
const objectsToContent = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  error.status < 500 &&
  ![401, 404, 405, 408, 429].includes(error.status);

function withResult(entry: Entry, sending: Sending, result: ChangeResult): Entry {
  const { collection, version: sent } = sending;
  if (result.status !== 'refused') {
    return withSaved(entry, result.current ? versionOf(result.current) : sent);
  }
  const waiting = sentVersion(entry);
  // The person has edited the record again since, and that edit gets its own answer.
  if (!waiting || compareVersions(waiting, sent) !== 0) return entry;
  if (result.code === PART_ERASED) return { saved: entry.saved, refused: entry.refused };
  if (result.code === FUTURE_TIME) return withoutTime(entry);
  if (entry.edit && result.missingPhotos) {
    // Another device removed them meanwhile. The rest of this edit is still the last write.
    const data = withoutPhotos(collection, sent.data, result.missingPhotos);
    return { ...entry, edit: { ...entry.edit, data } };
  }
  return withRefusal(entry, result.code ?? 'refused', result.message ?? 'The server refused it.');
}

/** Carries one account's records between a replica and the server. */
export class SyncEngine {
  /** How far the server's clock is ahead of the device's. */
  private offset = 0;

  constructor(
    private readonly replica: Replica,
    private readonly transport: Transport,
    /** The ids of the records whose edits must not be sent yet. */
    private readonly heldBack: () => Promise<string[]> = async () => []
  ) {}

  /**
   * Fetches first: that sets the clock before any edit is given its time, and shows what the
   * account holds before signed-out records join it. It is safe to interrupt at any point.
   */
  async sync(): Promise<void> {
    await this.pull();
    await this.replica.transact(({ store }) => keepAccountCurrency(store));
    // Another round is needed only for edits that were turned back or made meanwhile.
    for (let round = 0; round < MAX_ROUNDS; round++) {
      const waiting = await this.replica.transact(({ store }) => store.queued('edit'));
      if (waiting.length === 0) break;
      await this.pushAll(waiting);
    }
    await this.replica.transact(async ({ state, setState }) => {
      const now = this.replica.parts.now();
      if (Math.abs(now - (state.syncedAt ?? 0)) > SYNCED_AT_STEP_MS) setState({ syncedAt: now });
    });
  }

  private async pull(): Promise<void> {
    let cursor = await this.replica.transact(async ({ state }) => state.cursor);
    for (let next: NextPull = 'onward'; next !== 'none';) {
      const since: string | null = next === 'afresh' ? null : cursor;
      const page = await this.transport.pull(since);
      this.setClock(page.serverTime);
      [next, cursor] = await this.replica.transact(async (transaction) => [
        // If another tab got there first, go on from where it stopped.
        transaction.state.cursor === cursor
          ? await applyPage(transaction, { page, since }, this.offset)
          : 'onward',
        transaction.state.cursor,
      ]);
    }
  }

  private async pushAll(waiting: Held[]): Promise<void> {
    // Deletions go first, since they make room under a limit, and slow uploads last.
    const rank = ({ entry }: Held): number => (entry.edit?.data === null ? 0 : 1);
    const ready = waiting.filter((held) => !hasLocalPhotos(held)).sort((a, b) => rank(a) - rank(b));
    for (const batch of inBatches(ready)) await this.push(await this.readyToSend(batch));
    for (const held of waiting.filter(hasLocalPhotos)) {
      await this.uploadPhotos(held);
      await this.push(await this.readyToSend([held]));
    }
  }

  private async readyToSend(batch: Address[]): Promise<Sending[]> {
    const timed = await this.giveTimes(batch);
    // Asked last, since a record is held back before it is edited.
    const held = await this.heldBack();
    return timed.filter(({ id }) => !held.includes(id));
  }

  private giveTimes(batch: Address[]): Promise<Sending[]> {
    return this.replica.transact(async ({ store }) => {
      const sending: Sending[] = [];
      await store.update(batch, (entry, { collection, id }) => {
        if (hasLocalPhotos({ collection, id, entry })) return entry;
        const timed = withTime(entry, this.replica.parts.now(), this.offset);
        const version = sentVersion(timed);
        if (version) sending.push({ collection, id, version });
        return timed;
      });
      return sending;
    });
  }

  private async push(batch: Sending[]): Promise<void> {
    if (batch.length === 0) return;
    let results: ChangeResult[];
    try {
      const answer = await this.transport.push(
        batch.map(({ collection, id, version: { updatedAt, data } }) => ({
          ...{ collection: collection.name, id, data },
          updatedAt: new Date(updatedAt).toISOString(),
        }))
      );
      this.setClock(answer.serverTime);
      results = answer.results;
    } catch (error) {
      if (!objectsToContent(error)) throw error;
      if (batch.length > 1) {
        // Halving finds the change that spoils the request, and lets the others through.
        const half = Math.ceil(batch.length / 2);
        await this.push(batch.slice(0, half));
        return this.push(batch.slice(half));
      }
      results = [{ status: 'refused', code: error.code, message: error.message }];
    }
    const answered = batch.map((sending, index) => ({ ...sending, result: results[index] }));
    await this.replica.transact(({ store }) =>
      store.update(answered, (entry, { result, ...sending }) =>
        result ? withResult(entry, sending, result) : entry
      )
    );
  }

  private async uploadPhotos(held: Held): Promise<void> {
    const before = held.entry.edit?.data;
    const outcome = await this.transport.uploadPhotos(before).catch((error: unknown) => {
      if (objectsToContent(error)) return error;
      throw error;
    });
    await this.replica.transact(({ store }) =>
      store.update([held], (entry) => {
        if (!entry.edit || !sameData(entry.edit.data, before)) return entry;
        if (outcome instanceof Refusal) return withRefusal(entry, outcome.code, outcome.message);
        return { ...entry, edit: { ...entry.edit, data: outcome } };
      })
    );
  }

  // Taken on arrival, so a slow answer errs towards the past, which the server accepts.
  private setClock(serverTime: string): void {
    this.offset = Date.parse(serverTime) - this.replica.parts.now();
  }
}

function inBatches(waiting: Held[]): Held[][] {
  const batches: Held[][] = [];
  let bytes = Infinity;
  for (const held of waiting) {
    const size = byteLength(JSON.stringify(held.entry.edit?.data)) + ENVELOPE_BYTES;
    if (
      bytes + size > SYNC_LIMITS.batchBytes ||
      batches.at(-1)?.length === SYNC_LIMITS.batchChanges
    ) {
      batches.push([]);
      bytes = 0;
    }
    batches.at(-1)?.push(held);
    bytes += size;
  }
  return batches;
}
