// The tools and the engine are one bundle. With one for each tool, Expo would
// load all that they share before the first screen.
export const importTools = () => import("./screenOf.js");
