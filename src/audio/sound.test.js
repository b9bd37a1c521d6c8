import { respond } from "./commands.js";
import { LESSON_NAMES, planLesson } from "./lessons.js";
import { planSweep } from "./planSweep.js";
import { planValues } from "./planValues.js";
import { listenTo } from "./testing/listen.js";
import { WINDOW, situationOf } from "./testing/situationOf.js";
import { wavOf } from "./wav.js";

const planOf = (formula, options) =>
  respond("play", situationOf({ f: formula }, options)).plan;
const hear = (plan, volume = 4) => listenTo(wavOf(plan, volume));

const timeOf = (x) => (x + 10) / 4;
const hertzOf = (y) => 220 * 8 ** ((y + 10) / 20);
const cuesOf = (plan) =>
  plan.cues.map(({ kind, time }) => [kind, Number(time.toFixed(3))]);

const expectPitch = (sound, time, hertz) =>
  expect(Math.abs(sound.pitchAt(time) / hertz - 1)).toBeLessThan(0.015);

test("the file is 16-bit stereo at 22,050 Hz", () => {
  const sound = hear(planOf("x"));
  expect(sound.format).toEqual({
    tags: "RIFFWAVEfmt data",
    channels: 2,
    rate: 22_050,
    bits: 16,
  });
  expect(sound.seconds).toBeCloseTo(5.1, 2);
});

test.each([
  ["x", (x) => x],
  ["x^2/8-7", (x) => x ** 2 / 8 - 7],
  ["3", () => 3],
  ["4sin(x/2)+5", (x) => 4 * Math.sin(x / 2) + 5],
])(
  "the pitch follows %s in a band that is the same for all",
  (formula, valueAt) => {
    const sound = hear(planOf(formula));
    for (const x of [-9, -6, -2.5, 1.5, 4.5, 9])
      expectPitch(sound, timeOf(x), hertzOf(valueAt(x)));
  },
);

test("the tone moves from left to right, and never leaves one ear", () => {
  const sound = hear(planOf("3"));
  const [start, middle, end] = [0.05, 2.4, 4.95].map((time) =>
    sound.levelsAt(time),
  );
  expect(start[0] / start[1]).toBeCloseTo(4, 0);
  expect(middle[0] / middle[1]).toBeCloseTo(1, 0);
  expect(end[1] / end[0]).toBeCloseTo(4, 0);
});

test("the level falls 3 dB an octave, and follows the volume", () => {
  expect(hear(planOf("-10")).levelAt(1, 0.2)).toBeCloseTo(0.25, 2);
  expect(hear(planOf("10/3")).levelAt(1, 0.2)).toBeCloseTo(0.125, 2);
  expect(hear(planOf("10/3"), 2).levelAt(1, 0.2)).toBeCloseTo(0.0375, 3);
});

test("nothing clicks: no sample is far from the one before", () => {
  const { left } = hear(
    planOf("floor(x/4)/4+1", {
      window: { xMin: 1, xMax: 21, yMin: 0.9, yMax: 30 },
    }),
  );
  const steepest = left.reduce(
    (most, value, i) => Math.max(most, Math.abs(value - (left[i - 1] ?? 0))),
    0,
  );
  expect(steepest).toBeLessThan(0.06);
});

test("there is hiss only below the x-axis", () => {
  const hissOf = (formula) => {
    const sound = hear(planOf(formula));
    const bands = [2900, 3000, 3100, 3200].map((hertz) =>
      sound.strengthAt(1, hertz, 0.1),
    );
    return Math.hypot(...bands);
  };
  expect(hissOf("-1")).toBeGreaterThan(20 * hissOf("1"));
});

test("outside the window the edge pitch flutters at half the level", () => {
  const [outside, edge] = ["50", "10"].map((formula) => hear(planOf(formula)));
  expectPitch(outside, 1.02, 1760);
  expect(outside.levelAt(1.5, 1) / edge.levelAt(1.5, 1)).toBeCloseTo(0.54, 1);
  expect(outside.levelAt(1 + 1 / 48, 0.01)).toBeGreaterThan(
    3 * outside.levelAt(1 + 3 / 48, 0.01),
  );
});

test("an asymptote puts in a held tone, a silence and a held tone", () => {
  const plan = planOf("1/(x-2)");
  const sound = hear(plan);
  expect(plan.duration).toBeCloseTo(5.26);
  expectPitch(sound, 3.02, 220);
  expect(sound.levelAt(3.08, 0.07)).toBe(0);
  expectPitch(sound, 3.14, 1760);
  expect(cuesOf(plan)).toEqual([["yAxis", 2.5]]);
});

