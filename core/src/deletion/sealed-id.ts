/**
 * A token reads `<account id>.<secret>.<seal>`. Without its secret it opens nothing, but still
 * shows that its holder once signed in to the account, and so may be told of its deletion.
 */
export function sealedIdIn(token: string): string {
  const [accountId, , seal] = token.split('.');
  return [accountId, seal].join('.');
}
