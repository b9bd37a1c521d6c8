export { Economics as default } from "../tools/economics/Economics.js";
