import { secrets } from './secrets';

const CURRENT = 'session-token';
const RETIRED = 'retired-tokens';

export const tokenVault = {
  read: (): Promise<string | null> => secrets.get(CURRENT),
  write: (token: string): Promise<void> => secrets.set(CURRENT, token),
  erase: (): Promise<void> => secrets.remove(CURRENT),
};

/** The sign-ins that have ended here, and that the server has yet to hear of. */
export async function retiredTokens(): Promise<string[]> {
  return (await secrets.get(RETIRED))?.split(' ') ?? [];
}

function keepRetired(tokens: string[]): Promise<void> {
  return tokens.length > 0 ? secrets.set(RETIRED, tokens.join(' ')) : secrets.remove(RETIRED);
}

export async function retireToken(token: string): Promise<void> {
  await keepRetired([...(await retiredTokens()), token]);
}

export async function forgetRetired(token: string): Promise<void> {
  await keepRetired((await retiredTokens()).filter((other) => other !== token));
}
