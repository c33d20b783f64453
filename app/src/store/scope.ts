import type { User } from '@meal-decider/core/accounts/user';
import { createStore, useStore, type StoreApi, type UseBoundStore } from 'zustand';

import type { Landing } from '~/navigation/landing';
import { once } from '~/utils/once';

export interface Session {
  user: User;
  token: string;
}

/** `expired` also stands for a changed password and a restored server; `revoked` is deliberate. */
export type SessionEnding = 'signedOut' | 'expired' | 'revoked' | 'deleted';

/** How a scope came about. The first one after the app opens has neither part. */
export interface Arrival {
  landing?: Landing;
  ended?: {
    reason: SessionEnding;
    accountId: string;
    /** The device could not be cleared. */ leftData?: boolean;
  };
}

/** Holds one wait at a time. */
export interface Timer {
  start(delayMs: number, action: () => unknown): void;
  stop(): void;
}

/**
 * The time for which one account, or nobody, has the app. It owns that person's screens, queries,
 * state, timers and listeners, and they all end with it.
 */
export class Scope {
  private readonly ending = new AbortController();
  private readonly stops: (() => unknown)[] = [];
  /** Aborts when the scope ends. */
  readonly signal = this.ending.signal;

  constructor(
    /** Counts up from 0. */
    readonly id: number,
    /** As it was when the scope began. `useSession` follows changes of the profile. */
    readonly session: Session | null,
    readonly arrival: Arrival = {}
  ) {}

  get hasEnded(): boolean {
    return this.signal.aborted;
  }

  onEnd(stop: () => unknown): void {
    if (this.hasEnded) stop();
    else this.stops.push(stop);
  }

  timer(): Timer {
    let waiting: ReturnType<typeof setTimeout> | undefined;
    const stop = (): void => clearTimeout(waiting);
    this.onEnd(stop);
    return {
      stop,
      start: (delayMs, action) => {
        stop();
        if (!this.hasEnded) waiting = setTimeout(action, delayMs);
      },
    };
  }

  /**
   * Settles as `work` does, unless the scope has ended by then. It then never settles, so that no
   * `then`, `catch` or `finally` of one person's action runs in the next person's scope.
   */
  guard<T>(work: Promise<T>): Promise<T> {
    return work.finally(() => this.hasEnded && new Promise(() => {}));
  }

  sleep(delayMs: number): Promise<void> {
    return this.guard(new Promise((resolve) => setTimeout(resolve, delayMs)));
  }

  end(): void {
    this.ending.abort();
    for (const stop of this.stops.splice(0)) stop();
    lifetime().setState({ isLive: !currentScope().hasEnded });
  }
}

const lifetime = once(() => createStore(() => ({ scope: new Scope(0, null), isLive: true })));

export function currentScope(): Scope {
  return lifetime().getState().scope;
}

export function beginScope(session: Session | null, arrival?: Arrival): void {
  currentScope().end();
  lifetime().setState({ scope: new Scope(currentScope().id + 1, session, arrival), isLive: true });
}

/** Returns the function that stops it. */
export function onNewScope(open: (scope: Scope) => void): () => void {
  return lifetime().subscribe(({ scope }, before) => scope !== before.scope && open(scope));
}

/** Null while the device changes hands. */
export function useLiveScope(): Scope | null {
  return useStore(lifetime(), ({ scope, isLive }) => (isLive ? scope : null));
}

/** A value of which each scope has its own, made when it is first needed. */
export function perScope<T>(make: (scope: Scope) => T): () => T {
  const values = new WeakMap<Scope, T>();
  return () => {
    const scope = currentScope();
    if (!values.has(scope)) values.set(scope, make(scope));
    return values.get(scope) as T;
  };
}

type ScopedStore<State> = UseBoundStore<StoreApi<State>>;

/** Like zustand's `create`, but each scope starts from the initial state. */
export function createScoped<State>(initial: (scope: Scope) => State): ScopedStore<State> {
  const store = perScope((scope) => createStore(() => initial(scope)));
  const api: StoreApi<State> = {
    getInitialState: () => store().getInitialState(),
    getState: () => store().getState(),
    setState: (change: Parameters<StoreApi<State>['setState']>[0] | Partial<State>) =>
      store().setState(change),
    subscribe: (listener) => store().subscribe(listener),
  };
  const useScoped = (select = (state: State): unknown => state): unknown => useStore(api, select);
  return Object.assign(useScoped, api) as ScopedStore<State>;
}
