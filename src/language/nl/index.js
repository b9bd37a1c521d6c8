export * from "./common.js";
export { assessment } from "./assessment.js";
export { audio } from "./audio.js";
export { field } from "./field.js";
export { maths } from "./maths.js";
export { plot } from "./plot.js";
export { saved } from "./saved.js";
export { speech } from "./speech.js";
export { wireframe } from "./wireframe.js";
