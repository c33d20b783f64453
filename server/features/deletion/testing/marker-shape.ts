import type { DataPart } from '@meal-decider/core/deletion/parts';

import type { TestServer } from '../../../testing/server';

export interface MarkedPerson {
  id: string;
  email: string;
  handle: string;
  password: string;
  token: string;
  /** Unique to this person and to the feature's part. Put it in every text that they type. */
  marker: string;
  /** For a feature that fills several parts. */
  markerOf(part: DataPart): string;
}

export interface MarkerScene {
  /** The platform's test server, for what has no route. */
  server: TestServer;
  person: MarkedPerson;
  /** Three other accounts to follow, invite, report and so on. Each is `person` in its own turn. */
  others: [MarkedPerson, MarkedPerson, MarkedPerson];
  /** Calls `/api${path}` as someone and gives the answer's JSON. It throws unless that is a 2xx. */
  call(as: MarkedPerson, method: string, path: string, body?: unknown): Promise<any>; // eslint-disable-line @typescript-eslint/no-explicit-any
  /** Uploads a small photo and gives its URL. */
  uploadPhoto(as: MarkedPerson): Promise<string>;
}

/**
 * What `server/features/<name>/testing/marker.ts` exports as `fill`. It gives `person` at least
 * three rows in each of the feature's personal tables (one where an account can have only one).
 * It runs for each of 200 accounts, feature by feature in the registry's order, so keep it quick.
 */
export type FillMarker = (scene: MarkerScene) => Promise<void>;
