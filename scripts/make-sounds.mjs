// Synthesises the app's sounds into assets/sounds.
import fs from "node:fs";

const RATE = 16_000;
const wave = (hertz, time) => Math.sin(2 * Math.PI * hertz * time);
const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Something struck: partials of [hertz, loudness] that die away at `decay` a second. */
const struck = (partials, decay) => (time) =>
  Math.exp(-decay * time) *
  Math.min(1, time * 2000) *
  sum(partials.map(([hertz, loudness]) => loudness * wave(hertz, time)));

/** A muted trumpet's note. */
const blown = (hertz, start, length) => (time) => {
  const into = time - start;
  if (into < 0 || into > length) return 0;
  const envelope = Math.min(1, into * 60, (length - into) * 18);
  const wobbling = into + 0.00012 * wave(6.5, into);
  return (
    0.22 *
    envelope *
    sum([1, 0.7, 0.6, 0.35, 0.2].map((loudness, n) => loudness * wave(hertz * (n + 1), wobbling)))
  );
};

const [G4, C5, E5, G5, C6] = [392, 523.25, 659.25, 783.99, 1046.5];
const together =
  (notes, loudness = 1) =>
  (time) =>
    loudness * sum(notes.map((note) => note(time)));

const RUN_UP = [blown(G4, 0, 0.11), blown(C5, 0.12, 0.11), blown(E5, 0.24, 0.11)];
const FLOURISH = [
  blown(G5, 0.36, 0.22),
  blown(E5, 0.6, 0.11),
  ...[E5, G5].flatMap((hertz) => [blown(hertz, 0.72, 0.3), blown(hertz, 1.08, 0.1), blown(hertz, 1.2, 0.1)]),
  ...[E5, G5, C6].map((hertz) => blown(hertz, 1.32, 0.66)),
];

const SOUNDS = {
  ratchet: [
    0.05,
    struck(
      [
        [420, 0.3],
        [1730, 0.25],
        [3110, 0.2],
      ],
      110,
    ),
  ],
  tick: [
    0.04,
    struck(
      [
        [1050, 0.35],
        [2480, 0.15],
      ],
      150,
    ),
  ],
  bell: [
    0.8,
    struck(
      [
        [1318.5, 0.4],
        [2652, 0.16],
        [3640, 0.09],
      ],
      6.5,
    ),
  ],
  fanfare: [0.8, together([...RUN_UP, blown(G5, 0.36, 0.42)])],
  // Softer, so that its chords do not clip.
  longFanfare: [2, together([...RUN_UP, ...FLOURISH], 0.65)],
};

function wavFile(seconds, sampleAt) {
  const count = Math.round(seconds * RATE);
  const file = Buffer.alloc(44 + count * 2);
  file.write("RIFF....WAVEfmt ");
  file.writeUInt32LE(file.length - 8, 4);
  // The format chunk: its length; PCM and mono; samples and bytes a second; 2 bytes and 16 bits a sample.
  [16, 0x0001_0001, RATE, RATE * 2, 0x0010_0002].forEach((word, index) =>
    file.writeUInt32LE(word, 16 + index * 4),
  );
  file.write("data", 36);
  file.writeUInt32LE(count * 2, 40);
  for (let n = 0; n < count; n++) file.writeInt16LE(Math.round(sampleAt(n / RATE) * 32767), 44 + n * 2);
  return file;
}

fs.mkdirSync("assets/sounds", { recursive: true });
for (const [name, [seconds, sampleAt]] of Object.entries(SOUNDS)) {
  fs.writeFileSync(`assets/sounds/${name}.wav`, wavFile(seconds, sampleAt));
}
