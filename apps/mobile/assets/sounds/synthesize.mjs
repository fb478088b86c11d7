// Writes the counter's sounds as 16-bit mono WAV files: `node assets/sounds/synthesize.mjs`.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_SIZE = 44;
const ATTACK_SECONDS = 0.001;
const PEAK_AMPLITUDE = 0.35 * 0x7fff;

/** Each sound is a sequence of notes: `[frequency in Hz, duration in seconds]`. */
const SOUNDS = {
  tap: [[1100, 0.04]],
  milestone: [[660, 0.2]],
  goal: [
    [660, 0.14],
    [880, 0.3],
  ],
};

/** Returns the samples of a sine wave that decays to silence within `duration`. */
function synthesizeNote([frequency, duration]) {
  return Array.from({ length: Math.round(duration * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const envelope = Math.min(time / ATTACK_SECONDS, 1) * Math.exp((-7 * time) / duration);
    return Math.round(PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequency * time));
  });
}

function encodeWav(samples) {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_SIZE + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk.
  wav.writeUInt16LE(1, 20); // PCM.
  wav.writeUInt16LE(1, 22); // Channel count.
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(sample, HEADER_SIZE + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

for (const [name, notes] of Object.entries(SOUNDS)) {
  writeFileSync(new URL(`${name}.wav`, import.meta.url), encodeWav(notes.flatMap(synthesizeNote)));
}
