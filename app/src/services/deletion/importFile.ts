import { getDocumentAsync } from 'expo-document-picker';

import { currentScope } from '~/store/scope';

export interface PickedZip {
  name: string;
  bytes: number;
  formPart: Blob;
}

// Systems disagree on a zip's type, and the server says what is wrong with any other file.
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

/** Undefined if the person chose nothing. */
export async function pickZip(): Promise<PickedZip | undefined> {
  const picking = getDocumentAsync({ type: ZIP_TYPES, base64: false });
  const [picked] = (await currentScope().guard(picking)).assets ?? [];
  if (!picked) return undefined;
  const { uri, name, size = 0, file } = picked;
  // A browser gives the file itself. React Native's FormData streams one that is described so.
  const formPart =
    file ?? ({ uri, name: 'import.zip', type: 'application/zip' } as unknown as Blob);
  return { name, bytes: size, formPart };
}
