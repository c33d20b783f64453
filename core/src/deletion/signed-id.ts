/**
 * A token reads `<account id>.<secret>.<signature>`. Without its secret it opens nothing, but still
 * shows that its holder once signed in to the account, and so may be told of its deletion.
 */
export function signedIdIn(token: string): string {
  const [accountId, , signature] = token.split('.');
  return [accountId, signature].join('.');
}
