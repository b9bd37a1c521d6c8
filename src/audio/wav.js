import { shareAt } from "./plan.js";
import { BLOCK, RATE, synthesise } from "./synthesise.js";

export const VOLUMES = { 1: 0.15, 2: 0.3, 3: 0.55, 4: 1, 5: 1.35 };
export const USUAL_VOLUME = 4;

// Never fully to one side, so that one earbud is enough.
const WIDEST_PAN = 0.7;
const HEADER_BYTES = 44;
const FRAME_BYTES = 4;
const FULL_SCALE = 32767;

const writeHeader = (buffer) => {
  const view = new DataView(buffer);
  const tag = (at, text) =>
    [...text].forEach((letter, i) =>
      view.setUint8(at + i, letter.charCodeAt(0)),
    );
  tag(0, "RIFF");
  view.setUint32(4, buffer.byteLength - 8, true);
  tag(8, "WAVEfmt ");
  view.setUint32(16, 16, true);
  view.setUint16(20, 1, true);
  view.setUint16(22, 2, true);
  view.setUint32(24, RATE, true);
  view.setUint32(28, RATE * FRAME_BYTES, true);
  view.setUint16(32, FRAME_BYTES, true);
  view.setUint16(34, 16, true);
  tag(36, "data");
  view.setUint32(40, buffer.byteLength - HEADER_BYTES, true);
};

const encode = (plan, volume) => {
  const mono = synthesise(plan);
  const buffer = new ArrayBuffer(HEADER_BYTES + mono.length * FRAME_BYTES);
  writeHeader(buffer);
  const samples = new Int16Array(buffer, HEADER_BYTES);
  const limit = 1 / VOLUMES[volume];
  const scale = FULL_SCALE * VOLUMES[volume];
  for (let start = 0; start < mono.length; start += BLOCK) {
    const pan = WIDEST_PAN * (2 * shareAt(plan, start / RATE) - 1);
    const turn = ((pan + 1) * Math.PI) / 4;
    const left = scale * Math.cos(turn);
    const right = scale * Math.sin(turn);
    for (let i = start, end = start + BLOCK; i < end; i++) {
      let value = mono[i];
      if (value > limit) value = limit;
      else if (value < -limit) value = -limit;
      samples[2 * i] = value * left;
      samples[2 * i + 1] = value * right;
    }
  }
  return new Uint8Array(buffer);
};

let last = {};

/** A plan as a 16-bit stereo WAV file. Playing it again gives the same bytes. */
export const wavOf = (plan, volume) => {
  const key = JSON.stringify([plan, volume]);
  if (key !== last.key) last = { key, bytes: encode(plan, volume) };
  return last.bytes;
};
