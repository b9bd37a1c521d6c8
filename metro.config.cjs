const { readFileSync } = require("node:fs");
const { getDefaultConfig } = require("expo/metro-config");
const { withUsedIcons } = require("./scripts/iconFont.cjs");

const config = getDefaultConfig(__dirname);

// Expo's default makes every export a getter, which slows the engine on Hermes
// by about a sixth.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

config.resolver.resolveRequest = (context, name, platform) => {
  const resolved = context.resolveRequest(context, name, platform);
  return platform === "web" && !context.dev
    ? withUsedIcons(resolved)
    : resolved;
};

// Metro's cache does not notice a change to Babel's settings.
config.cacheVersion = readFileSync(`${__dirname}/babel.config.cjs`, "utf8");

module.exports = config;
