export { Adjustable } from "./Adjustable.js";
export { AudioGraph, Controls, PlayAudioGraph } from "./AudioGraph.js";
export { AudioMarker } from "./AudioMarker.js";
export { Explore } from "./Explore.js";
export { FeatureList } from "./FeatureList.js";
export { Investigation } from "./Investigation.js";
export { NumberDialog } from "./NumberDialog.js";
export { Readout } from "./Readout.js";
export { selectedOf, useAudioGraph } from "./useAudioGraph.js";
