import { NOBODY, PERSONAL } from '@meal-decider/core/sync/ownership';

import { currentScope, perScope } from '~/store/scope';

import { backend } from './device';

export type StorageChange =
  | { type: 'records'; collections: string[]; queue: boolean }
  | { type: 'value'; key: string }
  /** A part of the account was erased. */
  | { type: 'erased' }
  /** Anything may have changed, in any share. */
  | { type: 'everything' }
  | { type: 'unreadable' };

interface Message {
  change: StorageChange;
  /** Whose share changed. Left out for what is about the whole device. */
  owner?: string;
}

type Listener = (change: StorageChange) => unknown;

const listeners = perScope(() => new Set<Listener>());

export const currentOwner = (): string => currentScope().session?.user.id ?? NOBODY;

/** Hears of changes to this scope's storage, from any tab, until the scope ends or it is stopped. */
export function onStorageChange(listener: Listener): () => void {
  const own = listeners().add(listener);
  return () => own.delete(listener);
}

async function deliver({ change, owner = currentOwner() }: Message): Promise<void> {
  if (currentScope().hasEnded || owner !== currentOwner()) return;
  await Promise.all([...listeners()].map((listener) => listener(change)));
}

/** Resolves once this tab's listeners have caught up. */
export function announce(change: StorageChange): Promise<void> {
  const isShared =
    change.type === 'everything' || (change.type === 'value' && !change.key.startsWith(PERSONAL));
  const message: Message = { change, owner: isShared ? undefined : currentOwner() };
  backend().tellOtherTabs(message);
  return deliver(message);
}

/** Returns the function that stops it. */
export function hearOtherTabs(onFailure: (error: unknown) => void): () => void {
  const hear = (message: Message): void => void deliver(message).catch(onFailure);
  return backend().hearOtherTabs(hear, () => hear({ change: { type: 'everything' } }));
}
