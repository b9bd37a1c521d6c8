const { readdirSync } = require("node:fs");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const LAYERS = [
  "app",
  "screens",
  "tools",
  "components",
  "audio",
  "state",
  "device",
  "language",
  "engine",
];

const DEVICE_PACKAGES = [
  "@react-native-async-storage/async-storage",
  "expo-av",
  "expo-clipboard",
  "expo-crypto",
  "expo-document-picker",
  "expo-file-system",
  "expo-localization",
  "expo-secure-store",
  "expo-sharing",
  "react-native-external-keyboard",
];

const importsPointDown = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
  message: "Imports point down the layers in docs/architecture.md.",
}));

const toolsStandAlone = readdirSync(`${__dirname}/src/tools`).map((tool) => ({
  target: `src/tools/${tool}`,
  from: "src/tools",
  except: [`./${tool}`],
  message: "No tool imports another.",
}));

const engineHasOneDoor = {
  target: LAYERS.slice(0, -1).map((layer) => `src/${layer}`),
  from: "src/engine",
  except: ["./index.js"],
  message: "Import the engine through its index.js.",
};

const engineStandsAlone = {
  target: "src/engine",
  from: "src",
  except: ["./engine"],
};

// The items of a list, which have a React key, are reached by Tab or by name.
const everyButtonHasAKey = {
  selector:
    "JSXOpeningElement[name.name=/^(Button|IconButton|Menu|Toggle|Stepper|Choice|RadioList)$/]" +
    ":not(:has(JSXAttribute[name.name=/^(command|key)$/], Property[key.name=command], JSXSpreadAttribute))",
  message: "Give it a command from components/shortcuts/keys.",
};

const refuseProp = (names, message) => ({
  selector: `JSXAttribute[name.name=/^(${names})$/]`,
  message,
});

// What React Native drops or gets wrong on a phone; docs/phones.md has the reasons.
const neverReachesAPhone = [
  refuseProp(
    "aria-live|accessibilityLiveRegion",
    "Use Notice or useAnnounced.",
  ),
  refuseProp("onMagicTap", "React Native never calls it."),
];
const onlyInControls = [
  {
    selector: "JSXAttribute[name.name=accessible][value=null]",
    message: "Use Spoken, which also sets the language.",
  },
  refuseProp("onAccessibilityEscape", "Use Dialog."),
  {
    selector: "JSXOpeningElement[name.name=TextInput]",
    message: "Use TextField.",
  },
];

const TESTS = ["**/*.test.js", "**/testing/**", "test/**"];

module.exports = [
  { ignores: ["dist/", "dist-phones/", ".expo/"] },
  ...expo,
  {
    rules: {
      "import/named": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...importsPointDown,
            ...toolsStandAlone,
            engineHasOneDoor,
            engineStandsAlone,
            ...require("./scripts/engineLayers.cjs"),
          ],
        },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/device/**", ...TESTS],
    rules: { "no-restricted-imports": ["error", ...DEVICE_PACKAGES] },
  },
  {
    files: ["src/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        everyButtonHasAKey,
        ...neverReachesAPhone,
        ...onlyInControls,
      ],
    },
  },
  {
    files: ["src/components/controls/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        everyButtonHasAKey,
        ...neverReachesAPhone,
      ],
    },
  },
  {
    files: ["src/engine/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "^[^.]", message: "The engine imports no library." },
          ],
        },
      ],
    },
  },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ["**/*.{cjs,mjs}"],
    languageOptions: { globals: globals.node },
  },
  {
    // The benchmarks' packages are installed only when they are run.
    files: ["bench/**"],
    rules: { "import/no-unresolved": "off" },
  },
];
