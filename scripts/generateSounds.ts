/** Synthesizes the celebration sounds into assets/sounds. Run with `npx tsx`. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.7 * 32_767;
const ATTACK_SECONDS = 0.005;
const RELEASE_SECONDS = 0.03;
const C5_HERTZ = 523.25;

/** Each partial is a frequency ratio and an amplitude. */
// prettier-ignore
const TIMBRES = {
  marimba: [[1, 1], [4, 0.2]],
  bell: [[1, 1], [2, 0.35], [2.76, 0.15]],
  horn: [[1, 1], [2, 0.55], [3, 0.35], [4, 0.15]],
} satisfies Record<string, [number, number][]>;

interface Note {
  timbre: keyof typeof TIMBRES;
  semitonesAboveC5: number;
  startSeconds: number;
  durationSeconds: number;
}

/** Plays `pitches` at `intervalSeconds`. An interval of 0 makes a chord. */
function createPhrase(
  timbre: Note['timbre'],
  pitches: number[],
  { startSeconds = 0, intervalSeconds = 0, durationSeconds = 0.4 },
): Note[] {
  return pitches.map((semitonesAboveC5, index) => ({
    timbre,
    semitonesAboveC5,
    startSeconds: startSeconds + index * intervalSeconds,
    durationSeconds,
  }));
}

const SOUNDS: Record<string, Note[]> = {
  choreDone: createPhrase('marimba', [4, 12], { intervalSeconds: 0.09, durationSeconds: 0.3 }),
  approval: createPhrase('bell', [7, 12, 16], { intervalSeconds: 0.1, durationSeconds: 0.5 }),
  bonus: createPhrase('bell', [9, 12, 14, 16, 19, 21], { intervalSeconds: 0.06 }),
  gift: [
    ...createPhrase('marimba', [-5, -3, -5, -3], { intervalSeconds: 0.12, durationSeconds: 0.12 }),
    ...createPhrase('bell', [5, 9, 12, 17], { startSeconds: 0.6, intervalSeconds: 0.04 }),
  ],
  paidJob: [
    ...createPhrase('marimba', [0, 2, 4], { intervalSeconds: 0.07, durationSeconds: 0.08 }),
    ...createPhrase('bell', [16, 19], { startSeconds: 0.5, durationSeconds: 0.5 }),
  ],
  goal: [
    ...createPhrase('horn', [-5, 0, 2], { intervalSeconds: 0.13, durationSeconds: 0.14 }),
    ...createPhrase('horn', [-5, 4, 7], { startSeconds: 0.42, durationSeconds: 0.7 }),
  ],
  milestone: [
    ...createPhrase('marimba', [-10, -6, -3, 2, 6], { intervalSeconds: 0.1 }),
    ...createPhrase('horn', [2, 6, 9], { startSeconds: 0.55, durationSeconds: 0.55 }),
  ],
  payday: [
    ...createPhrase('bell', [19, 16, 21, 17, 24], { intervalSeconds: 0.14, durationSeconds: 0.2 }),
    ...createPhrase('horn', [0, 4, 7, 12], {
      startSeconds: 0.75,
      intervalSeconds: 0.08,
      durationSeconds: 0.6,
    }),
  ],
};

function calculateSample(note: Note, timeSeconds: number): number {
  const elapsedSeconds = timeSeconds - note.startSeconds;
  const remainingSeconds = note.durationSeconds - elapsedSeconds;
  if (elapsedSeconds < 0 || remainingSeconds < 0) return 0;
  const envelope =
    Math.min(1, elapsedSeconds / ATTACK_SECONDS, remainingSeconds / RELEASE_SECONDS) *
    Math.exp((-4 * elapsedSeconds) / note.durationSeconds);
  const phase = 2 * Math.PI * C5_HERTZ * 2 ** (note.semitonesAboveC5 / 12) * elapsedSeconds;
  const partials: [number, number][] = TIMBRES[note.timbre];
  return partials.reduce(
    (sum, [ratio, amplitude]) => sum + envelope * amplitude * Math.sin(ratio * phase),
    0,
  );
}

function renderNotes(notes: Note[]): number[] {
  const seconds = Math.max(...notes.map((note) => note.startSeconds + note.durationSeconds));
  const samples = Array.from({ length: Math.ceil(seconds * SAMPLE_RATE) }, (_, index) =>
    notes.reduce((sum, note) => sum + calculateSample(note, index / SAMPLE_RATE), 0),
  );
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

/** Encodes mono 16-bit PCM with the 44-byte RIFF header. */
function encodeWav(samples: number[]): Buffer {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(44 + dataSize);
  file.write('RIFF', 0);
  file.writeUInt32LE(36 + dataSize, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk.
  file.writeUInt16LE(1, 20); // PCM.
  file.writeUInt16LE(1, 22); // Channel count.
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, 44 + index * BYTES_PER_SAMPLE));
  return file;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, notes] of Object.entries(SOUNDS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(renderNotes(notes)));
}
