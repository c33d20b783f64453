import { Refusal, refusalSchema } from '@meal-decider/core/common/refusal';
import { create, isAxiosError, isCancel } from 'axios';
import { t } from 'i18next';

import { endSession, useSession } from '~/store/session';
import { NoConnectionError } from '~/utils/failure';
import { serverUrl } from '~/utils/serverUrl';

const TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

const bearer = (): string | null => {
  const { token } = useSession.getState();
  return token && `Bearer ${token}`;
};

/** The one HTTP client. A call rejects with a `Refusal`, or a `NoConnectionError`. */
export const http = create({ baseURL: serverUrl('/api'), timeout: TIMEOUT_MS });

// Synchronous, so that a call carries the token of the account that made it.
http.interceptors.request.use(
  (request) => {
    request.headers.Authorization ??= bearer();
    return request;
  },
  null,
  { synchronous: true }
);

http.interceptors.response.use(null, async (error: unknown) => {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  if (!error.response) throw new NoConnectionError();

  const { status, data, config } = error.response;
  const { data: refusal } = refusalSchema.safeParse(data);
  if (!refusal && GATEWAY_STATUSES.includes(status)) throw new NoConnectionError();
  if (status === 401 && refusal && config.headers.Authorization === bearer()) {
    await endSession(refusal.code === 'account_deleted' ? 'deleted' : 'expired');
  }
  throw new Refusal(
    status,
    refusal?.code ?? 'unexpected',
    refusal?.message ?? t('kit:failedMessage')
  );
});
