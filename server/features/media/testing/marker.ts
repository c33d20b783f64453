import type { FillMarker } from '../../deletion/testing/marker-shape';

/** Uploads that are never posted. Other features upload the ones that they use. */
export const fill: FillMarker = async ({ person, uploadPhoto }) => {
  for (let photo = 0; photo < 3; photo += 1) await uploadPhoto(person);
};
