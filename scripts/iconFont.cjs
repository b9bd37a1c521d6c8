// The icon font has 7,000 icons in 1.3 MB. The web build gets a copy with only
// those whose name stands in quotes somewhere in src.
const {
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} = require("node:fs");
const { basename, join } = require("node:path");
const subsetFont = require("subset-font");

const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const FONT = require.resolve(`${ICONS}/Fonts/MaterialCommunityIcons.ttf`);
const NAMES = require.resolve(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`);
const SOURCE = join(__dirname, "../src");
const COPIES = join(__dirname, "../assets/generated");

const copyOf = (file) => join(COPIES, basename(file));

const quotedWords = () =>
  readdirSync(SOURCE, { recursive: true })
    .filter((file) => file.endsWith(".js") && !file.endsWith(".test.js"))
    .flatMap(
      (file) =>
        readFileSync(join(SOURCE, file), "utf8").match(
          /(?<=")[a-z\d-]+(?=")/g,
        ) ?? [],
    );

const writeCopies = async () => {
  const words = new Set(quotedWords());
  const used = Object.entries(require(NAMES)).filter(([name]) =>
    words.has(name),
  );
  const signs = String.fromCodePoint(...used.map(([, code]) => code));
  mkdirSync(COPIES, { recursive: true });
  writeFileSync(copyOf(NAMES), JSON.stringify(Object.fromEntries(used)));
  writeFileSync(copyOf(FONT), await subsetFont(readFileSync(FONT), signs));
};

/** Points what Metro resolved at the copy, if it is the font or its list of names. */
exports.withUsedIcons = (resolved) => {
  const file = resolved.filePath ?? resolved.filePaths?.[0];
  if (file === NAMES) return { ...resolved, filePath: copyOf(file) };
  if (file === FONT) return { ...resolved, filePaths: [copyOf(file)] };
  return resolved;
};

if (require.main === module) writeCopies();
