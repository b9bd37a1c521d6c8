import * as fc from "fast-check";
import { MAX_BYTES } from "./limits.js";
import { readTable, readTableText } from "./readTable.js";
import { isStorable } from "./storedNumber.js";
import { writeTable } from "./writeTable.js";

const read = (text, language, answer) =>
  readTableText(text, { language, ...answer });
const valuesOf = (table) =>
  table.columns?.map(({ values }) => values) ?? table.error;
const namesOf = (table) => table.columns.map(({ name }) => name);
const lines = (count, line) => `${line}\n`.repeat(count);

// prettier-ignore
const SAME_TABLE = [
  ["semicolons", "nl", "t;x\r\n1;2,5\r\n2;-4\r\n"],
  ["a Dutch file in English", "en", "t;x\n1;2,5\n2;-4"],
  ["an English file in Dutch", "nl", "t,x\n1,2.5\n2,-4"],
  ["quoted decimal commas", "nl", 't,x\n1,"2,5"\n2,-4'],
  ["tabs and old Mac line ends", "en", "t\tx\r1\t2.5\r2\t−4\r"],
  ["aligned spaces", "nl", "t    x\n1  2,5\n2   -4"],
  ["a comma and a space", "nl", "t, x\n1, 2,5\n2, -4"],
  ["a Markdown table", "en", "| t | x |\n|---|---|\n| 1 | 2.5 |\n| 2 | -4 |"],
  ["a separator line", "nl", "sep=;\nt;x\n1;2,5\n2;-4"],
  ["empty margins", "nl", ";;;\n;t;x;\n;1;2,5;\n;2;-4;\n;;;\n"],
  ["double line ends", "en", "t,x\r\r\n1,2.5\r\r\n2,-4\r\r\n"],
  ["a Numbers title", "nl", "Tabel 1\nt;x\n1;2,5\n2;-4"],
  ["a title with separators", "en", "Spring; part 2, class 4\n\nt,x\n1,2.5\n2,-4"],
  ["a year as title", "nl", "2024;\n;\nt;x\n1;2,5\n2;-4"],
  ["a logger's settings", "en", "Device,LQ3\nRate,10\n\nt,x\n1,2.5\n2,-4"],
  ["comments", "en", "# rate: 10 Hz\n# run,2\nt,x\n1,2.5\n2,-4"],
  ["a source", "nl", "t;x\n1;2,5\n2;-4\n\nBron: CBS"],
  ["names behind a comment sign", "en", "# A test\n#\n# t  x\n1  2.5\n2  -4"],
  ["a comment sign on the first name", "en", "#t,x\n1,2.5\n2,-4"],
  ["standard form", "nl", "t;x\n1,00E+00;25·10⁻¹\n+2;-0,4×10^1"],
  ["accounts", "en", "t,x\n1,£2.50\n2,(£4.00)"],
  ["whole euros", "nl", "t;x\n1;€ 2,50\n2;€ -4,-"],
  ["trailing minus signs", "nl", "t;x\n1;2,50\n2;4,00-"],
  ["full-width digits", "en", "t,x\n１,２．５\n2,-4"],
  ["singular and plural units", "en", "t,x\n1 hour,2.5 ml\n2 hours,-4 mL"],
  ["unit signs and powers", "en", "t,x\n1 ℃,2.5 m s⁻¹\n2 ℃,-4 m s⁻¹"],
  ["units", "nl", "t;x\n1s;2,5 °C\n2s;-4 °C"],
];

test.each(SAME_TABLE)("reads %s", (_, language, text) => {
  expect(read(text, language)).toMatchObject({
    columns: [
      { name: "t", values: [1, 2] },
      { name: "x", values: [2.5, -4] },
    ],
    skipped: [],
  });
});

