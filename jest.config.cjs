const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "@react-navigation/.*",
  "@?expo.*",
  "@kayahr/text-encoding",
  "d3-.*",
  "ensure-string",
  "internmap",
];

const shared = {
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`,
  ],
  // Looking up a global is slow in a sandbox, and the maths does little else.
  sandboxInjectedGlobals: [
    "Math",
    "Number",
    "BigInt",
    "Array",
    "Object",
    "String",
  ],
  modulePathIgnorePatterns: ["<rootDir>/bench"],
};

module.exports = {
  // A failed BigInt assertion cannot be reported from a child process.
  workerThreads: true,
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      transform: { "\\.m?js$": "babel-jest" },
      testMatch: ["<rootDir>/{src,test}/**/*.test.js"],
      testPathIgnorePatterns: [".phone.test.js"],
    },
    {
      ...shared,
      displayName: "phone",
      preset: "jest-expo",
      testMatch: ["<rootDir>/{src,test}/**/*.phone.test.js"],
      setupFiles: ["<rootDir>/test/setUpPhone.js"],
    },
  ],
};
