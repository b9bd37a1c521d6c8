// A tool's screen is named after its folder, as graph/Graph.js is.
const files = require.context("../../tools", true, /^\.\/(\w+)\/\1\.js$/i);

/** Runs the tool's files at the first call. */
export const screenOf = (toolId) => {
  const name = toolId[0].toUpperCase() + toolId.slice(1);
  return files(`./${toolId}/${name}.js`)[name];
};