// prettier-ignore
test.each([
  ["en", "Mark\n6,5\n7,2", [[6.5, 7.2]]],
  ["nl", "6,5\n7,2", [[6.5, 7.2]]],
  ["nl", "Lengte, in m\n1,62\n1,75", [[1.62, 1.75]]],
  ["nl", "Cijfer\n6,5\n7,,2\n8,1\n5,5\n9,5\n4,5", [[6.5, null, 8.1, 5.5, 9.5, 4.5]]],
  ["nl", "x,y\n1,2\n3,4", [[1, 3], [2, 4]]],
  ["en", "x,y\n1,2\n3\n5,6", [[1, 3, 5], [2, null, 6]]],
  ["en", 'a,"b, c"\n1.125,2\n3,4', [[1.125, 3], [2, 4]]],
  ["en", "1,lost\n2,5.5\n3,6.5", [[1, 2, 3], [null, 5.5, 6.5]]],
  ["nl", "Naam;n\nJan;ziek\nPiet;vergeten\nAn;8\nBo;7", [Array(4).fill(null), [null, null, 8, 7]]],
  ["nl", `a;b\n${lines(200, ";")}1,5;2`, [[...Array(200).fill(null), 1.5], [...Array(200).fill(null), 2]]],
  ["en", "2, 4, 4, 5", [[2, 4, 4, 5]]],
  ["en", "2,4,4,5", [[2, 4, 4, 5]]],
  ["nl", "1,5; 2; 3,25", [[1.5, 2, 3.25]]],
  ["nl", "1,5 2 3,25", [[1.5, 2, 3.25]]],
  ["nl", "Omzet\n1 250,5\n12\u00a0400", [[1250.5, 12400]]],
  ["nl", "a;b\n1.250;0,5\n2.375;3", [[1250, 2375], [0.5, 3]]],
  ["nl", "a;b\n1.250;1\n0.375;3", [[1.25, 0.375], [1, 3]]],
  ["nl", "a;b\n1,250;1\n2,375;3", [[1.25, 2.375], [1, 3]]],
  ["en", "a;b\n1.250;1\n2.375;3", [[1.25, 2.375], [1, 3]]],
  ["nl", 'a,b\n"7,5",1\n6.5,2', [[7.5, 6.5], [1, 2]]],
  ["nl", "m;u\n50;1,2\n100;2,5\n150;3,7\n200;4,9", [[50, 100, 150, 200], [1.2, 2.5, 3.7, 4.9]]],
  ["en", "Mark\n# Source: us\n6.5\n7", [[null, 6.5, 7]]],
  ["nl", "n a b c\nAl 6,48 54,55 46,35\nBo 155,61 203,33 133,67", [[null, null], [6.48, 155.61], [54.55, 203.33], [46.35, 133.67]]],
  ["en", "Ann,7\nBo,6.5", [[null, null], [7, 6.5]]],
  ["en", "Name,Mark\nAnn,forgot it\nBo,7\nCy,8", [[null, null, null], [null, 7, 8]]],
  ["en", "When,n\n10 March 2025 8:00,7\n11 March 2025 9:00,8", [[null, null], [7, 8]]],
  ["nl", "Klas;Dag;n\n4H;3 mei;1\n4H;4 mei;2", [[null, null], [null, null], [1, 2]]],
  ["nl", "Klas;n\n4H;1\n4V;2\n5V;3", [[null, null, null], [1, 2, 3]]],
  ["en", "１,2.5\n2,4", [[1, 2], [2.5, 4]]],
  ["nl", "6½\n3\n6", [[null, 3, 6]]],
  ["nl", "5-;2\n3;4\n6;7", [[null, 3, 6], [2, 4, 7]]],
  ["en", "2000,1950\n4000,3900.5\n6000,5800", [[2000, 4000, 6000], [1950, 3900.5, 5800]]],
  ["nl", "m;n\n250 g;1\n1 kg;2", [[null, null], [1, 2]]],
  ["nl", "a;b\n7-;1\n6½;2\n1/2;3\n10.03.2025;4\n5;5", [[null, null, null, null, 5], [1, 2, 3, 4, 5]]],
])("in %s reads %j", (language, text, values) => {
  expect(valuesOf(read(text, language))).toEqual(values);
});

