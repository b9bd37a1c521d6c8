export { AudioGraph, PlayAudioGraph } from "./AudioGraph.js";
export { AudioMarker } from "./AudioMarker.js";
export { PlayValues } from "./PlayValues.js";
export { useAudioGraph } from "./useAudioGraph.js";
