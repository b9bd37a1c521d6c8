// Measures a WAV file without any of the code that made it.

// Looked up once: a global is slow inside Jest.
const { PI, cos, sin } = Math;

const decode = (bytes) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const tag = (at) => String.fromCharCode(...bytes.subarray(at, at + 4));
  const format = {
    tags: [0, 8, 12, 36].map(tag).join(""),
    channels: view.getUint16(22, true),
    rate: view.getUint32(24, true),
    bits: view.getUint16(34, true),
  };
  const length = view.getUint32(40, true) / 4;
  const [left, right] = [44, 46].map((first) =>
    Float64Array.from(
      { length },
      (_, i) => view.getInt16(first + 4 * i, true) / 32768,
    ),
  );
  return { format, left, right };
};

const rmsOf = (samples) =>
  Math.sqrt(
    samples.reduce((total, value) => total + value ** 2, 0) / samples.length,
  );

/** Times are in seconds; each measurement covers `length` around its time. */
export const listenTo = (bytes) => {
  const { format, left, right } = decode(bytes);
  const around = (channel, time, length) =>
    channel.subarray(
      Math.max(0, Math.round((time - length / 2) * format.rate)),
      Math.round((time + length / 2) * format.rate),
    );

  /** The amplitude at one frequency, through a Hann window. */
  const strengthAt = (time, hertz, length = 0.03) => {
    const amplitudes = [left, right].map((channel) => {
      const samples = around(channel, time, length);
      let [real, imaginary] = [0, 0];
      samples.forEach((value, i) => {
        const weighted = value * sin((PI * i) / samples.length) ** 2;
        real += weighted * cos((2 * PI * hertz * i) / format.rate);
        imaginary += weighted * sin((2 * PI * hertz * i) / format.rate);
      });
      return (4 * Math.hypot(real, imaginary)) / samples.length;
    });
    return Math.hypot(...amplitudes);
  };

  const pitchAt = (time) => {
    let best = { strength: 0 };
    for (let hertz = 180; hertz < 2100; hertz *= 1.005) {
      const strength = strengthAt(time, hertz);
      if (strength > best.strength) best = { hertz, strength };
    }
    return best.hertz;
  };

  const levelsAt = (time, length = 0.03) =>
    [left, right].map((channel) => rmsOf(around(channel, time, length)));

  return {
    format,
    left,
    seconds: left.length / format.rate,
    strengthAt,
    pitchAt,
    levelsAt,
    levelAt: (time, length) => Math.hypot(...levelsAt(time, length)),
  };
};
