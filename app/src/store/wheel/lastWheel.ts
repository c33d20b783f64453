import * as z from '@meal-decider/core/z';

import { defineStore } from '~/services/storage';

export const lastWheel = defineStore({
  name: 'lastWheel',
  holds: 'Which wheel was open last, so that it opens again.',
  keptUntil: 'signOut',
  schema: z.string(),
});
