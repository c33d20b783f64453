import { createScoped } from '~/store/scope';

/** From sync's latest answer. It changes when any of the person's spins or circles does. */
export const useTonightHint = createScoped<{ hint?: string }>(() => ({}));
