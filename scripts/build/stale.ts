import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { ROOT } from '../paths';

export interface BuildStep {
  /** Files and folders, from the root. */
  inputs: string[];
  /** The folder that the step fills. */
  output: string;
  variant?: string;
  run: () => Promise<void>;
}

const NOT_SOURCE = /\.test\.tsx?$|[\\/]testing[\\/]/;

export function filesUnder(entry: string): string[] {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .sort()
    .flatMap((name) => filesUnder(path.join(entry, name)));
}

function fingerprintOf({ inputs, variant = '' }: BuildStep): string {
  const hash = createHash('sha256').update(variant);
  for (const file of inputs.flatMap((input) => filesUnder(path.join(ROOT, input)))) {
    const name = path.relative(ROOT, file);
    if (!NOT_SOURCE.test(name)) hash.update(name).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export async function buildIfStale(name: string, step: BuildStep): Promise<void> {
  const stamp = path.join(ROOT, '.cache', `${name}.stamp`);
  const fingerprint = fingerprintOf(step);
  const isFresh =
    existsSync(step.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint;
  if (isFresh) return;

  console.error(`Building the ${name}…`);
  rmSync(stamp, { force: true });
  rmSync(step.output, { recursive: true, force: true });
  mkdirSync(step.output, { recursive: true });
  await step.run();
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, fingerprint);
}
