// A browser runs a package only when it is first used, and within a package only
// the files that are used. Our own files import each other at once, which keeps
// the calls within the engine direct.
const preset = (lazyImports) => ["babel-preset-expo", { web: { lazyImports } }];

module.exports = {
  presets: [preset(true)],
  overrides: [
    {
      test: (path) =>
        /node_modules.(react-native-|@react-navigation)/.test(path),
      presets: [preset(() => true)],
    },
  ],
  // Leaves Paper's unused components out of the bundle.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