test.each([
  ["Tijd (s) Afstand [m]\n0 1,5\n1 2,5", ["Tijd (s)", "Afstand [m]"]],
  ["#;x\n1;2,5\n2;3", ["#", "x"]],
  ["# of pets;x\n1;2,5\n2;3", ["# of pets", "x"]],
  ["100 m;200 m\n12,5;25\n13;27", ["100 m", "200 m"]],
  ["t;x;n\ns;(m);-\n1;2;3\n2;3;4", ["t (s)", "x (m)", "n"]],
  ["Dag;Regen\nma;5\ndi;6\nwo;\ndo;\nvr;\nza;", ["Dag", "Regen"]],
  ["Uitslag, klas vier\nNaam,Cijfer\nAn,7\nBo,8", ["Naam", "Cijfer"]],
  ["Veer, klas vier\nm,L\n1,2\n3,4.5", ["m", "L"]],
  [";x\n0;1,5\n1;2", ["", "x"]],
  ['"Hoe lang;\nin uren?";x\n1;2', ["Hoe lang; in uren?", "x"]],
])("finds the names in %j", (text, names) => {
  expect(namesOf(read(text, "nl"))).toEqual(names);
});

// prettier-ignore
test.each([
  ["nl", "a;b\n1;1.250\n2;2.375", "decimalSign", [[[1, 2], [1.25, 2.375]], [[1, 2], [1250, 2375]]]],
  ["en", "Sales\n1,250\n14,600", "decimalSign", [[[1250, 14600]], [[1.25, 14.6]]]],
  ["en", "1,2\n3,4", "separator", [[[1.2, 3.4]], [[1, 3], [2, 4]]]],
  ["nl", "t,x\n1,5,2\n2,3", "extraComma", [[[1, 2], [5, 3], [2, null]]]],
  ["en", "a b\n1 2.5\n3\n4 5.5", "unevenSpaces", [[[1, 3, 4], [2.5, null, 5.5]]]],
  ["en", "Air temperature Wind\n1 2.5\n4 5.5", "unevenSpaces", [[[1, 4], [2.5, 5.5], [null, null]]]],
  ["nl", "Cijfer\n6,5\n\n8", "rowsAfterGap", [[[6.5]], [[6.5, null, 8]]]],
  ["nl", "a;b\n1;2\n;\n3;4", "rowsAfterGap", [[[1], [2]], [[1, null, 3], [2, null, 4]]]],
  ["en", "Name,Mark\nAl,5\nBo,8\n,\nSpread,3", "rowsAfterGap", [[[null, null], [5, 8]], [[null, null, null, null], [5, 8, null, 3]]]],
  ["nl", "t;x\n1;2,5\n2;-4\nTotaal;9\n\nBron: CBS", "summaryRow", [[[1, 2], [2.5, -4]], [[1, 2, null], [2.5, -4, 9]]]],
  ["en", "x\n12\n30\n7\n49", "summaryRow", [[[12, 30, 7]], [[12, 30, 7, 49]]]],
  ["nl", "Naam;n\nA;5\nB;8\nC;7\nKlas;6,7", "summaryRow", [[[null, null, null], [5, 8, 7]], [[null, null, null, null], [5, 8, 7, 6.7]]]],
  ["nl", "Naam;n\nA;5\nB;8\nC;7\nµ;6,67\nσ;1,2", "summaryRow", [[[null, null, null], [5, 8, 7]], [Array(5).fill(null), [5, 8, 7, 6.67, 1.2]]]],
  ["nl", "a;b\n20,1;5\n55,8;6\n38;5,5", "summaryRow", [[[20.1, 55.8], [5, 6]], [[20.1, 55.8, 38], [5, 6, 5.5]]]],
  ["nl", "Cijfer\nziek\n6,5", "heading", [[[null, 6.5]], [[6.5]]]],
  ["nl", "Cijfer\nca. 7\n6,5\n8", "heading", [[[null, 6.5, 8]], [[6.5, 8]]]],
  ["en", "lost,2.5\n3,4\n5,6", "heading", [[[3, 5], [4, 6]], [[null, 3, 5], [2.5, 4, 6]]]],
  ["nl", "Naam;1;2\nA;6,5;7", "heading", [[[null], [6.5], [7]], [[null, null], [1, 6.5], [2, 7]]]],
  ["nl", "2023;2024\n1,5;2", "heading", [[[1.5], [2]], [[2023, 1.5], [2024, 2]]]],
  ["en", "t x y\ncm cm\n1 2.5 3\n2 4 8", "heading", [[[1, 2], [2.5, 4], [3, 8]], "ambiguous"]],
])("in %s asks about %j", (language, text, reason, tables) => {
  const question = read(text, language);
  expect(question).toMatchObject({ error: "ambiguous", reason });
  const answered = question.readings.map(({ answer }) =>
    read(text, language, answer),
  );
  expect(answered.map(valuesOf)).toEqual(tables);
});

