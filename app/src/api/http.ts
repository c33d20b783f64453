import { Refusal, refusalSchema } from '@meal-decider/core/common/refusal';
import {
  create,
  isAxiosError,
  isCancel,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { currentScope, type Scope, type SessionEnding } from '~/store/scope';
import { endSession } from '~/store/session';
import { NoConnectionError } from '~/utils/failure';
import { serverUrl } from '~/utils/serverUrl';

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** The scope that made the call. */
    scope?: Scope;
  }
}

const TIMEOUT_MS = 15_000;
const ENDINGS: Record<string, SessionEnding> = {
  account_deleted: 'deleted',
  device_signed_out: 'revoked',
};

/** For a call that may be made as a browser closes the page, which would cancel it. */
export const OUTLASTING_THE_PAGE: AxiosRequestConfig =
  Platform.OS === 'web' ? { adapter: 'fetch', fetchOptions: { keepalive: true } } : {};

const bearerOf = (scope?: Scope): string | null =>
  scope?.session ? `Bearer ${scope.session.token}` : null;

async function refusalIn({ status, data, config }: AxiosResponse): Promise<Refusal> {
  const { data: refusal } = refusalSchema.safeParse(data);
  const { scope, headers } = config;
  if (status === 401 && refusal && !scope?.hasEnded && headers.Authorization === bearerOf(scope)) {
    await endSession(ENDINGS[refusal.code] ?? 'expired');
  }
  const message = t(status >= 500 ? 'sync:serverTrouble' : 'kit:failedMessage');
  return new Refusal(status, refusal?.code ?? 'unexpected', refusal?.message ?? message);
}

async function fail(error: unknown): Promise<never> {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  throw error.response ? await refusalIn(error.response) : new NoConnectionError();
}

function createClient(): AxiosInstance {
  const client = create({ baseURL: serverUrl('/api'), timeout: TIMEOUT_MS });
  // Synchronous, so that a call belongs to the scope that made it.
  client.interceptors.request.use(
    (request) => {
      request.scope = currentScope();
      request.signal ??= request.scope.signal;
      request.headers.Authorization ??= bearerOf(request.scope);
      return request;
    },
    null,
    { synchronous: true }
  );
  client.interceptors.response.use(
    (response) => response.config.scope?.guard(Promise.resolve(response)) ?? response,
    (error: unknown) => {
      const scope = isAxiosError(error) ? error.config?.scope : undefined;
      return scope?.guard(fail(error)) ?? fail(error);
    }
  );
  return client;
}

/**
 * The one HTTP client. A call rejects with a `Refusal` or a `NoConnectionError`, and never settles
 * once its scope has ended.
 */
export const http = createClient();
