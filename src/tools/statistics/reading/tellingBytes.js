const SAMPLE_BYTES = 2048;

const isTelling = (byte) => byte === 0 || byte > 0x7f;

// UTF-16 is recognised by its pairs of bytes.
const startOfPair = (index) => index - (index % 2);

/**
 * The first bytes that encodings disagree on, each with what follows it. A whole
 * file takes seconds to weigh, and its words outweigh a lone "é" in UTF-8.
 */
export const tellingBytes = (bytes) => {
  const start = startOfPair(Math.max(0, bytes.findIndex(isTelling)));
  const part = bytes.subarray(start, start + SAMPLE_BYTES);
  return part.filter((_, index) =>
    part
      .subarray(Math.max(0, startOfPair(index) - 1), startOfPair(index) + 2)
      .some(isTelling),
  );
};
