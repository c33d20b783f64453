import { Refusal } from '@meal-decider/core/common/refusal';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { unescape } from 'node:querystring';

const RECIPE_FILE = /\.(jsonld|json)$/i;
const PICTURE_FILE = /\.(jpe?g|png|webp)$/i;
const MAX_FILE_MEGABYTES = 100;

export interface RecipeFile {
  path: string;
  /** The picture that an address in the file stands for, if it lies beside the file. */
  pictureFor(address: string): string | undefined;
  /** The pictures that are named like the file, such as soup.jpg for soup.jsonld. */
  namesakes: string[];
}

const keyOf = (name: string): string => name.normalize('NFC').toLowerCase();

/** Where an address may lie: at its whole path, if that is relative, or under its last part. */
function namesIn(address: string): string[] {
  const [written = ''] = address.trim().replaceAll('\\', '/').split(/[?#]/);
  return [written, unescape(written)].flatMap((name) => [
    path.posix.normalize(name),
    path.posix.basename(name),
  ]);
}

/** A recipe file, or all of those under a folder, in name order. */
export async function findRecipeFiles(target: string): Promise<RecipeFile[]> {
  const isFolder = (await stat(target)).isDirectory();
  const folder = path.resolve(isFolder ? target : path.dirname(target));
  // Only listed files are ever opened, so an address cannot lead out of the folder, nor can a link.
  const files = (await readdir(folder, { recursive: isFolder, withFileTypes: true }))
    .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
  const pictures = new Map(
    files.filter((file) => PICTURE_FILE.test(file)).map((file) => [keyOf(file), file])
  );
  const sources = isFolder
    ? files.filter((file) => RECIPE_FILE.test(file))
    : [path.resolve(target)];

  return sources.map((file) => {
    const { dir, name: stem } = path.parse(file);
    const beside = (names: string[]): string[] =>
      names.flatMap((name) => pictures.get(keyOf(path.join(dir, name))) ?? []);
    return {
      path: file,
      pictureFor: (address) => beside(namesIn(address))[0],
      namesakes: beside(['jpg', 'jpeg', 'png', 'webp'].map((ending) => `${stem}.${ending}`)),
    };
  });
}

export async function readAtMost(file: string, megabytes: number): Promise<Buffer> {
  if ((await stat(file)).size > megabytes * 2 ** 20) {
    throw new Refusal(413, 'too_large', `it is over ${megabytes} MB`);
  }
  return readFile(file);
}

export async function readText(file: string): Promise<string> {
  const bytes = await readAtMost(file, MAX_FILE_MEGABYTES);
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}
