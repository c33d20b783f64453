import type { User } from '@meal-decider/core/accounts/user';
import { randomBytes } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, and otherwise a Buffer. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

/** Calls the API over HTTP. Paths leave out `/api`. A body is sent as JSON unless it is FormData. */
export function clientOf(url: string, token?: string) {
  async function call(method: string, path: string, body?: unknown, headers = {}): Promise<Answer> {
    const asJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: asJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(asJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }
  return {
    call,
    get: (path: string) => call('GET', path),
    post: (path: string, body?: unknown) => call('POST', path, body),
    put: (path: string, body?: unknown) => call('PUT', path, body),
    patch: (path: string, body?: unknown) => call('PATCH', path, body),
    delete: (path: string, body?: unknown) => call('DELETE', path, body),
  };
}

export type Client = ReturnType<typeof clientOf>;
export type Account = Client & {
  id: string;
  user: User;
  token: string;
  email: string;
  password: string;
};

export interface Details {
  email?: string;
  displayName?: string;
  handle?: string;
  password?: string;
}

export function detailsFor(given: Details = {}) {
  const tag = randomBytes(5).toString('hex');
  return { email: `${tag}@example.com`, displayName: `Eater ${tag}`, password: PASSWORD, ...given };
}

export function accountAt(
  url: string,
  { user, token }: { user: User; token: string },
  password = PASSWORD
): Account {
  return { ...clientOf(url, token), id: user.id, email: user.email, user, token, password };
}

/** Signs up through the API, which needs a server without SMTP. */
export async function signUpAt(url: string, given?: Details): Promise<Account> {
  const details = detailsFor(given);
  const { status, body } = await clientOf(url).post('/auth/register', details);
  if (status !== 200) throw new Error(`Sign-up answered ${status}: ${JSON.stringify(body)}`);
  return accountAt(url, body, details.password);
}
