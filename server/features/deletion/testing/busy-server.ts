import { DATA_PARTS, type DataPart } from '@meal-decider/core/deletion/parts';

import { FEATURES } from '../..';
import type { Feature } from '../../../platform/feature';
import { serverForTest } from '../../../testing/fixtures';
import { storePhoto } from '../../media/photos';
import { plainPicture } from '../../media/testing/pictures';
import { personalDataOf } from '../declarations';
import { detailsMarked, newMarker } from './leaver';
import type { FillMarker, MarkerScene } from './marker-shape';

const fillers = import.meta.glob<FillMarker>('../../*/testing/marker.ts', {
  import: 'fill',
  eager: true,
});

function partFilledBy(feature: Feature): DataPart | undefined {
  // Its filler writes the tips that it then reports.
  if (feature.name === 'moderation') return 'places';
  return DATA_PARTS.find((part) => personalDataOf([feature]).some((data) => data.part === part));
}

/** A server whose accounts have used every feature, each with the next three. It takes seven. */
export async function busyServer(accounts: number) {
  const server = await serverForTest({ runJobs: false });
  const people = [];
  for (let index = 0; index < accounts; index += 1) {
    const marker = newMarker();
    const markerOf = (part: DataPart) => `${marker}_${DATA_PARTS.indexOf(part)}`;
    people.push({
      ...(await server.signUp(detailsMarked(marker))),
      marker,
      markerOf,
      handle: marker,
    });
  }
  const jpeg = await plainPicture().jpeg().toBuffer();
  const tools: Pick<MarkerScene, 'server' | 'call' | 'uploadPhoto'> = {
    server,
    async call(as, method, path, body) {
      const answer = await server.as(as.token).call(method, path, body);
      if (answer.status < 300) return answer.body;
      throw new Error(`${method} ${path} answered ${answer.status}: ${answer.body.message}`);
    },
    uploadPhoto(as) {
      // Bytes after a JPEG's end are ignored by viewers, and let the file be found by its marker.
      const marked = Buffer.concat([jpeg, Buffer.from(as.marker)]);
      return storePhoto(server.platform, as.id, { full: marked, thumbnail: marked });
    },
  };
  for (const feature of FEATURES) {
    const part = partFilledBy(feature);
    const cast = people.map((each) => (part ? { ...each, marker: each.markerOf(part) } : each));
    for (const [index, person] of cast.entries()) {
      const others = [1, 2, 3].map((step) => cast[(index + step) % accounts]);
      await fillers[`../../${feature.name}/testing/marker.ts`]?.({ ...tools, person, others });
    }
  }
  return { server, people };
}
