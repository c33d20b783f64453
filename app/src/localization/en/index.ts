import { accounts } from './accounts';
import { billing } from './billing';
import { budget } from './budget';
import { circles } from './circles';
import { deletion } from './deletion';
import { groups } from './groups';
import { invitation } from './invitation';
import { kit } from './kit';
import { moderation } from './moderation';
import { photos } from './photos';
import { picker } from './picker';
import { places } from './places';
import { planner } from './planner';
import { recipes } from './recipes';
import { settings } from './settings';
import { shell } from './shell';
import { social } from './social';
import { sync } from './sync';
import { wheel } from './wheel';

export const en = {
  accounts,
  billing,
  budget,
  circles,
  deletion,
  groups,
  invitation,
  kit,
  moderation,
  photos,
  picker,
  places,
  planner,
  recipes,
  settings,
  shell,
  social,
  sync,
  wheel,
};
