export { Solids as default } from "../tools/solids/Solids.js";
