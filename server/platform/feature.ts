import type { Command } from 'commander';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Migration } from './database/migrate';
import type { Job } from './jobs/job';
import type { DataDeclaration } from './personal-data';
import type { Platform } from './platform';
import type { Settings } from './settings';

/** Fastify under /api, typed by each route's zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface CommandOptions {
  /** For a command that loads data, and so may run before the server's first start. */
  create?: boolean;
  /** For a command that follows a restore: the file store becomes the database's own. */
  adoptFiles?: boolean;
}

export interface CommandContext {
  settings(): Settings;
  features: readonly Feature[];
  /** Opens the database for the length of `work`. A server may be running beside it. */
  withPlatform<T>(work: (platform: Platform) => Promise<T>, options?: CommandOptions): Promise<T>;
}

export interface Feature {
  name: string;
  migrations?: readonly Migration[];
  /** Each route states `config: { access }` and its `schema`. */
  routes?(api: Api, platform: Platform): void | Promise<void>;
  /** Addresses outside /api that the web build alone does not answer. */
  pages?(web: FastifyInstance, platform: Platform): void;
  /** One entry for each of its tables and stores. */
  data?: readonly DataDeclaration[];
  jobs?: readonly Job[];
  commands?(program: Command, context: CommandContext): void;
  /** Runs after the migrations and before the server answers. */
  beforeServing?(platform: Platform): Promise<void>;
  /** Asked about the account that a dead token names. True makes its 401 `account_deleted`. */
  wasDeleted?(platform: Platform, userId: string): Promise<boolean>;
}
