// Phones have no JIT, so waves come from tables and whatever is slow to compute
// changes only once a block.
import { LOWEST_HZ, frequencyOf } from "./plan.js";

export const RATE = 22_050;
export const BLOCK = 32;

const TABLE_SIZE = 2048;
const HISS_SIZE = 16_384;
const FADE_SECONDS = 0.01;
const TONE_RMS = 0.25;
const HISS_RMS = 0.019;
const HISS_HZ = 3000;
const FLUTTER_HZ = 12;
const TURN = 2 * Math.PI;

const HARMONICS = { plain: [1, 0.4, 0.2], hollow: [1, 0, 0.5] };

const blip = (from, seconds, more) => ({
  from,
  to: from,
  seconds,
  delay: 0,
  peak: 0.2,
  ...more,
});

const CUES = {
  zero: [blip(2600, 0.025)],
  maximum: [blip(2200, 0.06, { to: 3300 })],
  minimum: [blip(3300, 0.06, { to: 2200 })],
  intersection: [blip(2600, 0.025), blip(3300, 0.025, { delay: 0.06 })],
  yAxis: [blip(500, 0.02)],
  tick: [blip(1000, 0.008, { peak: 0.08 })],
};

const withUnitRms = (samples) => {
  const rms = Math.sqrt(
    samples.reduce((total, value) => total + value * value, 0) / samples.length,
  );
  return samples.map((value) => value / rms);
};

const makeWave = (harmonics) =>
  withUnitRms(
    new Float32Array(TABLE_SIZE).map((_, i) =>
      harmonics.reduce(
        (total, weight, k) =>
          total + weight * Math.sin((TURN * (k + 1) * i) / TABLE_SIZE),
        0,
      ),
    ),
  );

/** Seeded noise through a two-pole band-pass filter. */
const makeHiss = () => {
  const radius = 0.82;
  const feedback = 2 * radius * Math.cos((TURN * HISS_HZ) / RATE);
  const hiss = new Float32Array(HISS_SIZE);
  let seed = 1;
  let older = 0;
  let old = 0;
  for (let i = 0; i < HISS_SIZE; i++) {
    seed = (seed * 48_271) % 2_147_483_647;
    const noise = seed / 2_147_483_647 - 0.5;
    const next = noise + feedback * old - radius * radius * older;
    hiss[i] = next - older;
    older = old;
    old = next;
  }
  return withUnitRms(hiss);
};

const tables = {};

const tableOf = (name) =>
  (tables[name] ??= name === "hiss" ? makeHiss() : makeWave(HARMONICS[name]));

/** The level falls 3 dB an octave, since high tones sound louder. */
const levelOf = (height, time) => {
  const level = TONE_RMS * Math.sqrt(LOWEST_HZ / frequencyOf(height));
  if (height >= 0 && height <= 1) return level;
  return level * 0.5 * (1 + 0.6 * Math.sin(TURN * FLUTTER_HZ * time));
};

const addHiss = (mono, start, from, to) => {
  const hiss = tableOf("hiss");
  const change = (to - from) / BLOCK;
  let level = from;
  for (let i = start, end = start + BLOCK; i < end; i++)
    mono[i] += hiss[i & (HISS_SIZE - 1)] * (level += change);
};

/** One unbroken tone through `points`, with one continuous phase. */
const addStroke = (mono, points, wave) => {
  const [firstBlock, endBlock] = [points[0], points[points.length - 1]].map(
    ({ time }) => Math.round((time * RATE) / BLOCK),
  );
  const fadeBlocks = (FADE_SECONDS * RATE) / BLOCK;
  let index = 1;
  let phase = 0;
  let level = 0;
  let hissShare = 0;
  let hissLevel = 0;
  for (let block = firstBlock; block < endBlock; block++) {
    const start = block * BLOCK;
    const time = (start + BLOCK / 2) / RATE;
    while (index < points.length - 1 && points[index].time < time) index++;
    const from = points[index - 1];
    const to = points[index];
    const along = Math.min(1, (time - from.time) / (to.time - from.time));
    const height = from.height + (to.height - from.height) * Math.max(0, along);
    const blocksFromEdge = Math.min(
      block - firstBlock + 1,
      endBlock - block - 1,
    );
    const fade = Math.min(1, blocksFromEdge / fadeBlocks);

    const step = (frequencyOf(height) * TABLE_SIZE) / RATE;
    const change = (fade * levelOf(height, time) - level) / BLOCK;
    for (let i = start, end = start + BLOCK; i < end; i++)
      mono[i] += wave[(phase += step) & (TABLE_SIZE - 1)] * (level += change);

    const isNegative = from.sign + to.sign < 0;
    hissShare += (isNegative ? 1 : -1) / fadeBlocks;
    hissShare = Math.min(1, Math.max(0, hissShare));
    const nextHissLevel = HISS_RMS * fade * hissShare;
    if (hissLevel || nextHissLevel)
      addHiss(mono, start, hissLevel, nextHissLevel);
    hissLevel = nextHissLevel;
  }
};

const addBlip = (mono, time, { from, to, seconds, delay, peak }) => {
  const start = Math.round((time + delay) * RATE);
  const length = Math.round(seconds * RATE);
  let phase = 0;
  for (let i = 0; i < length && start + i < mono.length; i++) {
    const along = i / length;
    phase += (TURN * (from + (to - from) * along)) / RATE;
    mono[start + i] += peak * Math.sin(Math.PI * along) ** 2 * Math.sin(phase);
  }
};

/** The samples of a plan, in a whole number of blocks. */
export const synthesise = ({ duration, timbre, strokes, cues }) => {
  const mono = new Float32Array(Math.ceil((duration * RATE) / BLOCK) * BLOCK);
  for (const stroke of strokes) addStroke(mono, stroke, tableOf(timbre));
  for (const { kind, time } of cues)
    for (const part of CUES[kind]) addBlip(mono, time, part);
  return mono;
};
