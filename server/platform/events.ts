import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import pg from 'pg';

import { postgresConfig } from './database/postgres';
import type { Db } from './database/tables';
import { afterCommit } from './database/transactions';
import { SECOND } from './durations';
import type { Logger } from './log';

const CHANNEL = 'meal_decider';
const RECONNECT_MS = SECOND / 2;

/**
 * Tells every server that something changed. An event is a hint to read again: it carries no data,
 * may come twice, and on SQLite does not leave the process. Subscribe first, then read.
 */
export class ChangeEvents {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private readonly origin = randomUUID();
  private listener?: pg.Client;
  private reconnect?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly postgresUrl: string | undefined,
    private readonly log: Logger
  ) {}

  /** Inside a transaction, the events go out when it commits. */
  async publish(db: Db, ...topics: string[]): Promise<void> {
    if (this.postgresUrl) {
      const payloads = topics.map((topic) => this.origin + topic);
      await sql`select pg_notify(${CHANNEL}, unnest(${payloads}::text[]))`.execute(db);
    }
    afterCommit(db, () => topics.forEach((topic) => this.emitter.emit(topic)));
  }

  /** Returns the function that ends the subscription. */
  subscribe(topic: string, onChange: () => void): () => void {
    this.emitter.on(topic, onChange);
    return () => void this.emitter.off(topic, onChange);
  }

  /** Starts to hear the other servers, and keeps doing so across outages. */
  async listen(): Promise<void> {
    if (!this.postgresUrl || this.closed) return;
    const client = new pg.Client(postgresConfig(this.postgresUrl));
    this.listener = client;
    client.on('error', (err) => this.log.warn({ err }, 'change events were interrupted'));
    client.on('end', () => {
      if (!this.closed) this.reconnect = setTimeout(() => void this.listen(), RECONNECT_MS);
    });
    client.on('notification', ({ payload = '' }) => {
      if (!payload.startsWith(this.origin)) this.emitter.emit(payload.slice(this.origin.length));
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      // Anything may have changed while nobody listened.
      for (const topic of this.emitter.eventNames()) this.emitter.emit(topic);
    } catch {
      await client.end();
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.reconnect);
    await this.listener?.end();
  }
}
