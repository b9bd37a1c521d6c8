// Jest has neither import() nor require.context.
const screenOf = (toolId) => {
  const name = toolId[0].toUpperCase() + toolId.slice(1);
  return require(`../../../tools/${toolId}/${name}.js`)[name];
};

export const importTools = async () => ({ screenOf });
