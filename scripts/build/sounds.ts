import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { GENERATED } from '../paths';

const SAMPLE_RATE = 16_000;
const FADE_SECONDS = 0.004;

/** A struck note, which dies away. */
interface Strike {
  hertz: number;
  /** Seconds. */
  at: number;
  halfLife: number;
  volume: number;
}

const TICK: Strike[] = [
  { hertz: 1250, at: 0, halfLife: 0.004, volume: 0.35 },
  { hertz: 2900, at: 0, halfLife: 0.002, volume: 0.2 },
];
// C major, upwards; each note has a faint octave, as a bell does.
const CHIME: Strike[] = [523.25, 659.25, 783.99, 1046.5].flatMap((hertz, nth) => [
  { hertz, at: nth * 0.075, halfLife: 0.09, volume: 0.22 },
  { hertz: hertz * 2, at: nth * 0.075, halfLife: 0.05, volume: 0.06 },
]);

function levelAt(time: number, { hertz, at, halfLife, volume }: Strike): number {
  const age = time - at;
  return age < 0 ? 0 : volume * 0.5 ** (age / halfLife) * Math.sin(2 * Math.PI * hertz * age);
}

/** A WAV file of 16-bit mono samples. */
function toWave(strikes: Strike[], seconds: number): Buffer {
  const samples = Buffer.alloc(2 * Math.round(seconds * SAMPLE_RATE));
  for (let nth = 0; nth < samples.length / 2; nth += 1) {
    const time = nth / SAMPLE_RATE;
    const level = strikes.reduce((sum, strike) => sum + levelAt(time, strike), 0);
    const fade = Math.min(1, (seconds - time) / FADE_SECONDS);
    samples.writeInt16LE(Math.round(level * fade * 0x7fff), 2 * nth);
  }
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(header.length - 8 + samples.length, 4);
  header.writeUInt32LE(16, 16); // The size of the format,
  header.writeUInt16LE(1, 20); // which is PCM,
  header.writeUInt16LE(1, 22); // in one channel.
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(2 * SAMPLE_RATE, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

export async function makeSounds(): Promise<void> {
  await writeFile(path.join(GENERATED, 'tick.wav'), toWave(TICK, 0.035));
  await writeFile(path.join(GENERATED, 'chime.wav'), toWave(CHIME, 0.75));
}
