import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { billing } from './billing';
import { circles } from './circles';
import { deletion } from './deletion';
import { groups } from './groups';
import { invitations } from './invitations';
import { media } from './media';
import { moderation } from './moderation';
import { places } from './places';
import { recipes } from './recipes';
import { social } from './social';
import { sync } from './sync';

/** Migrated first to last and erased last to first, so a table may refer to those before it. */
export const FEATURES: readonly Feature[] = [
  accounts,
  media,
  sync,
  billing,
  recipes,
  places,
  moderation,
  social,
  groups,
  circles,
  invitations,
  deletion,
];
