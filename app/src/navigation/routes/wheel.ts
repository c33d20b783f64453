import { StillToCome } from '~/screens/StillToCome';

import type { ScreenEntry } from '../screenTable';

export const wheelTab: ScreenEntry<'Wheel'> = { component: StillToCome, link: '' };
