import type { Recipe } from '@meal-decider/core/recipes/recipe';
import path from 'node:path';

import type { Platform } from '../../../platform/platform';
import { OperatorError } from '../../../platform/settings';
import { storeImported } from '../queries';
import { findRecipeFiles, readText } from './files';
import { withStoredPictures } from './pictures';
import { readRecipes, type ReadRecipe, type SkippedRecipe } from './read-recipe';

const BATCH_RECIPES = 200;

export interface ImportTally {
  added: number;
  updated: number;
  skipped: number;
}

/** A file's recipes, or the reason why it has none. */
async function readFrom(file: string): Promise<(ReadRecipe | SkippedRecipe)[] | string> {
  try {
    const found = readRecipes(await readText(file), path.basename(file));
    return found.length > 0 ? found : 'it holds no schema.org Recipe';
  } catch (error) {
    return `it cannot be read as UTF-8 JSON (${(error as Error).message})`;
  }
}

/** Says a line for each thing that is skipped, assumed or left out. */
export async function importRecipes(
  platform: Platform,
  target: string,
  say: (line: string) => void
): Promise<ImportTally> {
  const files = await findRecipeFiles(target).catch((error: Error) => {
    throw new OperatorError(`${target} cannot be opened (${error.message}).`);
  });
  if (files.length === 0) throw new OperatorError(`${target} holds no .jsonld or .json file.`);

  const tally = { added: 0, updated: 0, skipped: 0 };
  const seen = new Set<string>();
  let batch: Recipe[] = [];

  function skip(what: string, reason: string): void {
    tally.skipped += 1;
    say(`Skipped ${what}: ${reason}`);
  }

  async function flush(): Promise<void> {
    if (batch.length === 0) return;
    const added = await platform.transact((trx) => storeImported(trx, batch));
    tally.added += added;
    tally.updated += batch.length - added;
    batch = [];
  }

  for (const file of files) {
    const name = path.relative(target, file.path) || path.basename(file.path);
    const found = await readFrom(file.path);
    if (typeof found === 'string') {
      skip(name, found);
      continue;
    }
    // A picture that is named like the file cannot stand for several recipes.
    const beside = found.length === 1 ? file : { ...file, namesakes: [] };
    for (const read of found) {
      const what = `“${'reason' in read ? read.title : read.recipe.title}” in ${name}`;
      const note = (text: string): void => say(`Note on ${what}: ${text}`);
      if ('reason' in read) {
        skip(what, read.reason);
      } else if (seen.has(read.recipe.id)) {
        skip(what, 'a recipe with the same name and source came before it');
      } else {
        seen.add(read.recipe.id);
        read.notes.forEach(note);
        batch.push(await withStoredPictures(platform, read.recipe, beside, note));
        if (batch.length === BATCH_RECIPES) await flush();
      }
    }
  }
  await flush();
  return tally;
}