test("asks when every cell of a comma-separated file may hold a decimal comma", () => {
  expect(read("t,x\n1,5,2,5\n2,5,3,5", "nl")).toMatchObject({
    reason: "extraComma",
    line: 2,
  });
});

test("reports what it left out", () => {
  const table = read(
    "Proef 2\nm;k\n5 g;10\n7 g;ziek\n9 g;12\nGemiddelde;11",
    "nl",
    { lastRow: 5 },
  );
  expect(table).toMatchObject({
    skipped: [{ row: 1, column: 1, text: "ziek", problem: "notNumber" }],
    droppedUnits: [{ column: 0, unit: "g" }],
    outline: {
      droppedRows: [
        { line: 1, text: "Proef 2" },
        { line: 6, text: "Gemiddelde | 11" },
      ],
    },
  });
});

test("takes the heading, rows and columns that are chosen", () => {
  const text = "a;b\n1;2\n\np;q;r\n3;4;5\n6;7;8\n1;1;9\n2;0;2";
  const chosen = { heading: 4, firstRow: 6, lastRow: 7, columns: [2, 0] };
  expect(read(text, "en", chosen).columns).toEqual([
    { name: "p", values: [6, 1] },
    { name: "r", values: [8, 9] },
  ]);
  expect(read(text, "en", { firstRow: 99 }).error).toBe("nothingChosen");
  expect(read(text, "en", { columns: [] }).error).toBe("nothingChosen");
});

test("a column that is left out still settles the decimal sign", () => {
  const table = read("a;b\n1,250;0.5\n2,375;3", "nl", { columns: [0] });
  expect(valuesOf(table)).toEqual([[1250, 2375]]);
});

test("a table past the limits is taken in part, from any row on", () => {
  const numbers = Array.from({ length: 30_000 }, (_, i) => i + 1);
  const text = `n\n${numbers.join("\n")}`;
  const { part } = read(text, "en");
  expect(valuesOf(read(text, "en", part))).toEqual([numbers.slice(0, 10_000)]);
  expect(read(text, "en", { firstRow: 25_002 }).columns).toEqual([
    { name: "n", values: numbers.slice(25_000) },
  ]);

  const wide = lines(7_000, "1;".repeat(30));
  const fitted = valuesOf(read(wide, "en", read(wide, "en").part));
  expect([fitted.length, fitted[0].length]).toEqual([30, 6_666]);
  expect(valuesOf(read(wide, "en", { columns: [29] }))[0]).toHaveLength(7_000);
});

test("skips a number that it cannot keep, rather than round it", () => {
  const cells = [
    "9007199254740993",
    "0.12345678901234567891",
    "1E400",
    "1E-400",
  ];
  const kept = ["0.30000000000000004", "1.50000000000000000000", "-0"];
  const table = read(["x", ...cells, ...kept].join("\n"), "en");
  expect(valuesOf(table)).toEqual([
    [null, null, null, null, 0.1 + 0.2, 1.5, 0],
  ]);
  expect(table.skipped.map(({ problem }) => problem)).toEqual([
    "tooManyDigits",
    "tooManyDigits",
    "outOfRange",
    "outOfRange",
  ]);
});

