// Seeded school exercises. In a pattern each # becomes a small whole number,
// each ± a sign, and each @ a random formula in x.
const NUMBERS = [
  ...["#/#±#/#", "(#/#)^#", "#.#*#.#±#", "√(#*#*#)±√#", "#/(#±√#)", "∛(#*8)"],
  ...["(√#±√#)^2", "#^(#/#)", "log(#^#,#)", "ln(#*#)-ln(#)", "e^(#ln(#))"],
  ...["sin(#π/12)", "tan(#π/#)", "cos(#*15°)^2", "asin(#/#)", "atan(1/#)*#"],
  ...["nCr(#+9,#)/#!", "round(#π,#)", "floor(#√#)", "abs(#-π)", "√(#±#√#)"],
];

const EQUATIONS = [
  ...["#x±#=#x±#", "#x^2±#x±#=0", "x^3±#x^2±#x±#=0", "x^4±#x^2±#=0"],
  ...["#/(x±#)=x±#", "(x^2-#)/(x±#)=#", "√(#x±#)=x±#", "√(x+#)±√(x-#)=#"],
  ...["abs(#x±#)=x±#", "abs(x±#)±abs(x±#)=#", "#^(x±#)=#^x", "4^x±#*2^x±#=0"],
  ...["ln(x±#)±ln(x)=ln(#)", "log(x±#,#)=#", "#sin(#x±#)=#", "cos(#x)=sin(#x)"],
  ...["#cos(x)^2±sin(x)=#", "tan(#x)=√3", "x^(#/#)=#", "e^x=#x±#", "x^x=#"],
  ...["#x±#y=# & #x±#y=#", "x^2+y^2=# & y=x±#", "x*y=# & x±y=#", "@=#", "@=@"],
];

const FORMULAS = [
  ...["(#x±#)^#", "(x±#)(#x±#)(x±#y)", "#x^2±#x±#", "x^4-#^2", "#a*b±#a^2"],
  ...["(x^2-#^2)/(x±#)", "(√x±#)^2", "x^(#/#)*x^(#/#)", "e^(#x)±e^x", "@"],
];

const PAIRS = [
  ...["(x±#)^2 & x^2±2x+1", "ln(x^#) & 2ln(x)", "√(x^#) & x^2", "@ & @"],
  ...["sin(#x)^2+cos(x)^2 & 1", "x^#/x^# & x", "#^x*2^x & 6^x"],
];

const CURVES = [
  ...["#x^2±#x±#", "x^3±#x^2±#x±#", "x^5±#x±#", "(x^2±#)/(x±#)", "x*e^(±x/#)"],
  ...["sin(#x)/x", "x±#cos(x)", "e^x±#x±#", "ln(x±#)±x/#", "abs(x^2-#)±x"],
  ...["√(#-x^2)±x", "floor(x/#)*x", "x^x-#", "@", "@", "@", "@ & @"],
];

const PATTERNS = {
  evaluate: NUMBERS,
  solve: EQUATIONS,
  expand: FORMULAS,
  factor: FORMULAS,
  compare: PAIRS,
  derivativeOf: CURVES.filter((pattern) => !pattern.includes("&")),
  derivativeAt: ["@ & 0", "@ & 1", "@ & ±#", "abs(x-#)*@ & #"],
  findFeatures: CURVES,
};

const LEAVES = ["x", "x", "#x", "x±#", "#-x", "x^2", "x^2-#"];
const BRANCHES = [
  ...["√(@)", "∛(@)", "abs(@)", "(@)^2", "(@)^(#/3)", "#/(@)", "ln(@)"],
  ...["2^(@)", "e^(@)", "sin(@)", "cos(@)", "tan(@)", "atan(@)", "asin(@)"],
  ...["(@)±(@)", "(@)±(@)", "(@)*(@)", "(@)/(@)", "(@)±#"],
];

export const CALLS = Object.keys(PATTERNS);

/** About `count` different inputs for one call. Several arguments are joined by " & ". */
export const inputsFor = (call, count, seed = 1) => {
  let state = seed;
  const below = (limit) => (state = (state * 48271) % 2147483647) % limit;
  const pick = (items) => items[below(items.length)];
  const fill = (pattern, depth) =>
    pattern.replace(/[#±@]/g, (mark) => {
      if (mark === "#") return 1 + below(6);
      if (mark === "±") return pick(["+", "-"]);
      return `(${fill(pick(depth > below(3) ? LEAVES : BRANCHES), depth + 1)})`;
    });
  const patterns = PATTERNS[call];
  const inputs = Array.from({ length: count }, (_, i) =>
    fill(patterns[i % patterns.length], 0),
  );
  return [...new Set(inputs)];
};
