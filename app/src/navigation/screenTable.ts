import type { PathConfig, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { StackParams, TabParams } from './params';

type AllParams = StackParams & TabParams;

export interface ScreenProps<Name extends keyof AllParams> {
  route: RouteProp<AllParams, Name>;
}

export interface ScreenEntry<Name extends keyof AllParams> {
  component: ComponentType<ScreenProps<Name>>;
  /** Its web address and deep link. */
  link: string | Pick<PathConfig<object>, 'path' | 'parse' | 'stringify' | 'alias'>;
}

/** A feature's screens by route name. */
export type ScreenTable<Params> = { [Name in keyof Params & keyof AllParams]: ScreenEntry<Name> };