test.each([
  ["noNumbers", ""],
  ["noNumbers", "a,b\nc,d"],
  ["noNumbers", "Paper 1,Paper 2"],
  ["notText", "PK\x03\x04\0\0"],
  ["openQuote", 'a;b\n1;2\n3;"4\n5;6\n'],
  ["tooManyRows", `x\n${lines(10_001, "1")}`],
  ["tooManyRows", `x\n${lines(500_000, "1")}`],
  ["tooManyCells", lines(7_000, "1;".repeat(30))],
  ["tooManyColumns", "1;".repeat(300_000)],
  ["tooManyColumns", lines(2, "1;".repeat(1_001))],
])("refuses with %s", (error, text) => {
  expect(read(text, "en").error).toBe(error);
});

test("takes the largest table, whatever empty rows follow it", () => {
  const text = `Title\n${"x;".repeat(20)}\n${lines(10_000, "1;".repeat(20))}`;
  const { columns } = read(text + lines(50_000, ";;;"), "nl");
  expect(columns.map(({ values }) => values.length)).toEqual(
    Array(20).fill(10_000),
  );
});

test.each([
  ["utf8", ""],
  ["utf8", "\ufeff"],
  ["utf16le", "\ufeff"],
  ["latin1", ""],
])("reads a file in %s", (encoding, mark) => {
  const bytes = Buffer.from(`${mark}Café;T (°C)\r\n1;2,5\r\n`, encoding);
  const table = readTable(new Uint8Array(bytes), { language: "nl" });
  expect(namesOf(table)).toEqual(["Café", "T (°C)"]);
});

test.each(["utf8", "latin1"])(
  "finds one accent among words, or far down, in %s",
  (encoding) => {
    const readBytes = (text) =>
      readTable(new Uint8Array(Buffer.from(text, encoding)), {
        language: "en",
      });
    const name = "What is the temperature in the morning (°C)";
    expect(namesOf(readBytes(`${name};b\n1;2`))).toEqual([name, "b"]);
    const { skipped } = readBytes(`a;b\n${lines(5_000, "1;2")}3;privé\n`);
    expect(skipped).toMatchObject([{ row: 5_000, text: "privé" }]);
  },
);

test("refuses a file past the size limit", () => {
  const bytes = new Uint8Array(MAX_BYTES + 1);
  expect(readTable(bytes, { language: "en" })).toEqual({ error: "tooLarge" });
});

describe("export", () => {
  const FORMULAS = ["=1+1", "+A1", "-2", "@SUM(A1)", '=HYPERLINK("x")'];

  test.each(FORMULAS)("writes the name %s as text", (name) => {
    const csv = writeTable([{ name, values: [1] }], { language: "en" });
    expect(csv.slice(1, 4)).toBe(`"'${name[0]}`);
  });

  test("reads back the same", () => {
    const name = fc.oneof(
      fc.constantFrom(
        ...FORMULAS,
        "2024",
        "5 kg",
        "absent",
        "Total",
        "s",
        "a;b",
        "a, b",
        "'x",
        "---",
        "é:",
        "sep=;",
      ),
      fc.stringMatching(/^[!-~]{1,6}( [!-~]{1,4})?$/),
    );
    const value = fc.oneof(
      fc.integer({ min: -9999, max: 9999 }),
      fc.integer({ min: 0, max: 99_999 }).map((units) => units / 1000),
      fc
        .double({ noNaN: true })
        .filter(isStorable)
        .map((one) => one + 0),
    );
    const table = fc.integer({ min: 0, max: 5 }).chain((rows) => {
      const cells = fc.array(fc.option(value), {
        minLength: rows,
        maxLength: rows,
      });
      const values = fc
        .tuple(cells, value)
        .map(([above, last]) => [...above, last]);
      return fc.array(fc.record({ name, values }), {
        minLength: 1,
        maxLength: 4,
      });
    });
    fc.assert(
      fc.property(table, fc.constantFrom("en", "nl"), (columns, language) => {
        const bytes = new TextEncoder().encode(
          writeTable(columns, { language }),
        );
        const { readings = [] } = readTable(bytes, { language });
        const everyRow = readings.find(({ takesAll }) => takesAll)?.answer;
        expect(readTable(bytes, { language, ...everyRow }).columns).toEqual(
          columns,
        );
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