test("a hole between two samples is heard", () =>
  expect(planOf("(x^2-2)/(x^2-2)").strokes).toHaveLength(3));

test("a narrow peak between two samples is heard", () => {
  const [stroke] = planOf("9/(1+100000(x-1.111)^2)").strokes;
  expect(Math.max(...stroke.map(({ height }) => height))).toBeCloseTo(0.95);
});

test("a derivative that exists is not cut where its formula fails", () => {
  const situation = situationOf({ f: "x|x|", "f'": "" }, { index: 1 });
  expect(respond("play", situation).plan.strokes).toHaveLength(1);
});

test("an undefined stretch is silent but for a tick every 250 ms", () => {
  const plan = planOf("√(x-1)");
  const ticks = plan.cues.filter(({ kind }) => kind === "tick");
  expect(ticks.map(({ time }) => time * 8)).toEqual([
    1, 3, 5, 7, 9, 11, 13, 15, 17, 19, 21,
  ]);
  expect(plan.strokes[0][0].time).toBeCloseTo(timeOf(1));
  expect(hear(plan).levelAt(1, 0.2)).toBe(0);
});

test("each point has one cue, which is in the file", () => {
  const plan = planOf("(x-2)^2(x+4)/8");
  expect(cuesOf(plan)).toEqual([
    ["zero", 1.5],
    ["maximum", 2],
    ["yAxis", 2.5],
    ["minimum", 3],
  ]);
  const sound = hear(plan);
  expect(sound.strengthAt(1.5125, 2600, 0.025)).toBeGreaterThan(0.1);
  expect(sound.strengthAt(1.6, 2600, 0.025)).toBeLessThan(0.02);
});

test("crowded cues are dropped", () =>
  expect(cuesOf(planOf("sin(10x)"))).toEqual([["yAxis", 2.5]]));

test("a derivative has no second harmonic", () => {
  const secondOf = (index) => {
    const situation = situationOf({ f: "e^(x/1000)", "f'": "" }, { index });
    const sound = hear(respond("play", situation).plan);
    return sound.strengthAt(1, 2 * hertzOf(1 - index), 0.1);
  };
  expect(secondOf(0)).toBeGreaterThan(20 * secondOf(1));
});

test("the same sweep is made once", () =>
  expect(wavOf(planOf("x"), 4)).toBe(wavOf(planOf("x"), 4)));

test("every lesson has a sound of its own", () => {
  const sounds = LESSON_NAMES.map((name) => wavOf(planLesson(name), 4).join());
  expect(new Set(sounds).size).toBe(LESSON_NAMES.length);
});

describe("a list of values", () => {
  test("is one note each, with a rest for a gap", () => {
    const sound = hear(planValues({ values: [1, 4, null, 2], seconds: 5 }));
    expectPitch(sound, 0.1, 220);
    expectPitch(sound, 0.4, 1760);
    expect(sound.levelAt(0.75)).toBe(0);
    expectPitch(sound, 1, 440);
  });

  test("that are all equal lies in the middle of the band", () =>
    expectPitch(
      hear(planValues({ values: [7, 7], seconds: 5 })),
      0.1,
      hertzOf(0),
    ));

  test("follows its positions in time", () => {
    const plan = planValues({
      values: [1, 2, 3],
      positions: [0, 1, 6],
      seconds: 5,
    });
    expect(plan.strokes.map(([{ time }]) => time)).toEqual(
      [0, 0.1, 0.6].map((time) => expect.closeTo(time)),
    );
  });

  test("keeps its outlier when it is thinned", () => {
    const values = Array.from({ length: 10_000 }, (_, i) =>
      i === 4321 ? 50 : i % 3,
    );
    const { strokes, duration } = planValues({ values, seconds: 5 });
    expect(duration).toBeCloseTo(5.1);
    expect(strokes.filter(([{ height }]) => height === 1)).toHaveLength(1);
  });
});

test("a wave whose zeros fall on every even sample is still heard", () => {
  const curve = { valueAt: (x) => 8 * Math.sin(100 * Math.PI * x) };
  const { strokes } = planSweep({
    curve,
    points: [],
    window: WINDOW,
    seconds: 5,
  });
  const heights = strokes.flat().map(({ height }) => height);
  expect(Math.max(...heights) - Math.min(...heights)).toBeGreaterThan(0.5);
});
