export { areaOf, searchArea } from "./area.js";
export { investigate, searchInvestigation } from "./investigate.js";
export { tangentAt } from "./tangent.js";
export { fitWindow, searchWindow } from "./windows/fitWindow.js";
