export { Graph as default } from "../tools/graph/Graph.js";
